import type { Wording } from '@downlane/shared';
import type { SessionReport } from '../../db/sessions/bowled';
import type { Notebook } from '../notebook';
import { briefDocument, briefFileName } from './briefDocument';

/** The phones' print engines never answer if their web view dies. */
const PRINT_TIMEOUT_MS = 20_000;

function withinTime<T>(work: Promise<T>): Promise<T> {
    return new Promise((resolve, reject) => {
        const timer = setTimeout(() => reject(new Error('Printing timed out')), PRINT_TIMEOUT_MS);
        void work.then(resolve, reject).finally(() => clearTimeout(timer));
    });
}

export async function shareBrief(notebook: Notebook, report: SessionReport, wording: Wording): Promise<void> {
    const name = briefFileName(report.session);
    const uri = await withinTime(notebook.printToFile(briefDocument(report, wording), name));
    await notebook.share({ uri, name, mimeType: 'application/pdf' });
}
