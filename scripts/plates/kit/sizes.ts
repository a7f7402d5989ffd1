/** The largest legal ball, which every figure draws. */
export const BALL_DIAMETER_INCHES = 8.595;

/** A pin at its widest. */
export const PIN_DIAMETER_INCHES = 4.766;
