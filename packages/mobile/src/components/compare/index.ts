export * from './CompareFilters';
export * from './ComparisonPage';
export * from './FigureSessions';
export * from './LeaveDetail';
