import { LANE } from '@downlane/shared';
import type { ReactElement } from 'react';
import { Callout, TONES, type Tone } from '../../kit';
import { BallPath, Dot, LanePlan, LONG_OIL_LINE, on, pinAt, relaunched, type LanePlanProps, type Line } from '../lanePlan';
import { Shoe } from './Shoe';

export interface SpareSystemPlanProps extends Pick<LanePlanProps, 'children'> {
    /** Boards inside that the feet and the target move for each column of pins. */
    feetStep: number;
    targetStep: number;
}

const SHOTS: readonly { pin: number; tone: Tone }[] = [
    { pin: 1, tone: 'plain' },
    { pin: 2, tone: 'blue' },
    { pin: 4, tone: 'green' },
    { pin: 7, tone: 'subject' },
];
const PINS = [1, 2, 3, 4, 7];
const STRIKE_STANCE = 25;

/** The strike line, launched through a moved target from whichever laydown brings it to the pin. */
function lineTo(pin: number, targetBoards: number): Line {
    const [board, feet] = pinAt(pin);
    const reach = feet / LANE.arrowsFeet;
    const shortfall = board - LONG_OIL_LINE(feet);
    return relaunched(LONG_OIL_LINE, (targetBoards * reach - shortfall) / (reach - 1), targetBoards);
}

/** The strike line, and the lines to the 2, 4 and 7 that a spare system derives from it. */
export function SpareSystemPlan({ feetStep, targetStep, children }: SpareSystemPlanProps): ReactElement {
    return (
        <LanePlan feet={[-9, LANE.pitFeet]} approachHeight={48} standing={PINS} numberedPins={PINS}>
            {SHOTS.map(({ pin, tone }, steps) => {
                const line = steps ? lineTo(pin, steps * targetStep) : LONG_OIL_LINE;
                const move = feetStep ? `feet ${-steps * feetStep} outside` : `target ${steps * targetStep} inside`;
                const level = 146 - 40 * steps;
                return (
                    <g key={pin}>
                        <BallPath line={line} to={pinAt(pin)[1]} tone={tone} width={2.2} />
                        <Dot at={on(line, LANE.arrowsFeet)} tone={tone} />
                        {(feetStep !== 0 || steps === 0) && (
                            <Shoe at={[STRIKE_STANCE + steps * feetStep, -4]} tone={tone} boardsWide={2.6} />
                        )}
                        <Callout
                            from={[224, level]}
                            to={[238, level]}
                            text={steps ? `${pin} pin` : 'Pocket'}
                            note={steps ? move : 'strike line'}
                            color={TONES[tone].onGround}
                        />
                    </g>
                );
            })}
            {children}
        </LanePlan>
    );
}
