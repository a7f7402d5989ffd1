export * from './AppFrame';
export * from './DisclaimerCard';
export * from './Startup';
export * from './TabIcon';
export * from './TabScreen';
export * from './Trouble';
