import type { ReactElement } from 'react';
import { Caption, Card } from '../../kit';
import { row } from './layout';

export interface FindingsProps {
    items: readonly (readonly [text: string, note: string])[];
}

const STRIP = row(260, 52);

/** What the sheets above add up to, along the foot of the plate. */
export function Findings({ items }: FindingsProps): ReactElement {
    return (
        <>
            <Card box={STRIP} />
            {items.map(([text, note], index) => (
                <Caption
                    key={text}
                    at={[STRIP.x + ((index + 0.5) * STRIP.width) / items.length, STRIP.y + 17]}
                    size={16}
                    text={text}
                    note={note}
                />
            ))}
        </>
    );
}
