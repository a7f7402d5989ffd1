import { deliveriesOf } from '../scoring/frames';
import { isOpening } from '../sessions/lines';
import { currentLine, isUnthrown } from './moveEntries';
import { currentGame, turnToGame, withCursor, withGame, withSession, type Night } from './night';

/**
 * The night without its latest move or rack, worked out from the record alone, so that Undo reaches back past a restart.
 * Null where there is none: a typed game is never taken back this way.
 */
export function takeBack(night: Night): Night | null {
    const { session, cursor } = night;
    const move = session.moves.at(-1);
    if (move && move.game >= cursor.game && !isOpening(move) && isUnthrown(session, move)) {
        const earlier = withSession(night, { moves: session.moves.slice(0, -1) });
        return withCursor(earlier, { ballId: currentLine(earlier)?.ballId ?? cursor.ballId });
    }

    const { frames, score } = currentGame(night);
    const frame = frames.at(-1);
    if (!frame) return score === null && cursor.game > 1 ? takeBack(turnToGame(night, cursor.game - 1)) : null;

    const rackStart = deliveriesOf(frame, frames.length).findLastIndex(({ turn }) => turn.freshRack);
    return withGame(night, { frames: [...frames.slice(0, -1), ...(rackStart > 0 ? [frame.slice(0, rackStart)] : [])] });
}
