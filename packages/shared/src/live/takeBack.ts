import { deliveriesOf } from '../scoring/frames';
import { lastBowledGame } from '../sessions/games';
import { currentLine, withoutUnthrownMove } from './moveEntries';
import { currentGame, turnToGame, withCursor, withGame, withSession, type Night } from './night';

/**
 * The night without its latest move or rack, worked out from the record alone, so that Undo reaches back past a restart.
 * It takes back only what is on screen, and never a typed game. Null where there is nothing of the kind.
 */
export function takeBack(night: Night): Night | null {
    const { session, cursor } = night;
    if (cursor.game < lastBowledGame(session)) return null;

    const { moves } = withoutUnthrownMove(session);
    if (moves !== session.moves) {
        const earlier = withSession(night, { moves });
        return withCursor(earlier, { ballId: currentLine(earlier)?.ballId ?? cursor.ballId });
    }

    const { frames, score } = currentGame(night);
    const frame = frames.at(-1);
    if (!frame) return score === null && cursor.game > 1 ? turnToGame(night, cursor.game - 1) : null;

    const rackStart = deliveriesOf(frame, frames.length).findLastIndex(({ turn }) => turn.freshRack);
    return withGame(night, { frames: [...frames.slice(0, -1), ...(rackStart > 0 ? [frame.slice(0, rackStart)] : [])] });
}
