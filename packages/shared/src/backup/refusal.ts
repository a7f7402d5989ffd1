import { formatDay } from '../basics/days';
import { calendarDay } from '../records/rules';
import type { ListName } from './format';

/** Why a file cannot be imported, in words for the bowler. */
export class BackupRefusal extends Error {}

const NOUNS: Record<ListName, string> = {
    balls: 'Ball',
    sessions: 'Session',
    surfaceEvents: 'Surface event',
    moves: 'Move',
    spareLeaves: 'Spare leave',
    practiceItems: 'Drill',
    serviceCheckpoints: 'Checkpoint',
    photos: 'Photo',
};

/** Names a record by what a bowler would know it by, however broken the rest of it is. */
function nameRecord(list: ListName, record: unknown): string {
    const { name, title, label, date, id } = Object(record) as Record<string, unknown>;
    const day = calendarDay('date').safeParse(date).data;
    if (day) return `${NOUNS[list]} of ${formatDay(day, 'record')}`;
    const known = [name, title, label, id].find((value): value is string => typeof value === 'string' && value.trim() !== '');
    return known ? `${NOUNS[list]} “${known.slice(0, 60)}”` : `A ${NOUNS[list].toLowerCase()}`;
}

export function refuseRecord(list: ListName, record: unknown, cause: string): never {
    throw new BackupRefusal(`${nameRecord(list, record)}: ${cause}`);
}

export function refuseCount(list: ListName, limit: number): never {
    throw new BackupRefusal(
        `The file holds more than ${limit} ${NOUNS[list].toLowerCase()}s, which is the most that can be imported.`
    );
}
