import { sql } from 'kysely';
import type { Db } from './tables';

/** The unsaved fields of an editor. They carry the id that the record has, or will have. */
export interface Draft {
    /** Which editor: "ball/new", or "session/<id>". */
    form: string;
    fields: { id: string } | null;
}

const RECORD_ID = sql`fields ->> 'id'`;

export async function readDraft(db: Db, form: string): Promise<Draft> {
    const row = await db.selectFrom('draft').select('fields').where('form', '=', form).executeTakeFirst();
    return { form, fields: row ? JSON.parse(row.fields) : null };
}

export async function saveDraft(db: Db, { form, fields }: Draft): Promise<void> {
    if (fields)
        await db
            .replaceInto('draft')
            .values({ form, fields: JSON.stringify(fields) })
            .execute();
    else await db.deleteFrom('draft').where('form', '=', form).execute();
}

/** Once a record is saved or deleted, a draft of it could only bring back something older. */
export async function dropDraftsOf(db: Db, recordId: string): Promise<void> {
    await db.deleteFrom('draft').where(RECORD_ID, '=', recordId).execute();
}

/** For when only these fields of a record were saved. The editor then takes them from the record. */
export async function dropDraftFields(db: Db, recordId: string, names: string[]): Promise<void> {
    const fields = sql<string>`json_remove(fields, ${sql.join(names.map((name) => `$.${name}`))})`;
    await db.updateTable('draft').set({ fields }).where(RECORD_ID, '=', recordId).execute();
}
