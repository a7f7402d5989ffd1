import { FIRST_SCHEMA } from './001-first-schema';

/** In order. A database's `user_version` is the number that have run, so a released one is never edited. */
export const MIGRATIONS: readonly string[] = [FIRST_SCHEMA];
