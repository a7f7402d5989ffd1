export * from './Layer';
export * from './OilyPores';
export * from './SandingPad';
export * from './SurfaceProfile';
export * from './traces';
