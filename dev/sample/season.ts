/** Eighteen weeks of two leagues and a tournament, ending in the week before a given day. */
import {
    countTo,
    dayOf,
    DEFAULT_SETTINGS,
    distinct,
    EMPTY_GAME,
    firstLine,
    newBall,
    newDrill,
    newEvent,
    newSession,
    noonOf,
    settleSession,
    type Day,
    type NotebookContents,
    type Session,
} from '@downlane/shared';
import { addDays } from 'date-fns/addDays';
import { previousFriday } from 'date-fns/previousFriday';
import { BALLS, CHECKPOINTS, DRILLS, NIGHTS, NOTES, WEEKS, WORK, type Fixture } from './facts';
import { anyLanePair, bowlGame, followTransition, seededDice, wearEvents, type Dice } from './simulation';

const FRIDAY = 5;

function bowlNight(dice: Dice, date: Day, { occasion, games, line, ballIds, strikeRate }: Fixture): Session {
    const shift = dice.between(-1, 2);
    const opening = firstLine(ballIds[0], {
        ...line,
        feetBoard: line.feetBoard + shift,
        targetBoard: line.targetBoard + Math.round(shift / 2),
    });
    const moves = followTransition(dice, opening, dice.between(games - 1, games), games, dice.chance(0.6) ? ballIds[1] : undefined);
    const crossesHouse = occasion.type === 'tournament';
    return settleSession({
        ...newSession(`night-${date}`, date, distinct(moves.map(({ ballId }) => ballId))),
        ...occasion,
        lanePair: crossesHouse ? null : anyLanePair(dice),
        notes: dice.chance(0.5) ? dice.pick(NOTES) : null,
        moves,
        games: countTo(games).map((game) => ({
            ...EMPTY_GAME,
            lanePair: crossesHouse ? anyLanePair(dice) : null,
            frames: bowlGame(dice, { strikeRate, spareBallId: 'spare' }, game, moves),
        })),
    });
}

export function sampleSeason(today: Day): NotebookContents {
    const dice = seededDice(12);
    const dayIn = (week: number, weekday = 1): Day =>
        dayOf(addDays(previousFriday(noonOf(today)), (week - WEEKS) * 7 + weekday - FRIDAY));
    const [drillDate, createdAt] = [dayIn(-2), noonOf(dayIn(-2)).toISOString()];
    const sessions = NIGHTS.flatMap((fixture) =>
        fixture.weeks.map((week) => bowlNight(dice, dayIn(week, fixture.weekday), fixture))
    );
    const work = WORK.map(({ week, ...job }, index) => ({
        ...newEvent(`work-${index}`, job.ballId, job.type, dayIn(week)),
        ...job,
    }));

    return {
        settings: { ...DEFAULT_SETTINGS, disclaimerSeen: true },
        balls: BALLS.map((ball) => ({
            ...newBall(ball.id, ''),
            ...ball,
            color: null,
            drillDate,
            retired: false,
            createdAt,
            updatedAt: createdAt,
        })),
        sessions,
        events: [...work, ...sessions.flatMap(wearEvents)],
        checkpoints: CHECKPOINTS.map(({ week, ...checkpoint }, index) => ({
            ...checkpoint,
            id: `checkpoint-${index}`,
            lastDoneOn: dayIn(week),
            lastDoneAt: noonOf(dayIn(week)).toISOString(),
            neverDone: false,
            afterEventId: null,
            carriedGames: 0,
        })),
        drills: DRILLS.map(({ doneInWeek, ...drill }, order) => {
            const doneOn = doneInWeek ? dayIn(doneInWeek) : null;
            return {
                ...newDrill(`drill-${order}`),
                ...drill,
                order,
                doneOn,
                doneAt: doneOn && noonOf(doneOn).toISOString(),
                doneAfterSessionId: null,
            };
        }),
    };
}
