export type SqlValue = string | number | null;

/** One open SQLite database. The app sends it one statement at a time. */
export interface SqlConnection {
    /** Runs a script of several statements. */
    exec(script: string): Promise<void>;
    run(statement: string, values: SqlValue[]): Promise<void>;
    all<Row>(statement: string, values: SqlValue[]): Promise<Row[]>;
}
