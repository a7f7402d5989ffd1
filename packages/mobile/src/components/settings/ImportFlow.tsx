import { BackupRefusal, type NotebookContents } from '@downlane/shared';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useAction, useAsk } from '../../hooks';
import { chooseBackup, dropUnusedPhotos, importAll, loadRecordCounts, useAppDispatch, type ImportMode } from '../../state';
import { AppButton, AppDialog, AppText, TextAction } from '../common';
import { describeLoss, describeMainRecords, describeOtherRecords } from './describeRecords';
import { useLongJob } from './useLongJob';

interface ImportFlowProps {
    /** The control that starts an import. */
    children: (start: () => void) => ReactNode;
}

/** Pick a file, see what it holds, choose how it comes in, and get a receipt. */
export function ImportFlow({ children }: ImportFlowProps): ReactElement {
    const dispatch = useAppDispatch();
    const ask = useAsk();
    const [runJob, progress] = useLongJob();
    const [contents, setContents] = useState<NotebookContents | null>(null);

    const refuse = (error: unknown): Promise<boolean> => {
        const cause =
            error instanceof BackupRefusal ? error.message : "The file couldn't be read or stored. Check the phone's free space.";
        return ask({ title: 'Nothing was imported', message: cause });
    };

    const handleStart = useAction(() => runJob('Checking the file', chooseBackup).then(setContents, refuse));

    const handleImport = useAction(async (checked: NotebookContents, mode: ImportMode) => {
        if (mode === 'replace') {
            const message = describeLoss(await dispatch(loadRecordCounts()));
            if (!(await ask({ title: 'Replace everything?', message, proceed: 'Replace' }))) return;
        }
        setContents(null);
        await runJob('Importing', (onProgress) => importAll(checked, mode, onProgress)).then(
            (added) =>
                ask({ title: `Imported ${describeMainRecords(added)}`, message: `With them came ${describeOtherRecords(added)}.` }),
            refuse
        );
    });

    const handleCancel = useAction(() => {
        setContents(null);
        return dispatch(dropUnusedPhotos());
    });

    return (
        <>
            {children(handleStart)}
            {progress}
            {contents && (
                <AppDialog
                    title="Import this file?"
                    onDismiss={handleCancel}
                    actions={<TextAction text="Cancel" onPress={handleCancel} />}
                >
                    <AppText>{`It holds ${describeMainRecords(contents)}, ${describeOtherRecords(contents)}.`}</AppText>
                    <AppText ink="muted">Adding keeps everything that is already here, and brings in what is not.</AppText>
                    <AppButton text="Add to notebook" onPress={() => handleImport(contents, 'add')} />
                    <AppButton outlined text="Replace everything" onPress={() => handleImport(contents, 'replace')} />
                </AppDialog>
            )}
        </>
    );
}
