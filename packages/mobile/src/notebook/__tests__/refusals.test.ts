import { BackupRefusal } from '@downlane/shared';
import example from '../../../../../test/fixtures/minimal-backup.json';
import { testNotebook } from '../../../../../test/support/notebook';
import { aJpeg } from '../../../../../test/support/records';

const EXAMPLE = JSON.stringify(example);
const having = (lists) => JSON.stringify({ ...example, ...lists });
const withFirst = (list, fields) => having({ [list]: example[list].with(0, { ...example[list][0], ...fields }) });
const photo = { id: 'p.jpg', base64: aJpeg('image').toString('base64'), md5: '0'.repeat(32) };

it.each(
    [
        ['', 'The file is empty.'],
        [EXAMPLE.slice(0, -40), 'The file is cut off'],
        [`${EXAMPLE} and more`, 'not valid JSON'],
        ['Date,Score\n2027-01-05,210', 'not valid JSON'],
        [Buffer.from(EXAMPLE, 'latin1'), 'not valid JSON in UTF-8'],
        ['[{"score": 210}]', 'not a Downlane export'],
        ['{"games": [], "photos": ["a.png"]}', 'not a Downlane export'],
        ['{"schemaVersion": 1}', 'its “balls” list is missing'],
        [having({ schemaVersion: 2 }), 'schema version 2, and this Downlane reads version 1'],
        [having({ settings: { lengthUnit: 'yd' } }), 'Settings: length unit must be one of ft, m'],
        [withFirst('sessions', { scores: [301, 198, 234] }), 'Session of 5 Jan 2027: score 301 is above 300'],
        [withFirst('sessions', { date: '2027-02-30' }), 'Session “s1”: date must be a real day'],
        [withFirst('sessions', { games: [{ frames: [[{ standing: [] }]] }] }), 'the score of game 1 does not match its pins'],
        [withFirst('balls', { weightLb: '15' }), 'Ball “Night Solid”: weight must be a number'],
        [withFirst('balls', { name: 'A\0B' }), 'name holds a character that cannot be stored'],
        [withFirst('balls', { id: 'b2' }), 'Ball “Spare Ball”: its id “b2” is used twice'],
        [withFirst('balls', { photoUris: ['../../downlane.db'] }), 'its photo “../../downlane.db” is not in the file'],
        [withFirst('moves', { sessionId: 's9' }), 'Move “m1”: its session “s9” is not in the file'],
        [withFirst('surfaceEvents', { ballId: 'b9' }), 'Surface event of 29 Dec 2026: its ball “b9” is not in the file'],
        [withFirst('spareLeaves', { pins: [3, 3] }), 'a pin is listed twice'],
        [having({ photos: [photo] }), 'Photo “p.jpg”: the image is damaged'],
        [having({ photos: [{ ...photo, base64: '/9j/?!?!' }] }), 'Photo “p.jpg”: the image is damaged'],
        [having({ balls: Array(2001).fill({}) }), 'more than 2000 balls'],
        [`{"a":${'['.repeat(100_000)}`, 'nested too deeply'],
        [`{"a":"${'a'.repeat(17 * 1024 ** 2)}`, 'larger than 16 MB'],
    ].map(([file, cause]) => [cause, file])
)('refuses a whole file, saying: %s', async (cause, file) => {
    const book = await testNotebook(['Mine']);
    const before = await book.contents();
    const refusal = await book.importText(file, 'replace').catch((error) => error);
    expect(refusal).toBeInstanceOf(BackupRefusal);
    expect(refusal.message).toContain(cause);
    expect([await book.contents(), book.cache.size]).toEqual([before, 0]);
});

it('refuses a file past the size limit without reading it', async () => {
    const book = await testNotebook();
    jest.spyOn(book.services.files, 'sizeOf').mockResolvedValue(3 * 1024 ** 3);
    const read = jest.spyOn(book.services.files, 'readInPieces');
    await expect(book.importText(EXAMPLE)).rejects.toThrow('larger than 2 GB');
    expect(read).not.toHaveBeenCalled();
});
