import { INK } from './palette';

/** Each tone pairs a dark ink for what lies on maple with a light one for its label on navy. */
export const TONES = {
    subject: { onLane: INK.rust, onGround: INK.amber },
    blue: { onLane: INK.cobalt, onGround: INK.sky },
    green: { onLane: INK.pine, onGround: INK.mint },
    violet: { onLane: INK.violet, onGround: INK.lilac },
    plain: { onLane: INK.ground, onGround: INK.text },
} as const;

export type Tone = keyof typeof TONES;
