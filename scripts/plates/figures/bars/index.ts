export * from './Bars';
export * from './BoardTally';
export * from './Column';
export * from './Columns';
export * from './parts';
export * from './Ruler';
