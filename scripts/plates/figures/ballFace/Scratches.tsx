import type { ReactElement } from 'react';
import { INK, trace } from '../../kit';
import { flared, onFirstRing, SAMPLE_LAYOUT } from './layout';
import { travel, type BallView } from './sphere';
import { SurfaceLine } from './SurfaceLine';

const COUNT = 420;

/** Steps by irrational shares scatter evenly, and the same way in every build. */
const scatter = (index: number, prime: number): number => (index * Math.sqrt(prime)) % 1;

/** Wear along the flare rings, with an occasional deeper nick. */
export function Scratches({ ball }: { ball: BallView }): ReactElement {
    return (
        <>
            {Array.from({ length: COUNT }, (_, index) => {
                const isNick = index % 13 === 0;
                const length = isNick ? 1.2 : 5 + 9 * scatter(index, 7);
                const path = trace((share) => {
                    const place = flared(onFirstRing((360 * index) / COUNT + length * share), scatter(index, 2));
                    return travel(place, SAMPLE_LAYOUT.pap, 0.8 * (scatter(index, 3) - 0.5));
                }, 4);
                return (
                    <SurfaceLine
                        key={index}
                        ball={ball}
                        path={path}
                        width={isNick ? 2.4 : 0.7}
                        color={isNick ? INK.text : INK.amber}
                    />
                );
            })}
        </>
    );
}
