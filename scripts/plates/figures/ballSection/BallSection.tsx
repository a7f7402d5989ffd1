import type { ReactElement, ReactNode } from 'react';
import { Disc, INK, type Point } from '../../kit';
import type { BallProps } from '../ballFace';
import { corePath, type CoreShape } from './cores';
import { FILLER_SHARE, MATERIAL, strip, type Bore } from './section';

export interface BallSectionProps extends BallProps {
    core?: CoreShape;
    coreCentre?: Point;
    /** The direction of the core's pin end. */
    pinDegrees?: number;
    bores?: readonly Bore[];
    /** What sits in the holes, trimmed flush with the cover. */
    children?: ReactNode;
}

const CORE_EDGE = '#c47d0c';

export function BallSection({
    centre,
    radius,
    core,
    coreCentre = centre,
    pinDegrees = 90,
    bores,
    children,
}: BallSectionProps): ReactElement {
    const id = `section-${centre.join('-')}`;
    return (
        <svg>
            <Disc at={centre} r={radius} fill={MATERIAL.cover} />
            <Disc at={centre} r={radius * FILLER_SHARE} fill={MATERIAL.filler} />
            {core && (
                <path
                    d={corePath(core, radius)}
                    transform={`translate(${coreCentre.join(' ')}) rotate(${90 - pinDegrees})`}
                    fill={INK.amber}
                    stroke={CORE_EDGE}
                    strokeWidth={2}
                />
            )}
            <clipPath id={id}>
                <Disc at={centre} r={radius + 0.5} />
            </clipPath>
            <g clipPath={`url(#${id})`}>
                {bores?.map((bore) => (
                    <polygon
                        key={bore.degrees}
                        points={strip(bore, -bore.width / 2, bore.width / 2, -1, bore.depth)}
                        fill={INK.deep}
                    />
                ))}
                {children}
            </g>
        </svg>
    );
}
