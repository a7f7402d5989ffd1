import { aMove, anEvent, aSession } from '../../../../../test/support/records';
import {
    ballForm,
    ballFormValues,
    checkpointForm,
    eventForm,
    eventFormValues,
    formatLength,
    moveAfter,
    moveForm,
    moveFormValues,
    newBall,
    nextBallColor,
    sessionForm,
    sessionFormValues,
    totalForm,
} from '../..';

/** What a form makes of its values: the record, or the first message. */
function submit(rules, values) {
    const { data, error } = rules.safeParse(values);
    return data ?? error.issues[0].message;
}

const ball = (typed) => submit(ballForm, { ...ballFormValues(newBall('b', '#3457d0')), name: 'Test', ...typed });
const session = (typed, unit: any = 'ft') => submit(sessionForm(unit), { ...sessionFormValues(aSession(), unit), ...typed });
const move = (typed, unit: any = 'ft') => submit(moveForm(unit), { ...moveFormValues(aMove(1, 1, '20/10'), unit), ...typed });
const event = (type, typed = {}) => submit(eventForm, { ...eventFormValues(anEvent('A', '2027-03-01', type)), ...typed });
const total = (score, strikes = '') => submit(totalForm, { score, strikes });

it('needs only a name for a ball', () => {
    expect(ball({})).toMatchObject({
        weightLb: 15,
        coverstock: 'reactive-solid',
        core: 'symmetric',
        startingGrit: 2000,
        shapeScore: 5,
    });
    expect(ball({ name: '  ' })).toBe('name is required');
});

it('gives every new ball a color of its own', () => {
    const colors = Array(60)
        .fill(0)
        .reduce((taken) => [...taken, nextBallColor(taken)], []);
    expect(new Set(colors.map((color) => ball({ color }).color)).size).toBe(60);
});

it('counts a name’s length in characters', () => {
    expect(ball({ name: '🎳'.repeat(40) }).name).toBe('🎳'.repeat(40));
    expect(ball({ name: 'a'.repeat(41) })).toBe('name is longer than 40 characters');
});

it('holds each range at both ends', () => {
    expect([ball({ weightLb: '5' }), ball({ weightLb: '16.5' })]).toEqual(['weight 5 is below 6', 'weight 16.5 is above 16']);
    expect([ball({ startingGrit: '49' }), ball({ startingGrit: '5001' })]).toEqual([
        'grit 49 is below 50',
        'grit 5001 is above 5000',
    ]);
    expect([total('-1'), total('301')]).toEqual(['score -1 is below 0', 'score 301 is above 300']);
    expect([total('0').score, total('300').score]).toEqual([0, 300]);
    expect([move({ feetBoard: '0.5' }), move({ breakpointBoard: '40' })]).toEqual([
        'feet board 0.5 is below 1',
        'breakpoint board 40 is above 39',
    ]);
});

it('takes a decimal comma and outer spaces', () => {
    expect(move({ feetBoard: ' 17,5 ' }).feetBoard).toBe(17.5);
});

it.each(['2oo', '20 0', '1e2', '0x10', '200.5.1', '-'])('never reads “%s” as a number', (typed) => {
    expect(total(typed)).toBe('enter a number');
});

it('does not guess at a thousands separator', () => {
    expect(event('games-played', { games: '1,000' })).toBe('leave out the thousands separator');
});

it('allows half boards for the feet only', () => {
    expect(move({ feetBoard: '17.25' })).toBe('feet take whole or half boards');
    expect(move({ targetBoard: '10.5' })).toBe('target board 10.5 is not a whole number');
});

it('prefills a move from the one before', () => {
    expect(moveAfter(aMove(1, 10, '23/12/8', 'A', { result: 'High' }), 3)).toEqual(
        aMove(2, 1, '23/12/8', 'A', { reason: 'transition' })
    );
});

it.each(['23-24', '23/24', '23 24', ' 24 – 23 ', '23 & 24'])('reads “%s” as lanes 23-24', (lanePair) => {
    expect(session({ lanePair }).lanePair).toBe('23-24');
});

it('rounds a length in meters to whole feet before checking it', () => {
    expect(formatLength(41, 'm')).toBe('12.5 m');
    expect(session({ patternLengthFt: '9.1' }, 'm').patternLengthFt).toBe(30);
    expect(session({ patternLengthFt: '41' }, 'm')).toBe('pattern length must be 9.1 to 15.8 m');
});

it('keeps every length through an edit in meters', () => {
    for (let feet = 30; feet <= 52; feet++) {
        expect(submit(sessionForm('m'), sessionFormValues(aSession({ patternLengthFt: feet }), 'm')).patternLengthFt).toBe(feet);
    }
});

it('stores a target distance as feet, or as the bowler’s own word', () => {
    const stored = ['6', '6 m', '20 ft', 'dots', ''].map((targetDistance) => move({ targetDistance }, 'm').targetDistance);
    expect(stored).toEqual(['20 ft', '20 ft', '20 ft', 'dots', null]);
});

it('allows no more strikes than a tenth of the score', () => {
    expect(total('70', '7').strikes).toBe(7);
    expect(total('69', '7')).toBe('strike count 7 is too high for a score of 69');
});

it('requires a grit for a resurface or sand, but not for a polish', () => {
    expect([event('resurface'), event('sand'), event('polish').grit]).toEqual(['grit is required', 'grit is required', null]);
});

it('ignores what was typed into a field that the event’s type hides', () => {
    expect(event('clean', { grit: 'abc', games: '3' })).toMatchObject({ grit: null, games: null });
});

it('takes a whole threshold from 1, and no more games used than the ball has', () => {
    const values = { label: 'Clean', ruleType: 'games', threshold: '1', gamesUsed: '0', lastDoneOn: '2027-03-01' };
    const checkpoint = (typed) => submit(checkpointForm(50, '2027-03-10'), { ...values, ...typed });
    expect(checkpoint({}).threshold).toBe(1);
    expect([checkpoint({ threshold: '0' }), checkpoint({ threshold: '2.5' }), checkpoint({ gamesUsed: '51' })]).toEqual([
        'threshold 0 is below 1',
        'threshold 2.5 is not a whole number',
        'this ball has only 50 games',
    ]);
});
