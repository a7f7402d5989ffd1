export * from './DrillSheet';
export * from './PracticeQueue';
