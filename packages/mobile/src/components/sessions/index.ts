export * from './LastVisit';
export * from './MovesCard';
export * from './MoveSheet';
export * from './recentOccasions';
export * from './Scoreboard';
export * from './SessionFinder';
export * from './SessionTypeTag';
