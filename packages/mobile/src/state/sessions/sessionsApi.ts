import type { Session, Wording } from '@downlane/shared';
import { readDraft, type Draft } from '../../db/drafts';
import { readReport, type SessionReport } from '../../db/sessions/bowled';
import { readSessionMonths, readSessionSummaries } from '../../db/sessions/list';
import { readSession } from '../../db/sessions/read';
import { readLastVisit, readRecentSessions } from '../../db/sessions/recents';
import { deleteSession, saveSession } from '../../db/sessions/write';
import { shareBrief } from '../../notebook/brief/shareBrief';
import { notebookApi, reading, writing } from '../notebookApi';
import type { AppThunk } from '../store';

const SCROLLED_PAST_SECONDS = 5;

const sessionsApi = notebookApi.injectEndpoints({
    endpoints: (build) => ({
        sessionMonths: build.query({ queryFn: reading(readSessionMonths), providesTags: ['Sessions'] }),
        sessionSummaries: build.query({
            queryFn: reading(readSessionSummaries),
            providesTags: ['Sessions'],
            keepUnusedDataFor: SCROLLED_PAST_SECONDS,
        }),
        report: build.query({ queryFn: reading(readReport), providesTags: ['Sessions', 'Balls', 'Lineage'] }),
        recentSessions: build.query<Session[], void>({ queryFn: reading(readRecentSessions), providesTags: ['Sessions'] }),
        // Only an open editor reads this, and it does not outlast that editor, so a save need not read it again.
        lastVisit: build.query({ queryFn: reading(readLastVisit), keepUnusedDataFor: 0 }),

        saveSession: build.mutation({ queryFn: writing(saveSession), invalidatesTags: ['Sessions'] }),
        deleteSession: build.mutation({ queryFn: writing(deleteSession), invalidatesTags: ['Sessions'] }),
    }),
});

export const {
    useSessionMonthsQuery,
    useSessionSummariesQuery,
    useReportQuery,
    useRecentSessionsQuery,
    useLastVisitQuery,
    useSaveSessionMutation,
    useDeleteSessionMutation,
} = sessionsApi;

/** Reads a session just before its screen opens, which is then drawn once, and whole. */
export function prefetchReport(id: string): AppThunk {
    return async (dispatch) => void (await dispatch(sessionsApi.endpoints.report.initiate({ id }, { subscribe: false })));
}

export const NEW_SESSION = 'new';

export interface SessionEdit {
    /** Absent for a new session. */
    session?: Session;
    /** Newest first. */
    recent: Session[];
    draft: Draft;
}

/** What the editor starts from, read afresh. Null when there is no such session. */
export function loadSessionEdit(id: string): AppThunk<SessionEdit | null> {
    return async (_dispatch, _, { db }) => {
        const session = id === NEW_SESSION ? undefined : await readSession(db, id);
        return session === null
            ? null
            : { session, recent: await readRecentSessions(db), draft: await readDraft(db, `session/${id}`) };
    };
}

export function exportBrief(report: SessionReport, wording: Wording): AppThunk {
    return (_dispatch, _, notebook) => shareBrief(notebook, report, wording);
}
