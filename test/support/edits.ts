/** Random runs of adds, edits, back-dating and deletes, for property tests. Few ids and days, so that they collide. */
import { deleteBall } from '@downlane/mobile/src/db/balls';
import { saveDrill } from '@downlane/mobile/src/db/drills';
import { deleteEvent, nudgeEvent } from '@downlane/mobile/src/db/lineage/events';
import { deleteSession } from '@downlane/mobile/src/db/sessions/write';
import { framesFromMarks, newDrill } from '@downlane/shared';
import fc from 'fast-check';
import { aLeave, aMove } from './records';

export const BALLS = ['A', 'B', 'C'];
export const DAYS = ['2027-03-01', '2027-03-02', '2027-03-03'];

const one = fc.constantFrom;
const few = (item, maxLength = 3) => fc.array(item, { maxLength });
const [ballId, date] = [one(...BALLS), one(...DAYS)];
const words = one(null, 'plain', `"it's" <b>&</b> \\ 🎳`, '[1]', 'two\nlines');

const game = fc.oneof(
    fc.record({ score: fc.option(fc.integer({ min: 0, max: 300 })), ballIds: fc.option(fc.subarray(BALLS), { freq: 2 }) }),
    fc.record({ score: fc.integer({ min: 120, max: 300 }), strikes: fc.integer({ min: 0, max: 12 }), lanePair: one(null, '3-4') })
);
const pinGame = fc
    .tuple(one('X 7/ F- 81', 'X X X X X X X X X X9/'), ballId)
    .map((parts) => ({ frames: framesFromMarks(...parts) }));
const leave = fc.tuple(one('10', '7-10', '3-6-10'), fc.boolean(), fc.record({ game: one(null, 1, 2), ballId: fc.option(ballId) }));
const move = fc.tuple(one(1, 2), one(1, 5), one('20/10', '22.5/12/8'), fc.option(ballId), fc.record({ result: words }));

const session = (fields = {}) =>
    fc.record({
        kind: one('session'),
        id: one('s1', 's2', 's3'),
        date,
        venue: one('Maple', 'MAPLE', 'Café'),
        notes: words,
        ballIds: fc.subarray(BALLS),
        games: few(game),
        leaves: few(leave.map((parts) => aLeave(...parts))),
        ...fields,
    });

const work = fc.oneof(
    fc.record({ type: one('games-played'), games: fc.integer({ min: 1, max: 30 }) }),
    fc.record({ type: one('sand', 'resurface', 'polish'), grit: one(500, 1000, 4000) }),
    fc.record({ type: one('polish', 'clean'), note: words })
);

const COUNTED_EDITS = [
    session(),
    fc.record({ kind: one('event'), ballId, slot: one(1, 2, 3), date, work, beforeGames: fc.boolean() }),
    fc.record({ kind: one('deleteEvent', 'nudge'), ballId, slot: one(1, 2, 3), to: one('earlier', 'later') }),
    fc.record({ kind: one('deleteSession'), id: one('s1', 's2', 's3') }),
    fc.record({ kind: one('service'), ballId, date, threshold: one(5, 20) }),
];

export const countedEdits = fc.array(
    fc.oneof(...COUNTED_EDITS).filter(({ kind }) => kind !== 'nudge'),
    { minLength: 10, maxLength: 30 }
);

export const anyEdits = fc.array(
    fc.oneof(
        ...COUNTED_EDITS.map((arbitrary) => ({ arbitrary, weight: 3 })),
        {
            arbitrary: session({ games: few(fc.oneof(game, pinGame)), moves: few(move.map((parts) => aMove(...parts))) }),
            weight: 4,
        },
        {
            arbitrary: fc.record({ kind: one('drill'), id: one('d1', 'd2'), ballId, focus: words, status: one('queued', 'done') }),
            weight: 2,
        },
        { arbitrary: fc.record({ kind: one('deleteBall'), ballId: one('C') }), weight: 1 }
    ),
    { minLength: 10, maxLength: 30 }
);

export async function applyEdit(book, { kind, ...edit }) {
    const eventId = `${edit.ballId}${edit.slot}`;
    if (edit.ballId && !(await book.condition(edit.ballId))) return;
    if (kind === 'session') await book.bowl(edit);
    if (kind === 'deleteSession') await book.write(deleteSession, edit.id);
    if (kind === 'event')
        await book.log(
            edit.ballId,
            edit.date,
            edit.work.type,
            { ...edit.work, id: eventId },
            { beforeGames: edit.beforeGames && !edit.work.games }
        );
    if (kind === 'deleteEvent') await book.write(deleteEvent, eventId);
    if (kind === 'nudge') await book.write(nudgeEvent, { id: eventId, to: edit.to });
    if (kind === 'service') await book.addCheckpoint(edit.ballId, edit.date, { threshold: edit.threshold });
    if (kind === 'drill') await book.write(saveDrill, { ...newDrill(edit.id), ...edit, title: 'Corners', leavePins: [10] });
    if (kind === 'deleteBall') await book.write(deleteBall, edit.ballId);
}
