export { Findings } from './Findings';
export { row } from './layout';
export { RackCount } from './RackCount';
export { frameGain, Scoresheet } from './Scoresheet';
