import { RANGE_FINDER_FEET, RANGE_FINDERS } from '@downlane/shared';
import { BallPath, BoardRuler, LanePlan, Note, on, Patch, TRACK_LINE } from '../../figures/lanePlan';
import { INK } from '../../kit';
import type { PlateSource } from '../../plate';

export const plate: PlateSource = {
    title: 'Range Finders Down the Lane',
    body: `From the approach, boards 40 ft away are too narrow to count. Some lanes help with four dark bars, each typically 3 ft
        long. The near pair lies on boards 15 and 25 at about 34 to 37 ft, and the far pair on 10 and 30 at about 40 to 43 ft.
        The set is symmetric, so each hand has a near bar on 15 and a far bar on 10.

        The example shot passes two boards outside the far bar, a foot short of its far end. That places the ball on board 8 at
        roughly 42 ft, a far more useful record than "out near the gutter." The bars are fixed to the lane and say nothing about
        where tonight's oil ends, and not every lane has them.`,
    description: `The lane from 30 to 48 ft with four dark bars, two on boards 15 and 25 and two farther on at 10 and 30. A ball
        path passes two boards outside the far right bar.`,
    related: ['breakpoint-and-exit', 'writing-a-line', 'rule-of-31'],
    figure: (
        <LanePlan box={{ x: 48, y: 14, width: 184, height: 278 }} feet={[30, 48]} distances={[30, 34, 37, 40, 43, 48]}>
            {RANGE_FINDERS.map(({ board, feet }) => (
                <Patch
                    key={board}
                    boards={[board, board]}
                    feet={[feet, feet + RANGE_FINDER_FEET]}
                    color={INK.marking}
                    opacity={1}
                />
            ))}
            <Note at={[10, 40.3]} text="Far bars" note="on 10 and 30" tone="plain" drop={8} bare />
            <Note at={[15, 35.5]} text="Near bars" note="on 15 and 25" tone="plain" bare />
            <BallPath line={TRACK_LINE} />
            <Note at={on(TRACK_LINE, 42)} text="Ball on 8" note={'two boards\noutside the bar'} drop={-34} />
            <BoardRuler boards={[10, 15, 25, 30]} />
        </LanePlan>
    ),
};
