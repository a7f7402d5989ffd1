import { keepPhoto, sweepPhotos } from '../../notebook/photos';
import { bestEffort } from '../../utils/bestEffort';
import { notebookApi, using } from '../notebookApi';
import type { AppThunk } from '../store';

export const { usePhotoUriQuery } = notebookApi.injectEndpoints({
    endpoints: (build) => ({
        photoUri: build.query({ queryFn: using(({ photos }, name: string) => photos.locate(name)) }),
    }),
});

export function storePhoto(pickedUri: string): AppThunk<string> {
    return (_dispatch, _, notebook) => keepPhoto(notebook, pickedUri);
}

export function dropUnusedPhotos(): AppThunk {
    return (_dispatch, _, notebook) => bestEffort(sweepPhotos(notebook));
}
