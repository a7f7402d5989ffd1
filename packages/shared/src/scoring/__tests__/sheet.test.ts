import { bestPossibleScore, findFrameFault, frameInPlay, framesFromMarks, scoreSheet } from '../..';

const nine = (marks) => Array(9).fill(marks).join(' ');
const sheetOf = (marks) => scoreSheet(framesFromMarks(marks));
const symbols = ({ marks }) => marks.map(({ symbol }) => symbol).join(' ');

it.each([
    [`${nine('X')} XXX`, 300],
    [`${nine('--')} --`, 0],
    [`${nine('5/')} 5/5`, 150],
    ['X 9/ X 9/ X 9/ X 9/ X 9/X', 200],
    ['X 7/ 9- X -8 8/ F6 X X X81', 167],
])('scores %s as %i', (marks, score) => {
    expect(sheetOf(marks).score).toBe(score);
});

it('counts a spare after a tenth-frame strike as made, on an eleventh rack', () => {
    const sheet = sheetOf(`${nine('9-')} X9/`);
    expect(sheet).toMatchObject({ score: 101, strikes: 1, racks: 11 });
    expect(sheet.attempts.at(-1)).toMatchObject({ pins: [10], converted: true });
});

it('offers the tenth frame exactly the balls it has earned', () => {
    const over = (tenth) => frameInPlay(framesFromMarks(`${nine('9-')} ${tenth}`)) === null;
    expect(['X', '7', 'X7', 'XX', '7/'].filter(over)).toEqual([]);
    expect(['72', 'X7-', '7/7', 'XXX'].filter(over)).toHaveLength(4);
    expect(sheetOf(`${nine('9-')} X7-`).score).toBe(98);
});

it('reads a tenth of 7, 3, 7 as 7 / 7', () => {
    const sheet = sheetOf(`${nine('9-')} 737`);
    expect([sheet.score, symbols(sheet.frames[9])]).toEqual([98, '7 / 7']);
});

it.each(['-', 'F'])('marks all ten after %s as a spare, not a strike', (zero) => {
    const sheet = sheetOf(`${zero}X 5-`);
    expect([symbols(sheet.frames[0]), sheet.frames[0].total, sheet.strikes]).toEqual([`${zero} /`, 15, 0]);
});

it('makes no spare leave of the pins left by the last ball', () => {
    expect(sheetOf(`${nine('X')} XX9`)).toMatchObject({ score: 299, strikes: 11, racks: 12, attempts: [] });
});

it('shows a running total only once its bonus balls are known', () => {
    const { frames, score } = sheetOf('9- X X');
    expect([frames.slice(0, 3).map(({ total }) => total), score]).toEqual([[9, null, null], null]);
});

it('gives the best score still possible', () => {
    expect([[], framesFromMarks('9'), framesFromMarks('X 9/ X X 81 8')].map(bestPossibleScore)).toEqual([300, 290, 236]);
});

it('circles a split on the first ball only', () => {
    const shot = { standing: [7, 10], foul: false, ballId: null };
    expect(scoreSheet([[shot, shot]]).frames[0].marks.map(({ split }) => split)).toEqual([true, false]);
});

it('says why frames cannot have been bowled', () => {
    const shot = (standing, foul = false) => ({ standing, foul, ballId: null });
    expect(findFrameFault(framesFromMarks('X 7/ 9'))).toBeNull();
    expect(findFrameFault([[shot([]), shot([])]])).toBe('has too many balls in frame 1');
    expect(findFrameFault([[shot([10])], [shot([])]])).toBe('lacks a ball in frame 1');
    expect(findFrameFault([[shot([10]), shot([7])]])).toBe('has a fallen pin standing again in frame 1');
    expect(findFrameFault([[shot([10], true)]])).toBe('counts pins on a foul in frame 1');
});
