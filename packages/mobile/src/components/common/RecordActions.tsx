import type { ReactElement } from 'react';
import { ActionMenu, type MenuEntry } from './ActionMenu';
import { IconAction } from './IconAction';

interface RecordActionsProps {
    editLabel: string;
    onEdit: () => void;
    more: (MenuEntry | false)[];
}

/** The header buttons of a detail screen. */
export function RecordActions({ editLabel, onEdit, more }: RecordActionsProps): ReactElement {
    return (
        <>
            <IconAction icon="pencil-outline" label={editLabel} ink="onNavy" onPress={onEdit} />
            <ActionMenu entries={more}>
                {(open) => <IconAction icon="dots-vertical" label="More" ink="onNavy" onPress={open} />}
            </ActionMenu>
        </>
    );
}
