import { DEFAULT_SETTINGS, type Settings } from '@downlane/shared';
import type { Db } from './tables';

export async function readSettings(db: Db): Promise<Settings> {
    const row = await db
        .selectFrom('settings')
        .select(['disclaimerSeen', 'lengthUnit', 'hand', 'theme', 'lastExportOn'])
        .executeTakeFirst();
    return row ? { ...row, disclaimerSeen: Boolean(row.disclaimerSeen) } : DEFAULT_SETTINGS;
}

export async function saveSettings(db: Db, change: Partial<Settings>): Promise<void> {
    const settings = { ...(await readSettings(db)), ...change };
    await db
        .replaceInto('settings')
        .values({ ...settings, id: 1, disclaimerSeen: Number(settings.disclaimerSeen) })
        .execute();
}
