import { isUntouched, type Session } from '@downlane/shared';
import { useCloseNightMutation, useDeleteSessionMutation } from '../state';
import { useAsk } from './useAsk';

const EMPTY_NIGHT = { title: 'Nothing was bowled', message: 'Delete this empty session?', proceed: 'Delete', cancel: 'Keep it' };

/** Ends a night on the live screen, offering to delete a false start. Resolves to whether its session was kept. */
export function useFinishNight(): (session: Session) => Promise<boolean> {
    const ask = useAsk();
    const [closeNight] = useCloseNightMutation();
    const [deleteSession] = useDeleteSessionMutation();
    return async (session) => {
        const discard = isUntouched(session) && (await ask(EMPTY_NIGHT));
        await (discard ? deleteSession : closeNight)(session.id).unwrap();
        return !discard;
    };
}
