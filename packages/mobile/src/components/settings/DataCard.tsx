import { formatDay } from '@downlane/shared';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useAction, useAsk, useSettings } from '../../hooks';
import { deleteAll, exportAll, loadRecordCounts, useAppDispatch } from '../../state';
import { Card, Glyph, ListRow } from '../common';
import { describeLoss } from './describeRecords';
import { ImportFlow } from './ImportFlow';
import { useLongJob } from './useLongJob';

export function DataCard(): ReactElement {
    const dispatch = useAppDispatch();
    const ask = useAsk();
    const { lastExportOn } = useSettings();
    const [runJob, progress] = useLongJob();

    const handleExport = useAction(
        () => runJob('Exporting', exportAll),
        "The export couldn't be made. Check the phone's free space."
    );

    const handleDelete = useAction(async () => {
        const message = describeLoss(await dispatch(loadRecordCounts()));
        if (!(await ask({ title: 'Delete all data?', message, proceed: 'Delete everything' }))) return;
        await runJob('Deleting', deleteAll);
        router.dismissTo('/');
    }, "Not everything could be deleted. Check the phone's free space and try again.");

    return (
        <Card title="Your data">
            <ListRow
                picture={<Glyph name="export-variant" />}
                title="Export all data"
                caption={
                    lastExportOn ? `Last exported ${formatDay(lastExportOn)}` : 'Never exported. This phone has the only copy.'
                }
                onPress={handleExport}
            />
            <ImportFlow>
                {(start) => (
                    <ListRow
                        picture={<Glyph name="import" />}
                        title="Import JSON"
                        caption="From a file that Downlane exported"
                        onPress={start}
                    />
                )}
            </ImportFlow>
            <ListRow
                picture={<Glyph name="delete-forever-outline" ink="danger" />}
                title="Delete all data"
                ink="danger"
                onPress={handleDelete}
            />
            {progress}
        </Card>
    );
}
