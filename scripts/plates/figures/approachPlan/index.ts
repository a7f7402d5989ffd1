export * from './ApproachPlan';
export * from './BallOutline';
export * from './Footsteps';
export * from './Shoe';
export * from './SpareSystemPlan';
