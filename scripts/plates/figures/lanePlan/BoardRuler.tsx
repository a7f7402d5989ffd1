import { APPROACH_DOT_BOARDS, LANE, type Hand } from '@downlane/shared';
import type { ReactElement } from 'react';
import { INK, Label, shift, Stroke, type Point } from '../../kit';
import { useLane } from './view';

export interface BoardRulerProps {
    boards?: readonly number[];
    /** Those of the boards that the plate is about. */
    stressed?: readonly number[];
    above?: boolean;
    hand?: Hand;
}

export function BoardRuler({
    boards = APPROACH_DOT_BOARDS,
    stressed = [],
    above = false,
    hand = 'right',
}: BoardRulerProps): ReactElement {
    const { box, x } = useLane();
    const outward = above ? -1 : 1;
    return (
        <>
            {boards.map((board) => {
                const foot: Point = [x(hand === 'right' ? board : LANE.boards + 1 - board), above ? box.y : box.y + box.height];
                const bold = stressed.includes(board);
                const color = bold ? INK.amber : INK.muted;
                return (
                    <g key={board}>
                        <Stroke points={[shift(foot, 0, outward), shift(foot, 0, 4 * outward)]} color={color} width={1} />
                        <Label at={shift(foot, 0, 13 * outward)} text={board} size={bold ? 14 : 12} color={color} bold={bold} />
                    </g>
                );
            })}
        </>
    );
}
