import type { Db } from '../db/tables';
import type { Services } from '../services/types';

/** The open database and the device: what jobs that span records and files are handed. */
export interface Notebook extends Services {
    db: Db;
}

/** From 0 to 1. */
export type OnProgress = (share: number) => void;
