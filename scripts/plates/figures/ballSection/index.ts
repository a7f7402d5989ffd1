export * from './BallSection';
export * from './CoverWedge';
export * from './Diameter';
export * from './EdgeLens';
export * from './section';
