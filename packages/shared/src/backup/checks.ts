import { z } from 'zod';
import type { Settings } from '../records/settings';
import { BACKUP_VERSION, FILE_RECORDS, FILE_SETTINGS, type FileRecord, type ListName } from './format';
import { BackupRefusal, refuseRecord } from './refusal';
import { ballsNamedIn } from './sessionRecords';

type RecordList = Exclude<ListName, 'photos'>;

export type CheckedFile = { settings: Settings; deletedBallIds: string[] } & { [List in RecordList]: FileRecord<List>[] };

export const NOT_A_BACKUP = 'This is not a Downlane export: it has no schema version.';

export function checkVersion(version: unknown): void {
    if (version === BACKUP_VERSION) return;
    if (version === undefined || version === null) throw new BackupRefusal(NOT_A_BACKUP);
    if (typeof version !== 'number') throw new BackupRefusal('The schema version must be a number.');
    throw new BackupRefusal(`The file has schema version ${version}, and this Downlane reads version ${BACKUP_VERSION}.`);
}

export function checkRecord<List extends ListName>(list: List, record: unknown): FileRecord<List> {
    const { data, error } = FILE_RECORDS[list].safeParse(record);
    return error ? refuseRecord(list, record, error.issues[0]?.message ?? error.message) : (data as FileRecord<List>);
}

function checkList<List extends RecordList>(file: Record<string, unknown>, list: List): FileRecord<List>[] {
    const records = file[list];
    if (!Array.isArray(records)) throw new BackupRefusal(`This is not a whole Downlane export: its “${list}” list is missing.`);
    const ids = new Set<string>();
    return records.map((unchecked) => {
        const record = checkRecord(list, unchecked);
        if (ids.has(record.id)) refuseRecord(list, record, `its id “${record.id}” is used twice`);
        ids.add(record.id);
        return record;
    });
}

function checkReferences(file: CheckedFile, photoIds: Set<string>): void {
    const balls = new Set(file.balls.map(({ id }) => id));
    const known = { ball: balls, session: new Set(file.sessions.map(({ id }) => id)), photo: photoIds };
    const everBalls = new Set([...balls, ...file.deletedBallIds]);

    const check = <List extends RecordList>(
        list: List,
        noun: keyof typeof known,
        idsOf: (record: FileRecord<List>) => (string | null)[],
        among = known[noun]
    ): void => {
        for (const record of file[list] as FileRecord<List>[]) {
            const missing = idsOf(record).find((id) => id !== null && !among.has(id));
            if (missing) refuseRecord(list, record, `its ${noun} “${missing}” is not in the file`);
        }
    };

    check('balls', 'photo', ({ photoUris }) => photoUris);
    check('sessions', 'ball', ({ ballIds }) => ballIds);
    check('sessions', 'ball', ballsNamedIn, everBalls);
    for (const list of ['surfaceEvents', 'moves', 'spareLeaves'] as const) check(list, 'session', ({ sessionId }) => [sessionId]);
    for (const list of ['surfaceEvents', 'moves', 'spareLeaves', 'practiceItems', 'serviceCheckpoints'] as const) {
        check(list, 'ball', ({ ballId }) => [ballId]);
    }
}

/** Checks a parsed file's version, values, ids and references. Its photos are checked as they stream past. */
export function checkFile(file: Record<string, unknown>, photoIds: Set<string>): CheckedFile {
    checkVersion(file.schemaVersion);
    const settings = FILE_SETTINGS.safeParse(file.settings ?? {});
    if (settings.error) throw new BackupRefusal(`Settings: ${settings.error.issues[0]?.message}`);

    const checked: CheckedFile = {
        settings: settings.data,
        deletedBallIds: z.array(z.string()).safeParse(file.deletedBallIds).data ?? [],
        balls: checkList(file, 'balls'),
        sessions: checkList(file, 'sessions'),
        surfaceEvents: checkList(file, 'surfaceEvents'),
        moves: checkList(file, 'moves'),
        spareLeaves: checkList(file, 'spareLeaves'),
        practiceItems: checkList(file, 'practiceItems'),
        serviceCheckpoints: checkList(file, 'serviceCheckpoints'),
    };
    checkReferences(checked, photoIds);
    return checked;
}
