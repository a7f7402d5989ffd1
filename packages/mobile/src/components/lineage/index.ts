export * from './EventSheet';
export * from './GritField';
export * from './LineageList';
