import type { ReactElement } from 'react';
import { Badge, INK, Label } from '../../kit';
import type { BallView, Spot } from './sphere';

interface Term {
    value: string;
    name: string;
    color: string;
    on: Spot;
}

export interface NotationProps {
    ball: BallView;
    terms: readonly Term[];
}

const LEFT = 274;

/** A layout's numbers in their written order, each keyed to its place on the ball. */
export function Notation({ ball, terms }: NotationProps): ReactElement {
    return (
        <>
            {terms.map(({ value, name, color, on }, index) => {
                const top = 32 + 98 * index;
                return (
                    <g key={name}>
                        <Badge at={ball.at(on)} text={index + 1} color={color} />
                        <Badge at={[LEFT + 9, top]} text={index + 1} color={color} />
                        <Label at={[LEFT, top + 25]} text={value} align="start" size={22} color={color} bold />
                        <Label at={[LEFT, top + 46]} text={name} align="start" size={12} color={INK.muted} />
                    </g>
                );
            })}
        </>
    );
}
