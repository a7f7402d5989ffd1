/** The sample bowler's arsenal and calendar. Every name is made up. */
import {
    countTo,
    type BallDetails,
    type CheckpointRule,
    type DrillDetails,
    type Line,
    type Occasion,
    type SurfaceEvent,
} from '@downlane/shared';

type With<Record, Needed extends keyof Record> = Partial<Record> & Pick<Record, Needed>;

export interface Fixture {
    occasion: Occasion;
    weeks: number[];
    /** 0 is Sunday. */
    weekday: number;
    games: number;
    line: Line;
    /** The opening ball, and the one changed to. */
    ballIds: [string, string];
    strikeRate: number;
}

export const WEEKS = 18;

export const BALLS: With<BallDetails, 'id'>[] = [
    {
        id: 'night',
        name: 'Night Solid',
        core: 'asymmetric',
        shapeScore: 8,
        layoutPinToPap: '4 1/2',
        layoutNotes: '50 × 4 1/2 × 35, pin up',
    },
    { id: 'ember', name: 'Ember Pearl', coverstock: 'reactive-pearl', shapeScore: 4, startingGrit: 4000, layoutPinToPap: '5' },
    { id: 'jade', name: 'Jade Hybrid', coverstock: 'reactive-hybrid', shapeScore: 6.5, startingGrit: 3000, layoutPinToPap: '4' },
    { id: 'plum', name: 'Plum Urethane', coverstock: 'urethane', shapeScore: 3, startingGrit: 500 },
    { id: 'spare', name: 'Spare Ball', coverstock: 'plastic', shapeScore: 1, startingGrit: 5000 },
    { id: 'copper', name: 'Copper Solid', shapeScore: 6, startingGrit: 2000, layoutPinToPap: '3 3/4' },
];

export const NIGHTS: Fixture[] = [
    {
        occasion: { venue: 'Maple Lanes', league: 'Tuesday Classic', type: 'league', patternLabel: 'House', patternLengthFt: 41 },
        weeks: countTo(WEEKS),
        weekday: 2,
        games: 3,
        line: { feetBoard: 21, targetBoard: 11, targetDistance: 'arrows', breakpointBoard: 7 },
        ballIds: ['night', 'ember'],
        strikeRate: 0.52,
    },
    {
        occasion: {
            venue: 'Riverside Bowl',
            league: 'Thursday Sport',
            type: 'league',
            patternLabel: 'Sport medium',
            patternLengthFt: 39,
        },
        weeks: countTo(WEEKS).filter((week) => week % 6 !== 1),
        weekday: 4,
        games: 3,
        line: { feetBoard: 18, targetBoard: 9, targetDistance: 'arrows', breakpointBoard: 7 },
        ballIds: ['jade', 'copper'],
        strikeRate: 0.42,
    },
    {
        occasion: {
            venue: 'Summit Center',
            league: 'City Open',
            type: 'tournament',
            patternLabel: 'Sport short',
            patternLengthFt: 35,
        },
        weeks: [11],
        weekday: 6,
        games: 6,
        line: { feetBoard: 13, targetBoard: 6, targetDistance: 'arrows', breakpointBoard: 4 },
        ballIds: ['plum', 'jade'],
        strikeRate: 0.4,
    },
];

export const NOTES = [
    'Left lane hooked earlier.',
    'Back ends were sharp from the first shot.',
    'Followed two urethane players; tight downlane by game 2.',
    'Sticky approach on the right lane.',
];

export const WORK: (With<SurfaceEvent, 'ballId' | 'type'> & { week: number })[] = [
    { week: 0, ballId: 'ember', type: 'games-played', games: 48, note: 'Summer league' },
    { week: 5, ballId: 'night', type: 'clean' },
    { week: 9, ballId: 'night', type: 'resurface', grit: 2000, padNote: '500 / 1000 / 2000' },
    { week: 10, ballId: 'jade', type: 'sand', grit: 3000, padNote: '3000 by hand' },
    { week: 11, ballId: 'plum', type: 'sand', grit: 500 },
    { week: 16, ballId: 'night', type: 'clean' },
    { week: 18, ballId: 'night', type: 'sand', grit: 1000, padNote: '500 / 1000 by hand' },
];

export const CHECKPOINTS: (CheckpointRule & { ballId: string; week: number })[] = [
    { week: -1, ballId: 'ember', label: 'Resurface', ruleType: 'games', threshold: 60 },
    { week: 9, ballId: 'night', label: 'Oil extraction', ruleType: 'games', threshold: 60 },
    { week: 0, ballId: 'jade', label: 'Inserts', ruleType: 'days', threshold: 150 },
];

export const DRILLS: (With<DrillDetails, 'title'> & { doneInWeek?: number })[] = [
    { title: '10 pin, cross lane', leavePins: [10], ballId: 'spare', status: 'in-progress' },
    { title: '3-6-10', leavePins: [3, 6, 10], ballId: 'spare' },
    { title: 'Fourth arrow', focus: 'Hold 20 at the arrows', ballId: 'ember' },
    { title: '2-8 sleeper', leavePins: [2, 8], status: 'done', doneInWeek: 12 },
];
