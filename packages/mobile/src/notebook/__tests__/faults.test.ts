import { newDrill, resumeNight } from '@downlane/shared';
import { quietly, testNotebook } from '../../../../../test/support/notebook';
import { aJpeg, aLeave, aMove, aSession } from '../../../../../test/support/records';
import { deleteBall, setRetired } from '../../db/balls';
import { deleteDrill, reorderDrills, saveDrill } from '../../db/drills';
import { deleteCheckpoint, markCheckpointDone } from '../../db/lineage/checkpoints';
import { deleteEvent, nudgeEvent } from '../../db/lineage/events';
import { saveNight } from '../../db/live';
import { deleteSession } from '../../db/sessions/write';
import { saveSettings } from '../../db/settings';
import { eraseNotebook } from '../eraseNotebook';
import { sweepPhotos } from '../photos';

const NIGHT = { id: 'night', games: [200, 'X 9/'], moves: [aMove(1, 1, '20/10', 'A')], leaves: [aLeave('10', true)] };

async function filledNotebook(ballId = 'A') {
    const book = await testNotebook();
    book.photos.set('cover.jpg', aJpeg(ballId));
    await book.addBall(ballId, { photos: ['cover.jpg'] });
    await book.bowl({ ...NIGHT, id: `night-${ballId}`, ballIds: [ballId] });
    await book.log(ballId, '2027-03-10', 'sand', { id: `sand-${ballId}`, grit: 500 });
    await book.addCheckpoint(ballId, '2020-01-01');
    for (const id of [`${ballId}1`, `${ballId}2`]) await book.write(saveDrill, { ...newDrill(id), title: id, ballId });
    return book;
}

let otherBackup;
beforeAll(async () => (otherBackup = await (await filledNotebook('Z')).exportText()));

const SAVES = {
    'saving a ball': (book) => book.addBall('B'),
    'retiring a ball': (book) => book.write(setRetired, { id: 'A', retired: true }),
    'deleting a ball': (book) => book.write(deleteBall, 'A'),
    'logging work': (book) =>
        book.log('A', '2027-03-10', 'resurface', { grit: 360 }, { beforeGames: true, checkpointIds: ['checkpoint-A'] }),
    'moving an event': (book) => book.write(nudgeEvent, { id: 'sand-A', to: 'earlier' }),
    'deleting an event': (book) => book.write(deleteEvent, 'sand-A'),
    'editing a checkpoint': (book) => book.addCheckpoint('A', '2021-01-01'),
    'marking a checkpoint done': (book) => book.write(markCheckpointDone, { id: 'checkpoint-A', ballId: 'A' }),
    'deleting a checkpoint': (book) => book.write(deleteCheckpoint, 'checkpoint-A'),
    'saving a new session': (book) => book.bowl(NIGHT),
    'editing a session': (book) => book.bowl({ ...NIGHT, id: 'night-A', games: [100, 110] }),
    'a live entry': (book) => book.write(saveNight, resumeNight(aSession({ ...NIGHT, id: 'night-A', games: ['X'] }), null)),
    'deleting a session': (book) => book.write(deleteSession, 'night-A'),
    'saving a drill': (book) => book.write(saveDrill, { ...newDrill('A1'), title: 'Done', status: 'done' }),
    'reordering drills': (book) => book.write(reorderDrills, ['A2', 'A1']),
    'deleting a drill': (book) => book.write(deleteDrill, 'A1'),
    'changing a setting': (book) => book.write(saveSettings, { hand: 'left' }),
    'adding a backup': (book) => book.importText(otherBackup, 'add'),
    'replacing everything': (book) => book.importText(otherBackup, 'replace'),
};

it.each(Object.entries(SAVES))('%s fails whole, whichever of its writes fails', async (_, save) => {
    const book = await filledNotebook();
    const before = await book.contents();
    for (let write = 1; ; write++) {
        book.disk.failWrite(write);
        const told = await save(book).then(
            () => false,
            () => true
        );
        expect(told).toBe(book.disk.hasFailed);
        if (!told) break;
        expect(await book.contents()).toEqual(before);
    }
    expect(await book.contents()).not.toEqual(before);
});

it('shares no export that was not written whole', async () => {
    const book = await filledNotebook();
    book.disk.failWrite(5);
    await expect(book.exportText()).rejects.toThrow('full');
    expect(book.shared).toEqual([]);
});

it('removes at the next launch the photos that a kill left behind', async () => {
    const book = await filledNotebook();
    book.photos.set('staged.jpg', aJpeg('never imported'));
    await sweepPhotos(book.notebook);
    expect([...book.photos.keys()]).toEqual(['cover.jpg']);
});

it('leaves nothing readable after Delete all data', async () => {
    const book = await filledNotebook('Secretive');
    await book.exportText();
    await eraseNotebook(book.notebook, quietly);
    expect([await book.contents(), book.cache.size]).toEqual([await (await testNotebook()).contents(), 0]);
    expect(Buffer.from(book.sqlite.file()).toString('latin1')).not.toMatch(/Secretive|Maple/i);
});
