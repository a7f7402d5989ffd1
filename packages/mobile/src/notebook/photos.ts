import { readPhotosInUse } from '../db/balls';
import { bestEffort } from '../utils/bestEffort';
import { newId } from '../utils/newId';
import type { Notebook } from './notebook';

export function newPhotoName(): string {
    return `${newId()}.jpg`;
}

/** Stores a picked image, and returns its name. The picker's own copy goes either way. */
export async function keepPhoto({ images, photos, files }: Notebook, pickedUri: string): Promise<string> {
    try {
        const name = newPhotoName();
        await photos.adopt(await images.shrink(pickedUri), name);
        return name;
    } finally {
        await bestEffort(files.discard(pickedUri));
    }
}

/**
 * Photo files are written before the records that name them and removed after, so a failure or a kill can leave
 * a spare file but never a missing one. This removes the spares, and runs again at every launch.
 */
export async function sweepPhotos({ db, photos }: Notebook): Promise<void> {
    const stored = await photos.list();
    if (stored.length === 0) return;
    const inUse = await readPhotosInUse(db);
    for (const name of stored) {
        if (!inUse.has(name)) await photos.remove(name);
    }
}
