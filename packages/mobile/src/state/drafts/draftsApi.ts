import { readDraft, saveDraft, type Draft } from '../../db/drafts';
import type { AppThunk } from '../store';

/** Drafts bypass the cache: an editor reads its own once, and writes it on every keystroke. */
export function loadDraft(form: string): AppThunk<Draft> {
    return (_dispatch, _, { db }) => readDraft(db, form);
}

export function keepDraft(draft: Draft): AppThunk {
    return (_dispatch, _, { db }) => saveDraft(db, draft);
}
