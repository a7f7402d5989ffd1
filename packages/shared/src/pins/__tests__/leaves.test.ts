import { countTo, describeLeave, FULL_RACK, isSplit, leaveKind, leaveName, pinSpot, pinsOfLeave, RACK } from '../..';

it('names a leave by its pins in numeric order', () => {
    expect(leaveName([10, 3, 6])).toBe('3-6-10');
    expect([[10], [3, 10], [4, 9], [6, 10]].map(describeLeave)).toEqual(['10 pin', '3-10 · Baby split', '4-9 · Split', '6-10']);
});

it('finds 459 splits among the 1,023 leaves', () => {
    const splits = countTo(1023)
        .map((bits) => FULL_RACK.filter((pin) => bits & (1 << (pin - 1))))
        .filter(isSplit);
    expect(splits).toHaveLength(459);
    expect([2, 3, 4, 5, 6, 7, 8, 9].map((size) => splits.filter((pins) => pins.length === size).length)).toEqual([
        24, 71, 116, 120, 82, 36, 9, 1,
    ]);
});

it.each([
    ['split', ['3-10', '2-7', '2-4-10', '6-7-10', '2-3', '5-6', '3-9-10', '4-5-7', '4-5-8']],
    ['multiple', ['2-8', '3-9', '2-4-5', '2-4-5-8', '6-9-10', '3-6-9-10', '1-2-10']],
    ['single', ['1', '10']],
])('classes leaves as %s', (kind, leaves) => {
    expect(leaves.filter((leave) => leaveKind(pinsOfLeave(leave)) !== kind)).toEqual([]);
});

it('stands the pins on their true boards for each hand', () => {
    expect(pinSpot(RACK[9], 'right')).toEqual({ board: expect.closeTo(3.08), feet: expect.closeTo(62.6) });
    expect(pinSpot(RACK[9], 'left').board).toBeCloseTo(36.92);
});
