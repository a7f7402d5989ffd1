import { eraseRecords, scrubFile } from '../db/erase';
import type { Notebook } from './notebook';
import { sweepPhotos } from './photos';

export async function eraseNotebook(notebook: Notebook): Promise<void> {
    await notebook.db.transaction().execute(eraseRecords);
    await scrubFile(notebook.db);
    await sweepPhotos(notebook);
    await notebook.files.clearAll();
}
