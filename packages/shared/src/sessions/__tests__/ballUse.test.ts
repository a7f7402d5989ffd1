import { aLeave, aMove, aSession } from '../../../../../test/support/records';
import { ballToStartWith, describeShift, listedBalls, settleSession, wearOf, withoutGame } from '../..';

const wear = (fields) => Object.fromEntries(wearOf(settleSession(aSession(fields))));
const games = [200, 190, 180];

it('lists a session’s balls for every game unless a game is narrowed', () => {
    expect(wear({ ballIds: ['A', 'B'], games })).toEqual({ A: 3, B: 3 });
    expect(wear({ ballIds: ['A', 'B'], games: [200, { score: 190, ballIds: ['B'] }] })).toEqual({ A: 1, B: 2 });
});

it('lets the moves narrow the balls when the opening line names one', () => {
    const changingAt = (game, frame) =>
        wear({ ballIds: ['A', 'B'], games, moves: [aMove(1, 1, '20/10', 'A'), aMove(game, frame, '22/11', 'B')] });
    expect(changingAt(1, 6)).toEqual({ A: 1, B: 3 });
    expect(changingAt(2, 1)).toEqual({ A: 1, B: 2 });
});

it('keeps the ball through a move that names none', () => {
    expect(wear({ games, moves: [aMove(1, 1, '20/10', 'A'), aMove(2, 1, '22/11')] })).toEqual({ A: 3 });
});

it('always lists a ball for the game in which a move names it', () => {
    const session = aSession({
        ballIds: ['A'],
        games: [200, { score: 190, ballIds: [] }, 180],
        moves: [aMove(2, 4, '20/10', 'B')],
    });
    expect([1, 2, 3].map((game) => listedBalls(session, game))).toEqual([['A'], ['B'], ['A']]);
});

it('counts leaves with no game number as one game, for a ball that has no other', () => {
    const leaves = ['A', 'P', 'P'].map((ballId) => aLeave('10', true, { ballId }));
    expect(wear({ ballIds: ['A'], games, leaves })).toEqual({ A: 3, P: 1 });
});

it('counts a score of 0 as wear, but not a blank or an unfinished game', () => {
    expect(wear({ ballIds: ['A'], games: [0, null, 'X X'] })).toEqual({ A: 1 });
});

it('drops only the empty games at the end', () => {
    const scores = (fields) => settleSession(aSession(fields)).games.map(({ score }) => score);
    expect(scores({ games: [200, null, 180, null] })).toEqual([200, null, 180]);
    expect(scores({ games: [200, null, null], leaves: [aLeave('10', true, { game: 2 })] })).toEqual([200, null]);
});

it('takes a pin-by-pin game’s score and strikes from its pins', () => {
    const [perfect] = aSession({ games: ['X X X X X X X X X XXX'] }).games;
    expect(settleSession(aSession({ games: [{ ...perfect, score: 150, strikes: 2 }] })).games[0]).toMatchObject({
        score: 300,
        strikes: 12,
    });
});

it('renumbers what follows a removed game', () => {
    expect(withoutGame([{ game: null }, { game: 1 }, { game: 2 }, { game: 3 }], 2)).toEqual([
        { game: null },
        { game: 1 },
        { game: 2 },
    ]);
});

it('starts a session with the only ball, or else the last one used that is still active', () => {
    const recent = [aSession({ ballIds: ['Retired'], games }), aSession({ ballIds: ['B'], games })];
    expect(ballToStartWith([], [{ id: 'A' }])).toBe('A');
    expect(ballToStartWith([], [{ id: 'A' }, { id: 'B' }])).toBeNull();
    expect(ballToStartWith(recent, [{ id: 'A' }, { id: 'B' }])).toBe('B');
});

it('calls a move inside left for a right-hander and right for a left-hander', () => {
    expect(describeShift({ feet: 2, target: 1 }, 'right')).toBe('2-and-1 left');
    expect(describeShift({ feet: 2, target: 1 }, 'left')).toBe('2-and-1 right');
    expect(describeShift({ feet: -1, target: 2 }, 'right')).toBe('feet 1 right, target 2 left');
});
