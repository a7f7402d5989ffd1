import { ARROWS, CENTER_BOARD, GUIDE_DOTS, LANE } from '@downlane/shared';
import type { ReactElement } from 'react';
import { INK, shift } from '../../kit';
import { useLane } from './view';

/** What every lane has: foul line, dots and arrows. */
export function Markings({ approachDots }: { approachDots: readonly number[] }): ReactElement {
    const { box, feet: shown, boardWidth, at, x, y } = useLane();
    const footHeight = box.height / (shown[1] - shown[0]);
    const arrowWidth = Math.min(0.7 * boardWidth, 1.5 + 0.3 * footHeight);
    const dotRadius = Math.min(0.7 * boardWidth, 0.7 + 0.15 * footHeight, 6);
    const inView = ({ feet }: { feet: number }): boolean => feet < shown[1];
    const dotRows = [y(0) + 3 + 2 * dotRadius, y(-12), y(-LANE.approachFeet)].slice(shown[1] > 0 ? 0 : 1);
    return (
        <g fill={INK.marking}>
            {ARROWS.filter(inView).map(({ board, feet }) => {
                const base = shift(at([board, feet]), 0, 1.6 * arrowWidth);
                const corners = [shift(base, -arrowWidth, 0), shift(base, 0, -3.2 * arrowWidth), shift(base, arrowWidth, 0)];
                return <polygon key={board} points={corners.join(' ')} />;
            })}
            {GUIDE_DOTS.filter(inView).map(({ board, feet }) => (
                <circle key={board} cx={x(board)} cy={y(feet)} r={dotRadius} />
            ))}
            {dotRows.map((row) =>
                approachDots.map((board) => (
                    <circle key={board} cx={x(board)} cy={row} r={dotRadius * (board === CENTER_BOARD ? 1.3 : 1)} />
                ))
            )}
            {shown[1] > 0 && <rect x={box.x} y={y(0)} width={box.width} height={2} fill={INK.deep} />}
        </g>
    );
}
