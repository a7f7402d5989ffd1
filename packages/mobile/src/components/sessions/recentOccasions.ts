import { distinctBy, nameKey, type Session } from '@downlane/shared';

const OFFERED = 6;

/** From sessions given newest first, the latest of each league or venue. */
export function recentOccasions(sessions: Session[]): Session[] {
    return distinctBy(sessions, ({ league, venue, type }) => [league ?? '', venue, type].map(nameKey).join('\n')).slice(0, OFFERED);
}
