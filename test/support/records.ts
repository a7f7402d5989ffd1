/** Records for tests, in few words. A ball's id is its name. */
import { EMPTY_GAME, firstLine, framesFromMarks, newEvent, newSession, pinsOfLeave } from '@downlane/shared';

let made = 0;

export const WORDING = { ballName: (id) => id, hand: 'right', lengthUnit: 'ft' } as const;

/** A game is a score, a blank, marks such as "X 7/ 9-", or its fields. */
function aGame(game) {
    if (typeof game === 'string') return { ...EMPTY_GAME, frames: framesFromMarks(game) };
    return { ...EMPTY_GAME, ...(typeof game === 'number' ? { score: game } : game) };
}

export function aSession({ games = [], ...fields }: Record<string, any> = {}) {
    return { ...newSession(`session-${++made}`, '2027-03-10', []), venue: 'Maple Lanes', games: games.map(aGame), ...fields };
}

export function aMove(game, frame, line, ballId = null, fields = {}) {
    const [feetBoard, targetBoard, breakpointBoard = null] = line.split('/').map(Number);
    return { ...firstLine(ballId), game, frame, feetBoard, targetBoard, breakpointBoard, ...fields };
}

export function aLeave(name, converted, fields = {}) {
    return { pins: pinsOfLeave(name), converted, game: null, ballId: null, ...fields };
}

export function anEvent(ballId, date, type, fields = {}) {
    return { ...newEvent(`event-${++made}`, ballId, type, date), ...fields };
}

export function aJpeg(content) {
    return Buffer.concat([Buffer.from([0xff, 0xd8, 0xff]), Buffer.from(content)]);
}
