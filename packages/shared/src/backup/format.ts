/** The records of a backup file. See docs/backup-format.md. */
import { z } from 'zod';
import { LENGTH_UNITS } from '../basics/lengths';
import { HANDS } from '../lane/markings';
import { BALL_RULES, MAX_PHOTOS } from '../records/ball';
import { CHECKPOINT_RULES } from '../records/checkpoint';
import { DRILL_RULES } from '../records/drill';
import { calendarDay, flag, identifier, instant, listOf, oneOf, optional, pinSet, wholeIn } from '../records/rules';
import { checkStrikes, GAME_RULES, LEAVE_RULES, MAX_GAMES, MOVE_RULES, SESSION_RULES } from '../records/session';
import { DEFAULT_SETTINGS, THEME_CHOICES } from '../records/settings';
import { checkEventFields, EVENT_RULES } from '../records/surfaceEvent';
import { FRAMES_PER_GAME } from '../scoring/frames';

export const BACKUP_VERSION = 1;

export const MAX_BACKUP_BYTES = 2 * 1024 ** 3;
/** One value, such as a photo's text. */
export const MAX_VALUE_BYTES = 16 * 1024 ** 2;

export const MAX_RECORDS = {
    balls: 2_000,
    sessions: 50_000,
    surfaceEvents: 500_000,
    moves: 500_000,
    spareLeaves: 1_500_000,
    practiceItems: 20_000,
    serviceCheckpoints: 20_000,
    photos: 10_000,
} as const;

export type ListName = keyof typeof MAX_RECORDS;

function orElse<Output>(rule: z.ZodType<Output>, fallback: Output): z.ZodType<Output> {
    return optional(rule).transform((value) => value ?? fallback);
}

const COUNT = { min: 0, max: Number.MAX_SAFE_INTEGER };
const id = identifier('id');
const sessionId = identifier('session');
const ballId = identifier('ball');
const ballIds = listOf('balls', ballId, MAX_RECORDS.balls);
const partOfSession = { id, sessionId, deletedBallId: optional(ballId) };

const shot = z.object({ standing: pinSet(0), foul: orElse(flag('foul'), false), ballId: optional(ballId) });

const gameDetails = z.object({
    lanePair: GAME_RULES.lanePair,
    ballIds: optional(ballIds),
    frames: orElse(listOf('frames', listOf('balls in a frame', shot, 3), FRAMES_PER_GAME), []),
});

const jpeg = z
    .string('the image is missing')
    .refine(
        (text) => text.startsWith('/9j/') && text.length % 4 === 0 && !/[^A-Za-z0-9+/=]|=[^=]|===/.test(text),
        'the image is damaged'
    );

export const FILE_SETTINGS = z.object({
    disclaimerSeen: orElse(flag('disclaimerSeen'), DEFAULT_SETTINGS.disclaimerSeen),
    lengthUnit: orElse(oneOf('length unit', LENGTH_UNITS), DEFAULT_SETTINGS.lengthUnit),
    hand: orElse(oneOf('hand', HANDS), DEFAULT_SETTINGS.hand),
    theme: orElse(oneOf('theme', THEME_CHOICES), DEFAULT_SETTINGS.theme),
    lastExportOn: optional(calendarDay('last export')),
});

export const FILE_RECORDS = {
    balls: z.object({
        ...BALL_RULES,
        id,
        color: optional(BALL_RULES.color),
        retired: orElse(flag('retired'), false),
        photoUris: orElse(listOf('photos', identifier('photo'), MAX_PHOTOS), []),
        createdAt: instant('createdAt'),
        updatedAt: instant('updatedAt'),
    }),
    sessions: z
        .object({
            ...SESSION_RULES,
            id,
            scores: listOf('scores', GAME_RULES.score, MAX_GAMES),
            strikes: orElse(listOf('strike counts', GAME_RULES.strikes, MAX_GAMES), []),
            ballIds,
            deletedBallIds: orElse(ballIds, []),
            games: orElse(listOf('games', gameDetails, MAX_GAMES), []),
        })
        .superRefine(({ scores, strikes: counts }, context) => {
            counts.forEach((strikes, index) => checkStrikes({ score: scores[index] ?? null, strikes }, context));
        }),
    surfaceEvents: z.object({ ...EVENT_RULES, id, ballId, sessionId: optional(sessionId) }).superRefine(checkEventFields),
    moves: z.object({ ...MOVE_RULES, ...partOfSession }),
    spareLeaves: z.object({ ...LEAVE_RULES, ...partOfSession }),
    practiceItems: z.object({
        ...DRILL_RULES,
        id,
        order: wholeIn('order', COUNT),
        doneAt: optional(instant('doneAt')),
        doneOn: optional(calendarDay('doneOn')),
        doneAfterSessionId: optional(sessionId),
    }),
    serviceCheckpoints: z.object({
        ...CHECKPOINT_RULES,
        id,
        ballId,
        lastDoneAt: instant('lastDoneAt'),
        lastDoneOn: optional(calendarDay('lastDoneOn')),
        gamesAtLastDone: wholeIn('gamesAtLastDone', COUNT),
        neverDone: orElse(flag('neverDone'), false),
    }),
    photos: z.object({ id, md5: identifier('md5'), base64: jpeg }),
} satisfies Record<ListName, z.ZodType<{ id: string }>>;

export type FileRecord<List extends ListName> = z.output<(typeof FILE_RECORDS)[List]>;
