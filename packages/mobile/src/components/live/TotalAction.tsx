import { currentGame, type Night } from '@downlane/shared';
import { useState, type ReactElement } from 'react';
import { TextAction } from '../common';
import { TotalSheet } from './TotalSheet';

interface TotalActionProps {
    night: Night;
}

export function TotalAction({ night }: TotalActionProps): ReactElement {
    const [open, setOpen] = useState(false);
    return (
        <>
            <TextAction text={currentGame(night).score === null ? 'Type total' : 'Edit total'} onPress={() => setOpen(true)} />
            {open && <TotalSheet night={night} onClose={() => setOpen(false)} />}
        </>
    );
}
