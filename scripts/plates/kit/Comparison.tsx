import { PLATE_SIZE } from '@downlane/shared';
import type { ReactElement } from 'react';
import { Caption } from './Caption';
import { Card } from './Card';
import type { Point } from './point';

export interface ComparedCase {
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

const GAP = 6;
const CAPTION_HEIGHT = 70;
const CAPTION_WIDTH = 112;

/** Two or three captioned cards that fill the plate. */
export function Comparison<Case extends ComparedCase>({ cases, stacked = false, draw }: ComparisonProps<Case>): ReactElement {
    const width = (PLATE_SIZE.width - GAP) / (stacked ? 1 : cases.length) - GAP;
    const height = (PLATE_SIZE.height - GAP) / (stacked ? cases.length : 1) - GAP;
    return (
        <>
            {cases.map((item, index) => {
                const x = GAP + (stacked ? 0 : index * (width + GAP));
                const y = GAP + (stacked ? index * (height + GAP) : 0);
                const middle: Point = stacked
                    ? [x + (width - CAPTION_WIDTH) / 2, y + height / 2]
                    : [x + width / 2, y + (height - CAPTION_HEIGHT) / 2];
                return (
                    <g key={item.name}>
                        <Card box={{ x, y, width, height }}>{draw(item, middle)}</Card>
                        <Caption
                            at={
                                stacked
                                    ? [x + width - CAPTION_WIDTH + GAP, middle[1] - 16]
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
