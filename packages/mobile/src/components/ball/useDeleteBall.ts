import type { Ball } from '@downlane/shared';
import { router } from 'expo-router';
import { useAction, useAsk } from '../../hooks';
import { useDeleteBallMutation } from '../../state';
import type { Conclude } from '../forms';

/** Asks, deletes, and returns to the Arsenal. An editor hands in its own way of leaving. */
export function useDeleteBall(conclude: Conclude = (write, leave) => write().then(leave)): (ball: Ball) => void {
    const ask = useAsk();
    const [deleteBall] = useDeleteBallMutation();
    return useAction(async ({ id, name }: Ball) => {
        const message = 'Its lineage, checkpoints and photos go with it. Sessions keep their scores and read “Deleted ball”.';
        if (!(await ask({ title: `Delete ${name}?`, message, proceed: 'Delete' }))) return;
        await conclude(
            () => deleteBall(id).unwrap(),
            () => router.dismissTo('/')
        );
    });
}
