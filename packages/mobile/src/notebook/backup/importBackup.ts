import {
    BackupRefusal,
    checkFile,
    checkRecord,
    checkVersion,
    MAX_BACKUP_BYTES,
    refuseRecord,
    toContents,
    type NotebookContents,
} from '@downlane/shared';
import { eraseRecords } from '../../db/erase';
import { mergeNotebook, type Additions } from '../../db/merge/mergeNotebook';
import { bestEffort } from '../../utils/bestEffort';
import type { Notebook, OnProgress } from '../notebook';
import { newPhotoName, sweepPhotos } from '../photos';
import { parseInPieces } from './parseInPieces';

export type ImportMode = 'add' | 'replace';

/** A photo is stored under a name of our own, which no record has yet. `names` gains it under its id in the file. */
async function stagePhoto({ photos }: Notebook, unchecked: unknown, names: Map<string, string>): Promise<void> {
    const photo = checkRecord('photos', unchecked);
    if (names.has(photo.id)) refuseRecord('photos', photo, 'its id is used twice');
    const name = newPhotoName();
    if ((await photos.write(name, photo.base64)) !== photo.md5.toLowerCase()) refuseRecord('photos', photo, 'the image is damaged');
    names.set(photo.id, name);
}

async function readContents(notebook: Notebook, uri: string, onProgress: OnProgress): Promise<NotebookContents> {
    const size = await notebook.files.sizeOf(uri);
    if (size > MAX_BACKUP_BYTES) throw new BackupRefusal(`The file is larger than ${MAX_BACKUP_BYTES / 1024 ** 3} GB.`);

    const parser = parseInPieces();
    const photoNames = new Map<string, string>();
    let photoFault: unknown;
    let bytesRead = 0;
    await notebook.files.readInPieces(uri, async (bytes) => {
        for (const photo of parser.write(bytes)) {
            photoFault ??= await stagePhoto(notebook, photo, photoNames).catch((error: unknown) => error);
        }
        bytesRead += bytes.length;
        onProgress(bytesRead / size);
    });

    // Another app's file is refused as that, and not for what it calls photos.
    const file = parser.end();
    checkVersion(file.schemaVersion);
    if (photoFault) throw photoFault;
    return toContents(checkFile(file, new Set(photoNames.keys())), photoNames);
}

/** Checks a whole file and changes no record. Its photos wait on disk for `importContents`, or for the next sweep. */
export async function inspectBackup(notebook: Notebook, uri: string, onProgress: OnProgress): Promise<NotebookContents> {
    try {
        return await readContents(notebook, uri, onProgress);
    } catch (error) {
        await bestEffort(sweepPhotos(notebook));
        throw error;
    } finally {
        await bestEffort(notebook.files.discard(uri));
    }
}

export async function importContents(
    notebook: Notebook,
    contents: NotebookContents,
    mode: ImportMode,
    onProgress: OnProgress
): Promise<Additions> {
    onProgress(0);
    try {
        return await notebook.db.transaction().execute(async (db) => {
            if (mode === 'replace') await eraseRecords(db);
            return mergeNotebook(db, contents, onProgress);
        });
    } finally {
        await bestEffort(sweepPhotos(notebook));
    }
}
