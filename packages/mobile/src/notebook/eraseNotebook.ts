import { eraseRecords, scrubFile } from '../db/erase';
import type { Notebook, OnProgress } from './notebook';
import { sweepPhotos } from './photos';

export async function eraseNotebook(notebook: Notebook, onProgress: OnProgress): Promise<void> {
    onProgress(0);
    await notebook.db.transaction().execute(eraseRecords);
    onProgress(0.5);
    await scrubFile(notebook.db);
    await sweepPhotos(notebook);
    await notebook.files.clearAll();
}
