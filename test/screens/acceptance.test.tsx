import { screen } from '@testing-library/react-native';
import { testNotebook } from '../support/notebook';
import { aJpeg, aMove } from '../support/records';
import { choose, launch, layOut, restart, tap, type } from './app';

const DISCLAIMER = /only records your observations/;
const openTab = (name) => tap(new RegExp(`^${name}`), /button|tab|link/);

it('Acceptance 1: Empty install', async () => {
    const book = await testNotebook();
    await launch(book);
    expect(screen.getByText('No balls yet. Add your first ball.')).toBeOnTheScreen();
    expect(screen.getByText(DISCLAIMER)).toBeOnTheScreen();
    await tap('Got it');

    await restart(book);
    for (const [tab, prompt] of Object.entries({
        Sessions: /No sessions yet/,
        Compare: /Not enough/,
        Practice: /No drills yet/,
        Reference: /Look up/,
    })) {
        await openTab(tab);
        expect(await screen.findByText(prompt)).toBeOnTheScreen();
        expect(screen.queryByText(DISCLAIMER)).toBeNull();
    }
});

it('Acceptance 2: Add a ball', async () => {
    await launch(await testNotebook());
    await tap('Add ball');
    for (const [label, text] of Object.entries({ Name: 'Test Solid', 'Weight (lb)': '15', 'Starting grit': '2000', Shape: '6' }))
        await type(label, text);
    await tap('Save');
    await tap('Back');
    expect(await screen.findByRole('button', { name: 'Test Solid' })).toHaveTextContent(/Reactive solid2000/);

    await tap('Map', 'radio');
    layOut('Shape and surface');
    expect(await screen.findByLabelText('Test Solid, shape 6, 2000 grit')).toBeOnTheScreen();
});

it('Acceptance 3: Resurface resets the count', async () => {
    await launch(await testNotebook(['A']), '/ball/A');
    await tap('Add games');
    await type('Games', '30');
    await tap('Save');
    await tap('Add surface event');
    await choose('Type', 'Resurface');
    await tap('500');
    await tap('Save');
    for (const figure of ['500 current grit', '0 since resurface', '30 total games'])
        expect(await screen.findByLabelText(figure)).toBeOnTheScreen();
});

it('Acceptance 4: Session adds games to balls', async () => {
    const book = await testNotebook(['A']);
    await launch(book, '/session/new');
    await type('Venue', 'Maple Lanes');
    for (const game of [1, 2, 3]) await type(`Game ${game} score`, '200');
    await tap('Save');

    await restart(book, '/ball/A');
    await tap('3 games');
    await tap('More');
    await tap('Delete session', 'menuitem');
    await tap('Delete');
    expect(await screen.findByLabelText('0 total games')).toBeOnTheScreen();
    expect(screen.queryByText('3 games')).toBeNull();
});

it('Acceptance 5: Score validation', async () => {
    const book = await testNotebook();
    await launch(book, '/session/new');
    await type('Venue', 'Maple Lanes');
    await type('Game 1 score', '301');
    expect(screen.getByRole('alert')).toHaveTextContent('Score 301 is above 300');
    await tap('Save');
    expect((await book.contents()).sessions).toEqual([]);
});

it('Acceptance 6: Spare leave rack', async () => {
    const book = await testNotebook();
    await book.bowl({ id: 'night' });
    await launch(book, '/session/night/edit');
    await tap('Add leave');
    for (const pin of [10, 3, 6]) await tap(`Pin ${pin}`, 'checkbox');
    await tap('Converted');
    await tap('Save');

    await restart(book, '/compare');
    expect(await screen.findByRole('button', { name: '3-6-10' })).toHaveTextContent(/1 of 1 attempt100%/);
});

it('Acceptance 7: Checkpoint goes overdue', async () => {
    const book = await testNotebook(['A']);
    await book.addGames('A', '2020-01-01', 50);
    await launch(book, '/ball/A');
    await tap('Add checkpoint');
    await type('Every', '60');
    await tap('Save');
    expect(await screen.findByText('Due soon')).toBeOnTheScreen();

    await tap('Add games');
    await type('Games', '10');
    await tap('Save');
    await tap('Back');
    expect(await screen.findByRole('button', { name: 'Overdue' })).toHaveTextContent(/60since resurface/);
    expect(screen.getByLabelText('Service checkpoints, 1 due')).toBeOnTheScreen();
});

it('Acceptance 8: Compare with no data', async () => {
    await launch(await testNotebook(['A']), '/compare');
    expect(await screen.findByText('Not enough data')).toBeOnTheScreen();
});

it('Acceptance 9: PDF export offline', async () => {
    const book = await testNotebook(['A']);
    await book.bowl({ id: 'night', games: [200], moves: [aMove(1, 1, '23/12', 'A')] });
    await launch(book, '/session/night');
    await tap('Export brief');
    expect(book.shared).toEqual([
        {
            name: 'Downlane-2027-03-10-maple-lanes.pdf',
            mimeType: 'application/pdf',
            text: expect.stringMatching(/<th>Feet<\/th>.*<td>23<\/td>/s),
        },
    ]);
});

it('Acceptance 10: Photo attach', async () => {
    const book = await testNotebook();
    await launch(book, '/ball/new');
    await type('Name', 'Test Solid');
    book.picks.files.push(aJpeg('ball'));
    await tap('Add photo');
    await tap('Save');

    await restart(book);
    expect(await screen.findByLabelText('Photo of Test Solid')).toBeOnTheScreen();
    expect([...book.photos.values()]).toEqual([aJpeg('ball')]);
});

it('Acceptance 11: Reference plates', async () => {
    await launch(await testNotebook(), '/reference');
    expect(screen.getByText('175 plates')).toBeOnTheScreen();
    await type('Search plates', '3 6 10');
    await tap('The 3-6-10 and 2-4-7');
    expect(await screen.findByText(/^Plate \d+ of 175$/)).toBeOnTheScreen();
});

it('Acceptance 12: Delete all data', async () => {
    const book = await testNotebook(['A']);
    await book.bowl({ ballIds: ['A'], games: [200] });
    await launch(book);
    await tap('Got it');
    await tap('Settings');
    await tap('Delete all data');
    await tap('Delete everything');
    expect(await screen.findByText('No balls yet. Add your first ball.')).toBeOnTheScreen();
    expect(screen.getByText(DISCLAIMER)).toBeOnTheScreen();
    expect((await book.contents()).sessions).toEqual([]);
    await openTab('Reference');
    expect(await screen.findByText('175 plates')).toBeOnTheScreen();
});
