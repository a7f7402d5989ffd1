import { useState, type ReactElement } from 'react';
import { useRecentSessionsQuery } from '../../state';
import { AppButton } from '../common';
import { StartSheet } from './StartSheet';

export function BowlNowButton(): ReactElement {
    const [open, setOpen] = useState(false);
    const { currentData: recent, isError } = useRecentSessionsQuery(undefined, { skip: !open });
    return (
        <>
            <AppButton icon="bowling" text="Bowl now" onPress={() => setOpen(true)} />
            {open && (recent || isError) && <StartSheet recent={recent ?? []} onClose={() => setOpen(false)} />}
        </>
    );
}
