export * from './LaneBed';
export * from './LaneBlock';
export * from './LaneSlope';
export * from './LoftFlight';
export * from './pinProfile';
export * from './StandingPin';
