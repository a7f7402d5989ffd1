import { describeEvent } from '@downlane/shared';
import type { ReactElement } from 'react';
import { useAction } from '../../hooks';
import { useNudgeEventMutation, type LineageEntry } from '../../state';
import { ActionMenu, IconAction } from '../common';

export interface NudgeMenuProps {
    entry: LineageEntry;
    canMoveEarlier: boolean;
    canMoveLater: boolean;
}

/** Moves an event within its day. */
export function NudgeMenu({ entry, canMoveEarlier, canMoveLater }: NudgeMenuProps): ReactElement {
    const [nudgeEvent] = useNudgeEventMutation();
    const handleNudge = useAction((to: 'earlier' | 'later') => nudgeEvent({ id: entry.id, to }).unwrap());
    return (
        <ActionMenu
            entries={[
                canMoveLater && { icon: 'arrow-up', text: 'Move later that day', onPress: () => handleNudge('later') },
                canMoveEarlier && { icon: 'arrow-down', text: 'Move earlier that day', onPress: () => handleNudge('earlier') },
            ]}
        >
            {(open) => (
                <IconAction
                    icon="swap-vertical"
                    label={`Move within its day: ${describeEvent(entry)}`}
                    ink="muted"
                    onPress={open}
                />
            )}
        </ActionMenu>
    );
}
