import { today } from '@downlane/shared';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { testNotebook } from '../support/notebook';
import { aJpeg } from '../support/records';
import { launch, restart, settle, tap, type } from './app';

let book;
beforeEach(async () => (book = await testNotebook(['A'])));

it('keeps the form when a save fails, and saves it on the next try', async () => {
    await launch(book, '/session/new');
    await type('Venue', 'Maple Lanes');
    book.disk.full = true;
    await tap('Save');
    expect(screen.getByText(/couldn't be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Venue')).toHaveDisplayValue('Maple Lanes');

    book.disk.full = false;
    await tap('Save');
    expect((await book.contents()).sessions).toMatchObject([
        { venue: 'Maple Lanes', date: today(), type: 'league', ballIds: ['A'] },
    ]);
});

it('keeps a sheet open when its save fails, and saves once however often Save is tapped', async () => {
    await launch(book, '/ball/A');
    await tap('Add games');
    await type('Games', '12');
    book.disk.full = true;
    await tap('Save');
    expect(screen.getByText(/couldn't be saved/, { includeHiddenElements: true })).toBeOnTheScreen();

    book.disk.full = false;
    const save = screen.getByRole('button', { name: 'Save' });
    for (let taps = 0; taps < 3; taps++) fireEvent.press(save);
    await settle();
    expect(await screen.findByLabelText('12 total games')).toBeOnTheScreen();
});

it('keeps the form when a photo cannot be stored', async () => {
    await launch(book, '/ball/new');
    await type('Name', 'Test Solid');
    book.picks.files.push(aJpeg('ball'));
    book.disk.full = true;
    await tap('Add photo');
    expect(screen.getByText("Photo couldn't be saved")).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Test Solid');
    expect(book.cache.size).toBe(0);
});

it('keeps an unsaved ball and its photo through a kill, and removes the photo when the edit is discarded', async () => {
    await launch(book, '/ball/new');
    await type('Name', 'Unsaved');
    book.picks.files.push(aJpeg('ball'));
    await tap('Add photo');

    await restart(book);
    await tap('Add ball');
    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Unsaved');
    expect(book.photos.size).toBe(1);
    await tap('Back');
    await tap('Discard');
    expect(book.photos.size).toBe(0);
});

it('shows a placeholder for a photo whose file is gone', async () => {
    await book.addBall('A', { photos: ['gone.jpg'] });
    await launch(book);
    expect(await screen.findByLabelText('Photo missing')).toBeOnTheScreen();
});

it('offers to retry a brief that failed', async () => {
    await book.bowl({ id: 'night' });
    await launch(book, '/session/night');
    book.disk.failWrite(1);
    await tap('Export brief');
    expect(book.shared).toHaveLength(0);
    await tap('Retry');
    expect(book.shared).toHaveLength(1);
});

it('does not show a live entry that could not be saved', async () => {
    await book.bowl({ id: 'night' });
    await launch(book, '/session/night/live');
    await tap('Strike');
    book.disk.full = true;
    await tap('Strike');
    expect(screen.getByText(/couldn't be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Frame 1: strike')).toBeOnTheScreen();
    expect(screen.getByLabelText('Frame 2: not bowled')).toBeOnTheScreen();
});

it('explains a notebook from a newer release', async () => {
    await book.sqlite.exec('PRAGMA user_version = 99');
    await launch(book);
    expect(screen.getByText('This notebook was saved by a newer Downlane.')).toBeOnTheScreen();
});

it('tries again to open a notebook that would not, and finds it whole', async () => {
    jest.spyOn(book.services, 'openDatabase').mockRejectedValueOnce(new Error('unable to open database file'));
    await launch(book);
    await tap('Try again');
    expect(await screen.findByText('Reactive solid')).toBeOnTheScreen();
});

it('brings service statuses up to date when the app wakes on a later day', async () => {
    await book.addCheckpoint('A', today(), { ruleType: 'days', threshold: 7 });
    await launch(book, '/service');
    expect(await screen.findByText('OK')).toBeOnTheScreen();

    jest.setSystemTime(Date.now() + 8 * 24 * 3600_000);
    act(() => jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener('active')));
    expect(screen.getByText('Overdue')).toBeOnTheScreen();
});
