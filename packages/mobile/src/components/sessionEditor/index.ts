export * from './SessionEditor';
