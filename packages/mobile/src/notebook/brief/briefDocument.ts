import { describeSetting, dotted, formatDay, searchWords, SESSION_TYPE_LABELS, type Session, type Wording } from '@downlane/shared';
import type { SessionReport } from '../../db/sessions/bowled';
import { markup } from './markup';
import { ballsSection, changesSection, laneSection, leavesSection, movesSection, notesSection, scoresSection } from './sections';
import { STYLESHEET } from './stylesheet';

const MAX_VENUE_IN_NAME = 40;

/** Of the venue, only letters and digits reach the file name. */
export function briefFileName({ date, venue }: Session): string {
    const words = searchWords(venue.replace(/[^\p{L}\p{M}\p{N}'’]+/gu, ' '));
    const place = [...words.join('-').normalize()].slice(0, MAX_VENUE_IN_NAME).join('');
    return `${['Downlane', date, place].filter(Boolean).join('-')}.pdf`;
}

export function briefDocument(report: SessionReport, wording: Wording): string {
    const { session } = report;
    return markup`<!doctype html>
    <html lang="en">
        <head>
            <meta charset="utf-8" />
            <meta name="viewport" content="width=device-width, initial-scale=1" />
            <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'" />
            <title>${briefFileName(session).replace(/\.pdf$/, '')}</title>
            ${STYLESHEET}
        </head>
        <body>
            <header>
                <p class="brand">Downlane session brief</p>
                <h1>${session.venue}</h1>
                <p>${dotted(formatDay(session.date, 'full'), SESSION_TYPE_LABELS[session.type], describeSetting(session, wording))}</p>
            </header>
            ${scoresSection(report, wording)}
            <div class="pair">${ballsSection(report, wording)}${changesSection(report, wording)}</div>
            <div class="beside-lane">
                ${laneSection(report, wording)}
                <div>
                    <div class="flowing">${movesSection(report, wording)}</div>
                    ${leavesSection(report)}
                    <div class="flowing">${notesSection(report)}</div>
                </div>
            </div>
            <footer>The bowler's own observations. A figure marked ~ takes a typed game as 11 racks.</footer>
        </body>
    </html>`.html;
}
