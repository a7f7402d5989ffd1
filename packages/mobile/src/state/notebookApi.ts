import type { BaseQueryApi } from '@reduxjs/toolkit/query';
import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import type { Db } from '../db/tables';
import type { Notebook } from '../notebook/notebook';
import { bestEffort } from '../utils/bestEffort';

export const TAGS = ['Settings', 'Balls', 'Lineage', 'Sessions', 'Drills', 'OpenNight'] as const;

interface Failure {
    message: string;
}

type QueryFn<Arg, Result> = (arg: Arg, api: BaseQueryApi) => Promise<{ data: Result } | { error: Failure }>;

/** The database is the truth. This caches what screens have read of it, and each domain adds its endpoints. */
export const notebookApi = createApi({
    reducerPath: 'notebook',
    baseQuery: fakeBaseQuery<Failure>(),
    tagTypes: TAGS,
    endpoints: () => ({}),
});

export function using<Result, Arg = void>(job: (notebook: Notebook, arg: Arg) => Promise<Result>): QueryFn<Arg, Result> {
    return (arg, { extra }) =>
        job(extra as Notebook, arg).then(
            (data) => ({ data }),
            (error: unknown) => ({ error: { message: String(error) } })
        );
}

export function reading<Result, Arg = void>(query: (db: Db, arg: Arg) => Promise<Result>): QueryFn<Arg, Result> {
    return using(({ db }, arg) => query(db, arg));
}

/** Each save is one transaction. `tidy` runs once it is committed. */
export function writing<Arg>(
    save: (db: Db, arg: Arg) => Promise<void>,
    tidy?: (notebook: Notebook) => Promise<void>
): QueryFn<Arg, null> {
    return using(async (notebook, arg) => {
        await notebook.db.transaction().execute((db) => save(db, arg));
        if (tidy) await bestEffort(tidy(notebook));
        return null;
    });
}
