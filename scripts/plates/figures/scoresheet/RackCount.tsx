import { deliveriesOf, framesFromMarks } from '@downlane/shared';
import type { ReactElement } from 'react';
import { Badge, INK } from '../../kit';
import { middle, placeFrames, type SheetPlan } from './layout';

/** Numbers each ball thrown at a full rack, under the sheet with the same plan. Strikes are amber. */
export function RackCount(plan: SheetPlan): ReactElement {
    const frames = placeFrames(plan);
    const chances = framesFromMarks(plan.marks).flatMap((frame, index) =>
        deliveriesOf(frame, index + 1).flatMap(({ turn }, ball) => (turn.freshRack ? [{ number: index + 1, ball }] : []))
    );
    return (
        <>
            {chances.map(({ number, ball }, index) => {
                const cell = frames.find((frame) => frame.number === number)?.cells[ball];
                const color = cell?.symbol === 'X' ? INK.amber : INK.muted;
                return (
                    cell && (
                        <Badge
                            key={index}
                            at={[middle(cell.box)[0], plan.box.y + plan.box.height + 15]}
                            text={index + 1}
                            color={color}
                        />
                    )
                );
            })}
        </>
    );
}
