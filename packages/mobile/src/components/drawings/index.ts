export * from './AxisLabel';
export * from './BallIcon';
export * from './LaneDiagram';
export * from './PinPicker';
export * from './PinRack';
export * from './SeriesKey';
export * from './TrendChart';
