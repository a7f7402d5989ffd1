import { Findings, row, Scoresheet } from '../../figures/scoresheet';
import { Label } from '../../kit';
import type { PlateSource } from '../../plate';

const GAME = '11 11 11 11 11 11 11 11 11 11';

export const plate: PlateSource = {
    title: 'The Low-Ball Practice Game',
    body: `Low ball turns scoring upside down: the smallest total wins, provided every ball hits something. The only pins that
        can readily be taken alone from a full rack are the 7 and the 10, so the game becomes twenty shots at the corners, the
        same for either hand.

        The sheet shows the best result, one pin with each ball for 20. Under the usual house rules the gutter is no escape. A
        first ball that hits nothing is scored as a strike, and a second ball that hits nothing as a spare, bonuses included.
        Rules vary, so scores compare only under the same ones. The target is also narrower than a real corner-pin spare, where
        no neighboring pin has to be avoided.`,
    description: `A score sheet with one pin on every ball for a total of 20. A note says a first-ball gutter scores a strike
        and a second-ball miss a spare.`,
    related: ['corner-pins', 'accuracy-spread', 'single-pin-window'],
    figure: (
        <>
            <Label at={[10, 22]} align="start" size={16} text="One corner pin with every ball" bold />
            <Scoresheet marks={GAME} frames={[1, 5]} box={row(62, 74)} />
            <Scoresheet marks={GAME} frames={[6, 10]} box={row(168, 74)} focus={[10]} />
            <Findings
                items={[
                    ['First-ball gutter', 'scores as a strike'],
                    ['Second-ball miss', 'scores as a spare'],
                ]}
            />
        </>
    ),
};
