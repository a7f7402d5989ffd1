import type { ServiceStatus } from '@downlane/shared';
import type { TagProps } from '../common';

export const SERVICE_TAGS: Record<ServiceStatus, TagProps> = {
    ok: { text: 'OK', status: 'success' },
    'due-soon': { text: 'Due soon', status: 'warning' },
    overdue: { text: 'Overdue', status: 'danger' },
};
