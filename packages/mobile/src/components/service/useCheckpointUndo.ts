import type { ServiceCheckpoint } from '@downlane/shared';
import { useAction, useNotify } from '../../hooks';
import { useSaveCheckpointMutation } from '../../state';

/** Announces a change to a checkpoint, with an Undo that saves it as it was. */
export function useCheckpointUndo(): (message: string, before: ServiceCheckpoint) => void {
    const notify = useNotify();
    const [saveCheckpoint] = useSaveCheckpointMutation();
    const handleUndo = useAction(({ id, ballId, label, ruleType, threshold, ...start }: ServiceCheckpoint) =>
        saveCheckpoint({ id, ballId, label, ruleType, threshold, start }).unwrap()
    );
    return (message, before) => notify(message, { label: 'Undo', onPress: () => handleUndo(before) });
}
