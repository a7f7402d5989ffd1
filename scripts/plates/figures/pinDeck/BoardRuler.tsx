import { ARROWS, LANE } from '@downlane/shared';
import type { ReactElement } from 'react';
import { INK, Label, shift, Stroke, type Point } from '../../kit';
import { onBoard } from './geometry';
import { project, type DeckView } from './view';

export interface BoardRulerProps {
    view: DeckView;
    boards: readonly number[];
}

/** Under a view: the given boards above a tick for every board, and the arrows' boards below. */
export function BoardRuler({ view, boards }: BoardRulerProps): ReactElement {
    const at = (board: number, drop: number): Point => [project(view, onBoard(board))[0], view.box.y + view.box.height + drop];
    return (
        <>
            {Array.from({ length: LANE.boards }, (_, index) => (
                <Stroke key={index} points={[at(index + 1, 26), at(index + 1, 32)]} color={INK.rule} />
            ))}
            {boards.map((board) => (
                <g key={board}>
                    <Label at={at(board, 12)} text={Number(board.toFixed(1))} size={14} color={INK.amber} bold />
                    <Stroke points={[at(board, 23), at(board, 33)]} color={INK.amber} width={2.4} />
                </g>
            ))}
            {ARROWS.map(({ board }) => (
                <g key={board}>
                    <polygon
                        points={[at(board, 35), shift(at(board, 47), -4, 0), shift(at(board, 47), 4, 0)].join(' ')}
                        fill={INK.sky}
                    />
                    <Label at={at(board, 57)} text={board} size={14} color={INK.sky} bold />
                </g>
            ))}
            <Label at={[10, at(0, 12)[1]]} text="Pins" align="start" color={INK.amber} />
            <Label at={[10, at(0, 57)[1]]} text="Arrows" align="start" color={INK.sky} />
        </>
    );
}
