import type { Session, Wording } from '@downlane/shared';
import { readReport, type SessionReport } from '../../db/sessions/bowled';
import { readSessionMonths, readSessionSummaries } from '../../db/sessions/list';
import { readSession } from '../../db/sessions/read';
import { readLastVisit, readRecentSessions } from '../../db/sessions/recents';
import { deleteSession, saveSession } from '../../db/sessions/write';
import { shareBrief } from '../../notebook/brief/shareBrief';
import { notebookApi, reading, writing } from '../notebookApi';
import type { AppThunk } from '../store';

const SCROLLED_PAST_SECONDS = 5;

export const {
    useSessionMonthsQuery,
    useSessionSummariesQuery,
    useSessionQuery,
    useReportQuery,
    useRecentSessionsQuery,
    useLastVisitQuery,
    useSaveSessionMutation,
    useDeleteSessionMutation,
} = notebookApi.injectEndpoints({
    endpoints: (build) => ({
        sessionMonths: build.query({ queryFn: reading(readSessionMonths), providesTags: ['Sessions'] }),
        sessionSummaries: build.query({
            queryFn: reading(readSessionSummaries),
            providesTags: ['Sessions'],
            keepUnusedDataFor: SCROLLED_PAST_SECONDS,
        }),
        session: build.query({ queryFn: reading(readSession), providesTags: ['Sessions'] }),
        report: build.query({ queryFn: reading(readReport), providesTags: ['Sessions', 'Balls', 'Lineage'] }),
        recentSessions: build.query<Session[], void>({ queryFn: reading(readRecentSessions), providesTags: ['Sessions'] }),
        lastVisit: build.query({ queryFn: reading(readLastVisit), providesTags: ['Sessions'] }),

        saveSession: build.mutation({ queryFn: writing(saveSession), invalidatesTags: ['Sessions'] }),
        deleteSession: build.mutation({ queryFn: writing(deleteSession), invalidatesTags: ['Sessions'] }),
    }),
});

export function exportBrief(report: SessionReport, wording: Wording): AppThunk {
    return (_dispatch, _, notebook) => shareBrief(notebook, report, wording);
}
