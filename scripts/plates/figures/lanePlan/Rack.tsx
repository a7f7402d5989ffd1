import type { Pins } from '@downlane/shared';
import type { ReactElement } from 'react';
import { Disc, INK, Label } from '../../kit';
import { pinAt } from './lines';
import { useLane } from './view';

const NUMBERED_RADIUS = 8;

export function Rack({ standing, numbered }: { standing: Pins; numbered: Pins }): ReactElement {
    const { boards, pinRadius, at } = useLane();
    const inView = (pin: number): boolean => pinAt(pin)[0] > boards[0] && pinAt(pin)[0] < boards[1];
    return (
        <>
            {standing.filter(inView).map((pin) => {
                const centre = at(pinAt(pin));
                const isNumbered = numbered.includes(pin);
                return (
                    <g key={pin}>
                        <Disc
                            at={centre}
                            r={isNumbered ? NUMBERED_RADIUS : pinRadius}
                            fill={INK.text}
                            stroke={INK.marking}
                            strokeWidth={isNumbered ? 1.2 : 0.7}
                        />
                        {isNumbered && <Label at={centre} text={pin} size={12} color={INK.deep} bold />}
                    </g>
                );
            })}
        </>
    );
}
