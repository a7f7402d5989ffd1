import { distinct } from '../basics/collections';
import { formatDayNear } from '../basics/days';
import { nameKey, plural } from '../basics/text';
import { formatAverage, formatSpareRate, formatStrikeRate, type LeaveTally, type Tally } from '../figures/tally';
import { describeEvent, formatFinish, type Surface } from '../lineage/surface';
import type { Session } from '../records/session';
import type { SurfaceEvent } from '../records/surfaceEvent';
import { formatLine, isOpening } from './lines';
import { formatPattern, type Wording } from './wording';

export interface BowledBall {
    ballId: string;
    listed: boolean;
    games: number;
    /** As it came off the lane. Null once the ball is deleted. */
    surface: Surface | null;
}

/** A session with the figures that are read alongside it. */
export interface BowledSession {
    session: Session;
    balls: BowledBall[];
    tally: Tally;
    leaves: LeaveTally[];
}

/** An earlier session to compare with, and the work done since on the balls that both used. */
export interface Baseline extends BowledSession {
    work: SurfaceEvent[];
}

export interface Change {
    label: string;
    /** Null when the row states one thing and not a difference between two. */
    before: string | null;
    after: string;
    note?: string;
}

/** Something that is read off both sessions. Where either did not record it, there is nothing to compare. */
interface Aspect {
    label: string;
    read: (bowled: BowledSession, wording: Wording) => string | undefined;
    sample?: { noun: string; size: (tally: Tally) => number };
}

const WORK_SHOWN = 3;

const ASPECTS: Aspect[] = [
    { label: 'Pattern', read: ({ session }, wording) => formatPattern(session, wording) },
    { label: 'Opening line', read: ({ session }) => session.moves.filter(isOpening).map(formatLine)[0] },
    { label: 'Closing line', read: ({ session }) => session.moves.map(formatLine).at(-1) },
    { label: 'First move', read: ({ session }) => firstMove(session) },
    { label: 'Average', read: ({ tally }) => formatAverage(tally), sample: { noun: 'game', size: ({ games }) => games } },
    {
        label: 'Strikes',
        read: ({ tally }) => formatStrikeRate(tally),
        sample: { noun: 'game', size: ({ strikeGames }) => strikeGames },
    },
    { label: 'Spares', read: ({ tally }) => formatSpareRate(tally), sample: { noun: 'attempt', size: ({ attempts }) => attempts } },
];

function firstMove({ moves }: Session): string | undefined {
    const move = moves.find((candidate) => !isOpening(candidate));
    if (move) return `G${move.game} F${move.frame}`;
    return moves.length > 0 ? 'None' : undefined;
}

function aspectChange({ label, read, sample }: Aspect, earlier: BowledSession, later: BowledSession, wording: Wording): Change[] {
    const [before, after] = [read(earlier, wording), read(later, wording)];
    if (!before || !after || nameKey(before) === nameKey(after)) return [];
    if (!sample) return [{ label, before, after }];

    const [then, now] = [sample.size(earlier.tally), sample.size(later.tally)];
    if (then === 0 || now === 0) return [];
    const note = then === now ? `${plural(now, sample.noun)} each` : `${plural(then, sample.noun)}, then ${now}`;
    return [{ label, before, after, note }];
}

function ballsOnlyIn(label: string, own: BowledSession, other: BowledSession, { ballName }: Wording): Change[] {
    const only = own.balls.filter(({ ballId }) => !other.balls.some((ball) => ball.ballId === ballId));
    if (only.length === 0 || other.balls.length === 0) return [];
    return [{ label, before: null, after: distinct(only.map(({ ballId }) => ballName(ballId))).join(', ') }];
}

function surfaceChange({ ballId, surface }: BowledBall, baseline: Baseline, later: Session, { ballName }: Wording): Change[] {
    const earlier = baseline.balls.find((ball) => ball.ballId === ballId)?.surface;
    if (!surface || !earlier) return [];
    const [before, after] = [formatFinish(earlier), formatFinish(surface)];
    const work = baseline.work.filter((event) => event.ballId === ballId);
    if (before === after && work.length === 0) return [];

    const jobs = work.slice(-WORK_SHOWN).map((event) => `${describeEvent(event)} on ${formatDayNear(event.date, later.date)}`);
    if (work.length > WORK_SHOWN) jobs.unshift(plural(work.length - WORK_SHOWN, 'earlier job'));
    return [{ label: `${ballName(ballId)} surface`, before: before === after ? null : before, after, note: jobs.join('; ') }];
}

/** Only what differs: equipment first, then the lane and the line, then the result. */
export function changesSince(baseline: Baseline, bowled: BowledSession, wording: Wording): Change[] {
    const neitherMoved = [baseline, bowled].every(({ session }) => session.moves.every(isOpening));
    const aspects = ASPECTS.filter(({ label }) => !(neitherMoved && label === 'Closing line'));
    return [
        ...ballsOnlyIn('Balls in', bowled, baseline, wording),
        ...ballsOnlyIn('Balls out', baseline, bowled, wording),
        ...bowled.balls.flatMap((ball) => surfaceChange(ball, baseline, bowled.session, wording)),
        ...aspects.flatMap((aspect) => aspectChange(aspect, baseline, bowled, wording)),
    ];
}
