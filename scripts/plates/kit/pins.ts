import { RACK, type PinPlace } from '@downlane/shared';

export function placeOf(pin: number): PinPlace {
    const place = RACK.find((candidate) => candidate.pin === pin);
    if (!place) throw new Error(`There is no pin ${pin}`);
    return place;
}
