import { readComparison } from '../../db/compare/comparison';
import { readLeaveByBall } from '../../db/compare/leaveByBall';
import { readKnownNames, type KnownNames } from '../../db/compare/names';
import { notebookApi, reading } from '../notebookApi';

export const { useComparisonQuery, useLeaveByBallQuery, useKnownNamesQuery } = notebookApi.injectEndpoints({
    endpoints: (build) => ({
        comparison: build.query({ queryFn: reading(readComparison), providesTags: ['Sessions', 'Balls'] }),
        leaveByBall: build.query({ queryFn: reading(readLeaveByBall), providesTags: ['Sessions'] }),
        knownNames: build.query<KnownNames, void>({ queryFn: reading(readKnownNames), providesTags: ['Sessions'] }),
    }),
});
