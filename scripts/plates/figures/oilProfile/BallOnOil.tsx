import type { ReactElement } from 'react';
import { Badge, Label, shift, Stroke, TONES, type Tone } from '../../kit';
import { useLane, type Side } from '../lanePlan';
import type { Profile } from './profiles';

export interface BallOnOilProps {
    profile: Profile;
    board: number;
    text: string;
    side: Side;
    tone: Tone;
}

/** A numbered ball above the profile, pointing down at the oil that it meets. */
export function BallOnOil({ profile, board, text, side, tone }: BallOnOilProps): ReactElement {
    const { box, x, at } = useLane();
    const centre = [x(board), box.y + 10] as const;
    const color = TONES[tone].onGround;
    return (
        <>
            <Stroke points={[centre, shift(at([board, profile(board)]), 0, -3)]} color={color} arrow="end" />
            <Badge at={centre} text={board} color={color} />
            <Label
                at={shift(centre, side === 'left' ? -16 : 16, 0)}
                text={text}
                align={side === 'left' ? 'end' : 'start'}
                size={14}
                color={color}
                bold
            />
        </>
    );
}
