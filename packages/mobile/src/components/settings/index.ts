export * from './AboutCard';
export * from './DataCard';
export * from './ImportFlow';
export * from './PreferencesCard';
