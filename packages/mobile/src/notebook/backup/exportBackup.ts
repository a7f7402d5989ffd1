import { today } from '@downlane/shared';
import { saveSettings } from '../../db/settings';
import type { Notebook, OnProgress } from '../notebook';
import { writeBackup } from './writeBackup';

export async function exportBackup(notebook: Notebook, onProgress: OnProgress): Promise<void> {
    onProgress(0);
    const name = `Downlane-${today()}.json`;
    const uri = await notebook.db
        .transaction()
        .execute((db) => notebook.files.writeInPieces(name, (append) => writeBackup({ ...notebook, db }, append, onProgress)));
    await notebook.share({ uri, name, mimeType: 'application/json' });
    await saveSettings(notebook.db, { lastExportOn: today() });
}
