export { BoardRuler } from './BoardRuler';
export { Cut } from './Cut';
export * from './geometry';
export { PinDeck } from './PinDeck';
export { CUSHION_Y } from './Surface';
export * from './view';
