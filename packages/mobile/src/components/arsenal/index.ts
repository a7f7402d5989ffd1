export * from './Arsenal';
