import { BALL_DIAMETER_INCHES } from '../../kit';
import { DEGREES_PER_INCH, FINGER_INCHES, FINGER_OFFSET_INCHES, THUMB_INCHES, type BallProps } from '../ballFace';
import { drill, type Bore } from '../ballSection';

export const THUMB = { width: THUMB_INCHES, depth: 2.4 };
export const FINGER = { width: FINGER_INCHES, depth: 1.4 };

/** The degrees of rim between a hole's axis and its edge. */
export function halfMouth(width: number): number {
    return (Math.asin(width / BALL_DIAMETER_INCHES) * 180) / Math.PI;
}

/** A cut along the centerline, thumb at the left, with `span` inches between the near edges. */
export function alongGrip(ball: BallProps, span: number, fingerDepth = FINGER.depth): Record<'thumb' | 'finger', Bore> {
    const half = (span * DEGREES_PER_INCH) / 2;
    return {
        thumb: drill(ball, { ...THUMB, degrees: 90 + half + halfMouth(THUMB.width) }),
        finger: drill(ball, { ...FINGER, depth: fingerDepth, degrees: 90 - half - halfMouth(FINGER.width) }),
    };
}

/** A cut across both finger holes, each pitched away from the other by `pitch` inches. */
export function acrossFingers(ball: BallProps, pitch: number): Bore[] {
    return [-1, 1].map((side) =>
        drill(ball, { ...FINGER, degrees: 90 - side * FINGER_OFFSET_INCHES * DEGREES_PER_INCH, pitch: side * pitch })
    );
}
