import type { Ball } from '@downlane/shared';
import type { ReactElement } from 'react';
import { BallIcon } from '../drawings';
import { Photo } from './Photo';

interface BallPortraitProps {
    ball: Ball;
    size: number;
}

/** The cover photo in a ring of the ball's color, or else a drawn ball. */
export function BallPortrait({ ball: { name, color, photos }, size }: BallPortraitProps): ReactElement {
    const [cover] = photos;
    if (!cover) return <BallIcon color={color} size={size} />;
    return (
        <Photo
            name={cover}
            label={`Photo of ${name}`}
            style={{ width: size, height: size, borderRadius: size / 2, borderWidth: 2, borderColor: color }}
        />
    );
}
