import {
    changesSince,
    dotted,
    formatAttempts,
    formatAverage,
    formatDay,
    formatFinish,
    formatMoment,
    formatSpareRate,
    formatStrikeRate,
    formatTargetDistance,
    isOpening,
    isPinByPin,
    listedBalls,
    MOVE_REASON_LABELS,
    NO_FIGURE,
    pinsOfLeave,
    plural,
    sortLeaves,
    withCarriedBalls,
    type Wording,
} from '@downlane/shared';
import type { SessionReport } from '../../db/sessions/bowled';
import { laneSvg, rackSvg, sheetGrid } from './drawings';
import { box, markup, table, type Markup } from './markup';

function free(text: string | null): Markup {
    return markup`<span class="free">${text}</span>`;
}

function quiet(text: string | undefined): Markup {
    return markup`<p class="quiet">${text}</p>`;
}

export function scoresSection({ session, tally }: SessionReport, { ballName }: Wording): Markup {
    if (session.games.length === 0) return box('Scores', quiet('No games recorded.'));
    const rows = session.games.map((game, index) => [
        index + 1,
        markup`<b>${game.score ?? NO_FIGURE}</b>`,
        game.strikes ?? NO_FIGURE,
        game.lanePair ?? session.lanePair,
        free(
            listedBalls(session, index + 1)
                .map(ballName)
                .join(', ')
        ),
        isPinByPin(game) && sheetGrid(game.frames),
    ]);
    const totals = dotted(
        `Series ${tally.pins}`,
        `Average ${formatAverage(tally)} over ${plural(tally.games, 'game')}`,
        tally.strikeGames > 0 && `Strikes ${formatStrikeRate(tally)} over ${plural(tally.strikeGames, 'game')}`
    );
    return box('Scores', [
        tally.games > 0 && markup`<p><b>${totals}</b></p>`,
        table(['Game', 'Score', 'Strikes', 'Lanes', 'Balls', ''], rows),
    ]);
}

export function ballsSection({ balls }: SessionReport, { ballName }: Wording): Markup | null {
    if (balls.length === 0) return null;
    const rows = balls.map(({ ballId, listed, games, surface }) => [
        [free(ballName(ballId)), !listed && quiet('Spares only')],
        ...(surface
            ? [formatFinish(surface), games, surface.gamesSinceResurface, surface.totalGames]
            : Array<string>(4).fill(NO_FIGURE)),
    ]);
    return box('Balls, as bowled that day', table(['Ball', 'Grit', 'Games', 'Since resurface', 'Total games'], rows));
}

export function changesSection(report: SessionReport, wording: Wording): Markup | null {
    if (!report.baseline) return null;
    const rows = changesSince(report.baseline, report, wording).map(({ label, note, before, after }) => [
        [free(label), markup` <span class="quiet">${note}</span>`],
        before,
        markup`<b>${after}</b>`,
    ]);
    const title = `What changed since ${formatDay(report.baseline.session.date)}`;
    return box(title, rows.length > 0 ? table(['', 'Then', 'Now'], rows) : quiet('Nothing that both sessions recorded differs.'));
}

export function movesSection({ session }: SessionReport, { ballName, hand, lengthUnit }: Wording): Markup {
    if (session.moves.length === 0) return box('Moves', quiet('No moves recorded.'));
    const rows = withCarriedBalls(session.moves).map((move) => [
        formatMoment(move).replaceAll(' ', '\u00a0'),
        free(move.ballId && ballName(move.ballId)),
        move.feetBoard,
        [move.targetBoard, move.targetDistance && ` at ${formatTargetDistance(move.targetDistance, lengthUnit)}`],
        move.breakpointBoard ?? NO_FIGURE,
        !isOpening(move) && MOVE_REASON_LABELS[move.reason],
        free(move.result),
    ]);
    const headings = ['When', 'Ball', 'Feet', 'Target', 'Breakpoint', 'Reason', 'Result'];
    return box('Moves', [table(headings, rows), quiet(`Boards count from the ${hand} gutter.`)]);
}

export function laneSection({ session, baseline }: SessionReport, { hand }: Wording): Markup | null {
    if (session.moves.length === 0) return null;
    const earlierOpening = baseline?.session.moves.find(isOpening);
    const legend = [
        'Curves are sketches.',
        session.moves.length > 1 && 'Bold: last line.',
        earlierOpening && 'Dashed: earlier opening.',
    ];
    return box('Lane', [laneSvg(session, earlierOpening, hand), quiet(legend.filter(Boolean).join(' '))]);
}

export function leavesSection({ leaves, tally }: SessionReport): Markup | null {
    if (leaves.length === 0) return null;
    const racks = sortLeaves(leaves, 'left').map(
        (leave) => markup`<div class="leave">${rackSvg(pinsOfLeave(leave.leave))}
            <div><b>${leave.leave}</b>${quiet(`${leave.made} of ${leave.attempts} · ${formatSpareRate(leave)}`)}</div></div>`
    );
    return box(`Spare leaves: ${formatAttempts(tally)}, ${formatSpareRate(tally)}`, racks);
}

export function notesSection({ session }: SessionReport): Markup | null {
    return session.notes === null ? null : box('Notes', free(session.notes));
}
