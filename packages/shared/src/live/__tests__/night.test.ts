import { aMove, aSession } from '../../../../../test/support/records';
import * as live from '../..';

const lastWeek = aSession({
    league: 'Classic',
    patternLabel: 'House',
    lanePair: '3-4',
    games: [200],
    moves: [aMove(1, 1, '20/10', 'A'), aMove(1, 5, '23/12')],
});
const start = live.repeatNight('tonight', '2027-03-17', lastWeek, [{ id: 'A' }, { id: 'B' }]);

const play = (night, ...steps) => steps.flat(Infinity).reduce((now, step) => step(now), night);
const strikes = (count) => Array(count).fill(live.enterFirstBall);
const leave = (pins) => (night) => live.leavePins(night, pins);
const second =
    (standing, ballId = 'A') =>
    (night) =>
        live.enterSpareBall(night, { standing, foul: false, ballId });
const ball = (id) => (night) => live.changeBall(night, id);
const shift = (feet, target) => (night) => live.shiftLine(night, { feet, target });
const game = (number) => (night) => live.turnToGame(night, number);
const total = (score) => (night) => live.enterTotal(night, { score, strikes: null });

const marks = (night) =>
    live
        .scoreSheet(live.currentGame(night).frames)
        .frames.map((frame) => frame.marks.map(({ symbol }) => symbol).join(''))
        .join(' ')
        .trim();
const moves = ({ session }) => session.moves.map((move) => [move.game, move.frame, live.formatLine(move), move.ballId].join(' '));
const wear = ({ session }) => Object.fromEntries(live.wearOf(session));

it('opens as the last night of the league did, on lanes of its own', () => {
    expect(start.session).toMatchObject({ venue: 'Maple Lanes', league: 'Classic', patternLabel: 'House', lanePair: null });
    expect([moves(start), start.cursor.ballId]).toEqual([['1 1 20 / 10 A'], 'A']);
});

it('records strikes, spares, some pins falling, gutter balls and fouls', () => {
    const zero = (foul) => (night) => live.enterZero(night, foul);
    const night = play(
        start,
        strikes(1),
        leave([10]),
        second([]),
        leave([3, 6, 10]),
        second([10]),
        zero(false),
        second([]),
        zero(true),
        second([7])
    );
    expect(marks(night)).toBe('X 9/ 72 -/ F9');
    expect([night.session.games[0].score, wear(night)]).toEqual([null, {}]);
});

it('takes no more balls once the game is over', () => {
    const over = play(start, strikes(11), leave([10]), strikes(1));
    expect(over.session.games[0].score).toBe(299);
    expect(play(over, strikes(1), leave([7]), second([]))).toBe(over);
});

it('lists only the balls that were thrown', () => {
    const night = play(start, ball('B'), strikes(3), ball('A'), ball('B'), strikes(8), strikes(1));
    expect([moves(night), night.session.ballIds, wear(night)]).toEqual([['1 1 20 / 10 B'], ['B'], { B: 1 }]);
});

it('dates a move by the next first ball', () => {
    const night = play(start, strikes(2), shift(2, 1), ball('B'), strikes(10), shift(1, 1));
    expect(moves(night)).toEqual(['1 1 20 / 10 A', '1 3 22 / 11 B', '2 1 23 / 12 B']);
});

it('credits a first ball to the ball that threw it, when the ball is changed before the spare', () => {
    const night = play(start, leave([10]), ball('B'), second([], 'P'));
    expect(night.session.games[0].frames[0].map(({ ballId }) => ballId)).toEqual(['A', 'P']);
    expect(moves(night)).toEqual(['1 1 20 / 10 A', '1 2 20 / 10 B']);
});

it('corrects one frame, which keeps its ball, and leaves the rest', () => {
    const night = play(start, strikes(2), ball('B'), strikes(2), (now) => live.correctFrame(now, 2), leave([7, 10]), second([7]));
    expect([marks(night), live.currentTurn(night).frame]).toEqual(['X 81 X X', 5]);
    expect(night.session.games[0].frames.map(([first]) => first.ballId)).toEqual(['A', 'A', 'B', 'B']);
});

it('offers tonight’s moves first, then last time’s', () => {
    const night = play(start, strikes(1), shift(1, 1));
    expect(live.recentShifts(night, lastWeek.moves).slice(0, 3)).toEqual([
        { feet: 1, target: 1 },
        { feet: 3, target: 2 },
        { feet: 2, target: 1 },
    ]);
});

it('offers the ball last thrown at a leave', () => {
    const habits = [{ leave: '10', ballId: 'P' }];
    const offered = (...steps) => live.spareBallFor(play(start, steps), habits);
    expect([offered(leave([10])), offered(leave([7])), offered(leave([10]), second([], 'B'), leave([10]))]).toEqual([
        'P',
        'A',
        'B',
    ]);
});

it('keeps the leaves and balls of frames that a typed total replaces', () => {
    const night = play(start, leave([10]), second([], 'P'), total(180));
    expect(night.session.games[0]).toMatchObject({ score: 180, frames: [] });
    expect([night.session.leaves.length, wear(night)]).toEqual([1, { A: 1, P: 1 }]);
});

it('offers the present strike ball for a leave that was last shot with the one before', () => {
    expect(live.spareBallFor(play(start, leave([4]), second([]), ball('B'), leave([4])), [{ leave: '4', ballId: 'P' }])).toBe('B');
});

it('never changes the balls of the games already bowled', () => {
    const continued = (fields) =>
        wear(play(live.resumeNight(aSession({ games: [200, 190], ...fields }), null), ball('B'), strikes(12)));
    expect(continued({ ballIds: ['A'] })).toEqual({ A: 2, B: 1 });
    expect(continued({ ballIds: [] })).toEqual({ B: 1 });
    expect(continued({ ballIds: ['A', 'B'], moves: [aMove(1, 1, '20/10', 'A')] })).toEqual({ A: 2, B: 3 });
});

it('dates a move by the game in play while an earlier one is on screen', () => {
    expect(moves(play(start, strikes(12), game(2), strikes(4), game(1), shift(2, 1))).at(-1)).toBe('2 5 22 / 11 A');
});

it('takes moves at the frames the bowler names in a game whose total is typed', () => {
    const night = play(start, (now) => live.enterMove(now, aMove(1, 6, '22/11', 'A')), ball('B'), total(200));
    expect([moves(night), wear(night)]).toEqual([['1 1 20 / 10 A', '1 6 22 / 11 B'], { A: 1, B: 1 }]);
});

it('gives nothing to a ball picked up for a fill ball that never came', () => {
    const { session } = play(start, strikes(9), leave([7, 10]), ball('B'), second([7]));
    const finished = { session: live.settleSession(live.withoutUnthrownMove(session)) };
    expect([wear(finished), moves(finished).length, finished.session.games.length]).toEqual([{ A: 1 }, 1, 1]);
});

it('takes back racks and moves from the record alone, as far as the start, but only those on screen', () => {
    const night = play(start, strikes(9), shift(2, 1), strikes(1), leave([10]), second([]), game(2));
    const back = (count) => play(night, Array(count).fill(live.takeBack));
    expect([back(1).cursor.game, back(1).session]).toEqual([1, night.session]);
    expect([marks(back(2)), back(2).session.games[0].score]).toEqual(['X X X X X X X X X X', null]);
    expect([moves(back(3)).length, moves(back(4)).length]).toEqual([2, 1]);
    expect([marks(back(13)), back(14)]).toEqual(['', null]);
    expect(play(night, strikes(1), game(1), live.takeBack)).toBeNull();
});
