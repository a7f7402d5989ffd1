import { readFileSync } from 'node:fs';
import { testNotebook } from '../../../../../test/support/notebook';
import { readNight } from '../../db/live';

const fixture = (name) => readFileSync(require.resolve(`../../../../../test/fixtures/${name}`));

it('opens the database and the export of release 1.0 to the same whole notebook', async () => {
    const opened = await testNotebook([], { file: fixture('release-1.0.db') });
    const imported = await testNotebook();
    await imported.importText(fixture('release-1.0.json'));
    opened.photos.set('k3Xq9TzLm0aB.jpg', [...imported.photos.values()][0]);

    const contents = await opened.contents();
    expect(await imported.contents()).toEqual(contents);
    expect(contents).toMatchObject({
        settings: { hand: 'left', lengthUnit: 'm', theme: 'dark' },
        balls: [
            { name: 'Night Solid' },
            { name: 'Spare Ball' },
            { name: 'Ember Pearl', retired: true, photos: [expect.stringMatching(/^ffd8ff/)] },
        ],
        conditions: [
            { grit: 1000, gamesSinceResurface: 3, totalGames: 50, checkpoints: [{ label: 'Oil extraction' }] },
            { totalGames: 2 },
            { polished: true, totalGames: 1, checkpoints: [{ lastDoneOn: '2027-01-06' }] },
        ],
        sessions: [
            { notes: 'Left lane hooked earlier.' },
            {
                games: [{ score: 167 }, { score: null }, { score: 180, lanePair: '5-6' }],
                moves: [{ ballId: 'b3' }, { ballId: 'b4' }],
            },
            { games: [{ score: null }] },
        ],
        drills: [{ status: 'queued' }, { status: 'done', before: { made: 1 } }],
    });
    expect((await readNight(opened.db, 's3')).cursor.pending.standing).toEqual([3, 10]);
});
