export * from './Axle';
export * from './FilmStrip';
export * from './RollFromAbove';
export * from './TiltedBall';
