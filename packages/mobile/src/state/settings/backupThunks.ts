import type { NotebookContents } from '@downlane/shared';
import type { Additions } from '../../db/merge/mergeNotebook';
import { countRecords, type RecordCounts } from '../../db/snapshot';
import { exportBackup } from '../../notebook/backup/exportBackup';
import { importContents, inspectBackup, type ImportMode } from '../../notebook/backup/importBackup';
import { eraseNotebook } from '../../notebook/eraseNotebook';
import type { OnProgress } from '../../notebook/notebook';
import { notebookApi, TAGS } from '../notebookApi';
import { notebookCleared } from '../notebookCleared';
import type { AppThunk } from '../store';

const rereadAll = notebookApi.util.invalidateTags([...TAGS]);

export function loadRecordCounts(): AppThunk<RecordCounts> {
    return (_dispatch, _, { db }) => countRecords(db);
}

export function exportAll(onProgress: OnProgress): AppThunk {
    return async (dispatch, _, notebook) => {
        await exportBackup(notebook, onProgress);
        dispatch(notebookApi.util.invalidateTags(['Settings']));
    };
}

/** Null when the bowler picks no file. */
export function chooseBackup(onProgress: OnProgress): AppThunk<NotebookContents | null> {
    return async (_dispatch, _, notebook) => {
        const uri = await notebook.pickDocument();
        return uri === null ? null : inspectBackup(notebook, uri, onProgress);
    };
}

export function importAll(contents: NotebookContents, mode: ImportMode, onProgress: OnProgress): AppThunk<Additions> {
    return async (dispatch, _, notebook) => {
        const additions = await importContents(notebook, contents, mode, onProgress);
        if (mode === 'replace') dispatch(notebookCleared());
        dispatch(rereadAll);
        return additions;
    };
}

export function deleteAll(onProgress: OnProgress): AppThunk {
    return async (dispatch, _, notebook) => {
        try {
            await eraseNotebook(notebook, onProgress);
        } finally {
            dispatch(notebookCleared());
            dispatch(rereadAll);
        }
    };
}
