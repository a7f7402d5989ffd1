export * from './lane/markings';
export * from './pins/leaves';
export * from './pins/rack';
export * from './referencePlate';
export * from './scoring/frames';
export * from './scoring/notation';
export * from './scoring/sheet';
