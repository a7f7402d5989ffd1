export * from './Callout';
export * from './Label';
export * from './palette';
export * from './point';
export * from './Stroke';
