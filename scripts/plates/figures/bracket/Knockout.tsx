import { chunk } from '@downlane/shared';
import type { ReactElement } from 'react';
import { INK, Label, Stroke } from '../../kit';
import { Slot } from './Slot';

export interface KnockoutProps {
    /** Eight bowlers in the order of the draw, each with the games that they lasted. */
    scores: Record<string, readonly number[]>;
    /** Fills for the bowlers to follow through the rounds. */
    fills: Record<string, string>;
}

const SLOT = { width: 94, height: 27 };
const ROUND_WIDTH = 123;
const FIELD = { x: 10, y: 32, height: 282 };

export function Knockout({ scores, fills }: KnockoutProps): ReactElement {
    const drawRound = (names: readonly string[], round: number): ReactElement => {
        const scoreOf = (name: string): number => scores[name]?.[round] ?? 0;
        const matches = chunk(names, 2);
        const winners = matches.map((pair) => pair.reduce((best, name) => (scoreOf(name) > scoreOf(best) ? name : best)));
        const x = FIELD.x + round * ROUND_WIDTH;
        const pitch = FIELD.height / matches.length;
        const elbow = x + (SLOT.width + ROUND_WIDTH) / 2;
        return (
            <>
                <Label at={[x + SLOT.width / 2, 19]} text={`Game ${round + 1}`} size={14} bold />
                {matches.map((pair, index) => {
                    const y = FIELD.y + (index + 0.5) * pitch;
                    const nextY = y + (index % 2 ? -pitch : pitch) / 2;
                    return (
                        <g key={index}>
                            {pair.map((name, side) => (
                                <Slot
                                    key={name}
                                    box={{ x, y: side ? y + 1 : y - 1 - SLOT.height, ...SLOT }}
                                    name={name}
                                    score={scoreOf(name)}
                                    fill={fills[name] ?? (winners.includes(name) ? INK.text : INK.deep)}
                                />
                            ))}
                            {matches.length > 1 && (
                                <Stroke
                                    points={[
                                        [x + SLOT.width + 2, y],
                                        [elbow, y],
                                        [elbow, nextY],
                                        [x + ROUND_WIDTH - 2, nextY],
                                    ]}
                                />
                            )}
                        </g>
                    );
                })}
                {matches.length > 1 && drawRound(winners, round + 1)}
            </>
        );
    };
    return drawRound(Object.keys(scores), 0);
}
