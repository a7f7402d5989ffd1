export { Knockout } from './Knockout';
export { Stepladder } from './Stepladder';
