import type { ReactElement } from 'react';
import { INK, Label, shift, Stroke, type Point } from '../../kit';
import { BallSection, drill, strip, type Bore, type Drilling } from '../ballSection';
import { Liner, type LinerProps } from './Liner';

export interface LinedHoleProps extends Omit<LinerProps, 'bore'> {
    mouth: Point;
    hole: Omit<Drilling, 'degrees'>;
    /** Draws the liner partway out of a socket. */
    removable?: boolean;
}

const RADIUS = 200;
const SOCKET_INCHES = 0.13;
const LIFT_INCHES = 0.9;

/** One hole close up, with what lines it. */
export function LinedHole({ mouth, hole, wall, color, removable = false }: LinedHoleProps): ReactElement {
    const ball = { centre: shift(mouth, 0, RADIUS), radius: RADIUS };
    const cut = drill(ball, { ...hole, degrees: 90, width: hole.width + 2 * wall });
    const opening: Bore = { ...cut, ...hole, at: (across, down) => cut.at(across, down - (removable ? LIFT_INCHES : 0)) };
    const socket = cut.width / 2 + SOCKET_INCHES;
    return (
        <>
            <BallSection {...ball} bores={[cut]} />
            <Liner bore={opening} wall={wall} color={color} />
            {removable && (
                <>
                    <Liner bore={cut} wall={SOCKET_INCHES} color={INK.muted} />
                    <polygon points={strip(cut, -socket, socket, cut.depth, cut.depth + SOCKET_INCHES)} fill={INK.muted} />
                    <Stroke points={[cut.at(0, -1.3), cut.at(0, 0)]} color={color} width={2} arrow="both" />
                </>
            )}
            <Label at={cut.at(0, cut.depth + 0.45)} text={removable ? 'Socket' : 'Glued in'} size={12} />
        </>
    );
}
