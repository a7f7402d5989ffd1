export * from './handbook';
export * from './PlateDetail';
export * from './PlateList';
export * from './PlateRow';
