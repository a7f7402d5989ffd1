import { groupBy, isOpening, nameKey, type Session } from '@downlane/shared';

const OFFERED = 6;

/** From sessions given newest first, the latest of each league or venue, with the last opening line recorded there. */
export function recentOccasions(sessions: Session[]): Session[] {
    const occasions = groupBy(sessions, ({ league, venue, type }) => [league ?? '', venue, type].map(nameKey).join('\n'));
    return [...occasions.values()].slice(0, OFFERED).map(([latest, ...earlier]) => {
        const earlierLines = earlier.flatMap(({ moves }) => moves).map((move) => ({ ...move, ballId: null }));
        const opening = [...latest.moves, ...earlierLines].find(isOpening);
        return { ...latest, moves: opening ? [opening] : [] };
    });
}
