import fc from 'fast-check';
import example from '../../../../../test/fixtures/minimal-backup.json';
import { anyEdits, applyEdit } from '../../../../../test/support/edits';
import { quietly, testNotebook } from '../../../../../test/support/notebook';
import { aJpeg } from '../../../../../test/support/records';
import { deleteBall } from '../../db/balls';
import { deleteEvent } from '../../db/lineage/events';
import { readSession } from '../../db/sessions/read';
import { deleteSession } from '../../db/sessions/write';
import { readSettings, saveSettings } from '../../db/settings';
import { parseInPieces } from '../backup/parseInPieces';
import { eraseNotebook } from '../eraseNotebook';

const EXAMPLE = JSON.stringify(example);

it('gives back the same notebook, photos included, after export, delete all and import', async () => {
    const property = fc.asyncProperty(anyEdits, fc.array(fc.uint8Array(), { maxLength: 3 }), async (edits, images) => {
        const book = await testNotebook(['B', 'C'], { pieceBytes: 97 });
        images.forEach((bytes, index) => book.photos.set(`${index}.jpg`, aJpeg(bytes)));
        await book.addBall('A', { photos: [...book.photos.keys()].reverse(), weightLb: 14.5, layoutNotes: 'Café 🎳 “4½”' });
        await book.write(saveSettings, { hand: 'left', theme: 'dark', lengthUnit: 'm' });
        for (const edit of edits) await applyEdit(book, edit);

        const [before, file] = [await book.contents(), await book.exportText()];
        await eraseNotebook(book.notebook, quietly);
        await book.importText(file);
        expect(await book.contents()).toEqual(before);
        await book.importText(file);
        expect(await book.contents()).toEqual(before);
    });
    await fc.assert(property, { seed: 2027, numRuns: 40 });
});

it('keeps no photo once it has streamed past', () => {
    const parser = parseInPieces();
    const write = (text) => parser.write(new TextEncoder().encode(text));
    expect([write('{"photos": [{"id": "a"}, {"id"'), write(': "b"}]}')]).toEqual([[{ id: 'a' }], [{ id: 'b' }]]);
    expect(parser.end()).toEqual({ photos: [] });
});

const reversedKeys = (_, value) =>
    value?.constructor?.name === 'Object' ? Object.fromEntries(Object.entries(value).reverse()) : value;
const withNulls = (_, value) =>
    value?.id ? { grit: null, notes: null, drillDate: null, breakpointBoard: null, sessionId: null, ...value } : value;

it.each([
    ['as it is', EXAMPLE],
    ['indented, with Windows line ends', `${JSON.stringify(example, null, '\t')}\n`.replaceAll('\n', '\r\n')],
    ['with a byte-order mark', `\ufeff${EXAMPLE}`],
    ['with its keys reordered', JSON.stringify(example, reversedKeys)],
    ['with null for absent fields', JSON.stringify(example, withNulls)],
    ['with its times in another notation', EXAMPLE.replaceAll('T17:00:00.000Z', ' 22:30:00+0530')],
    ['with escaped accents', EXAMPLE.replace('é', '\\u00e9')],
])('imports the minimal file %s', async (_, text) => {
    const book = await testNotebook([], { pieceBytes: 7 });
    await book.importText(text);
    expect((await book.contents()).balls[0]).toMatchObject({
        name: 'Night Solid',
        brandModel: 'Café Noir 2',
        createdAt: '2026-08-14T17:00:00.000Z',
    });
    expect(await book.condition('b1')).toMatchObject({ grit: 1000, gamesSinceResurface: 3, totalGames: 50 });
    expect((await book.service('b1')).status).toBe('due-soon');
});

describe('adding to a notebook', () => {
    let book;
    beforeEach(async () => {
        book = await testNotebook();
        await book.importText(EXAMPLE);
    });

    it('brings 400 sessions to the 2 that are here', async () => {
        await book.bowl({});
        const sessions = Array.from({ length: 400 }, (_, index) => ({ ...example.sessions[0], id: `other-${index}` }));
        const added = await book.importText(JSON.stringify({ ...example, sessions: [...example.sessions, ...sessions] }));
        expect([added.balls.length, added.sessions.length, (await book.contents()).sessions.length]).toEqual([0, 400, 402]);
    });

    it('lets what is here win, and adds nothing to a session that is here', async () => {
        await book.bowl({ id: 's1', venue: 'Edited', ballIds: ['b1'], games: [150] });
        await book.write(saveSettings, { lengthUnit: 'm' });
        const before = await book.contents();
        await book.importText(EXAMPLE);
        expect(await book.contents()).toEqual(before);
    });

    it('takes the file’s settings only when the notebook is empty', async () => {
        expect((await readSettings(book.db)).disclaimerSeen).toBe(true);
    });

    it('puts a deleted event back in its place in the day', async () => {
        await book.write(deleteEvent, 'e2');
        await book.importText(EXAMPLE);
        expect((await book.condition('b1')).gamesSinceResurface).toBe(3);
    });

    it('brings a deleted ball back with its history, counted from the sessions as they are now', async () => {
        await book.write(deleteBall, 'b1');
        const session = await readSession(book.db, 's1');
        await book.bowl({ ...session, games: [...session.games, 190] });
        await book.importText(EXAMPLE);
        expect(await book.condition('b1')).toMatchObject({ grit: 1000, gamesSinceResurface: 4, totalGames: 51 });
        expect((await readSession(book.db, 's1')).moves[0].ballId).toBe('b1');
    });

    it('gives a returning ball nothing from a session that has since gone to another', async () => {
        await book.bowl({ id: 's1', ballIds: ['b2'], games: [210, 198, 234] });
        await book.write(deleteBall, 'b1');
        await book.importText(EXAMPLE);
        expect((await book.condition('b1')).totalGames).toBe(47);
    });

    it('puts a returning session back before a service done later that day', async () => {
        await book.addCheckpoint('b2', '2027-01-05');
        const file = await book.exportText();
        await book.write(deleteSession, 's1');
        await book.importText(file);
        expect(await book.service('b2')).toMatchObject({ used: 0, checkpoint: { totalGames: 2 } });
    });

    it('exports a deleted ball as null, and remembers which records had named it', async () => {
        await book.write(deleteBall, 'b2');
        const { spareLeaves, practiceItems, surfaceEvents } = JSON.parse(await book.exportText());
        expect(spareLeaves[0]).toMatchObject({ ballId: null, deletedBallId: 'b2' });
        expect([practiceItems[0].ballId, surfaceEvents.length]).toEqual([null, 3]);
    });

    it('exports an unscored game as null in its place', async () => {
        await book.bowl({ id: 's1', games: [200, null, 180, null] });
        expect(JSON.parse(await book.exportText()).sessions[0].scores).toEqual([200, null, 180]);
    });
});
