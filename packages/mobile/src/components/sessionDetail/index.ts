export * from './SessionDetail';
