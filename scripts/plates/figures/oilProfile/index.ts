export * from './BallOnOil';
export * from './OilBars';
export * from './OilMean';
export * from './OilOutline';
export * from './OilProfile';
export * from './profiles';
