import { createAction } from '@reduxjs/toolkit';

/** Every record was deleted or replaced, so filters and other screen state start over. */
export const notebookCleared = createAction('notebook/cleared');
