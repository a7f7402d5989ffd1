export * from './CheckpointsCard';
export * from './ServiceButton';
export * from './ServiceList';
export * from './serviceTags';
