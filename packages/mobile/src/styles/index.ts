export * from './layout';
export * from './palette';
export * from './theme';
export * from './tokens';
