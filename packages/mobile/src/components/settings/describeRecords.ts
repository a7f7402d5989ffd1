import { plural, sumBy } from '@downlane/shared';
import type { Additions, RecordCounts } from '../../state';

function describeCounts({ balls, sessions, photos }: RecordCounts): string {
    return `${plural(balls, 'ball')}, ${plural(sessions, 'session')}, ${plural(photos, 'photo')}`;
}

export function describeMainRecords({ balls, sessions }: Additions): string {
    return describeCounts({ balls: balls.length, sessions: sessions.length, photos: sumBy(balls, ({ photos }) => photos.length) });
}

export function describeOtherRecords({ events, checkpoints, drills }: Additions): string {
    return `${plural(events.length, 'lineage event')}, ${plural(checkpoints.length, 'checkpoint')} and ${plural(drills.length, 'drill')}`;
}

export function describeLoss(counts: RecordCounts): string {
    return `Everything in your notebook will be deleted: ${describeCounts(counts)}, with all lineage, checkpoints, drills and settings. This cannot be undone.`;
}
