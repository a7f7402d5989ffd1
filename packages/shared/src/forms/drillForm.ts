import { z } from 'zod';
import { DRILL_RULES, type DrillDetails } from '../records/drill';

export const drillForm = z.object({ ...DRILL_RULES, id: z.string() }) satisfies z.ZodType<DrillDetails>;

export function newDrill(id: string): DrillDetails {
    return { id, title: '', focus: null, leavePins: [], ballId: null, status: 'queued' };
}
