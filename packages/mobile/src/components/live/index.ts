export * from './BowlNowButton';
export * from './LiveNight';
