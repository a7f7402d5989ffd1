export * from './BallDetail';
export * from './BallEditor';
