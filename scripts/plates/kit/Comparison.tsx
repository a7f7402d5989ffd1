import { PLATE_SIZE } from '@downlane/shared';
import type { ReactElement } from 'react';
import { Caption } from './Caption';
import { Card, CARD_GAP } from './Card';
import type { Point } from './point';

interface ComparedCase {
    name: string;
    note: string;
    color?: string;
}

export interface ComparisonProps<Case> {
    cases: readonly Case[];
    /** Rows with their captions at the right, in place of columns with their captions below. */
    stacked?: boolean;
    /** Draws one case around the middle of the room that its caption leaves. */
    draw: (item: Case, middle: Point) => ReactElement;
}

const CAPTION_HEIGHT = 70;
const CAPTION_WIDTH = 112;

/** Two or three captioned cards that fill the plate. */
export function Comparison<Case extends ComparedCase>({ cases, stacked = false, draw }: ComparisonProps<Case>): ReactElement {
    const width = (PLATE_SIZE.width - CARD_GAP) / (stacked ? 1 : cases.length) - CARD_GAP;
    const height = (PLATE_SIZE.height - CARD_GAP) / (stacked ? cases.length : 1) - CARD_GAP;
    return (
        <>
            {cases.map((item, index) => {
                const x = CARD_GAP + (stacked ? 0 : index * (width + CARD_GAP));
                const y = CARD_GAP + (stacked ? index * (height + CARD_GAP) : 0);
                const middle: Point = stacked
                    ? [x + (width - CAPTION_WIDTH) / 2, y + height / 2]
                    : [x + width / 2, y + (height - CAPTION_HEIGHT) / 2];
                return (
                    <g key={item.name}>
                        <Card box={{ x, y, width, height }}>{draw(item, middle)}</Card>
                        <Caption
                            at={
                                stacked
                                    ? [x + width - CAPTION_WIDTH + CARD_GAP, middle[1] - 16]
                                    : [middle[0], y + height - CAPTION_HEIGHT + 14]
                            }
                            align={stacked ? 'start' : 'middle'}
                            size={16}
                            text={item.name}
                            note={item.note}
                            color={item.color}
                        />
                    </g>
                );
            })}
        </>
    );
}
