export * from './BallPortrait';
export * from './PhotoStrip';
export * from './usePhotoPicking';
