import { z } from 'zod';
import type { Day } from '../basics/days';
import { checkEventFields, EVENT_RULES, FINISHING_TYPES, type EventType, type SurfaceEvent } from '../records/surfaceEvent';
import { asTyped, typedNumber } from './typing';

const fields = z.object({ ...EVENT_RULES, grit: typedNumber(EVENT_RULES.grit), games: typedNumber(EVENT_RULES.games) });

export type EventFormValues = z.input<typeof fields>;

/** Fields that the chosen type hides keep their text in the form, but are neither checked nor saved. */
function blankHiddenFields(values: EventFormValues): EventFormValues {
    return {
        ...values,
        grit: FINISHING_TYPES.includes(values.type) ? values.grit : '',
        padNote: FINISHING_TYPES.includes(values.type) ? values.padNote : '',
        games: values.type === 'games-played' ? values.games : '',
    };
}

export const eventForm = z.transform(blankHiddenFields).pipe(fields.superRefine(checkEventFields));

export function eventFormValues({ type, date, grit, games, padNote, note }: SurfaceEvent): EventFormValues {
    return { type, date, grit: asTyped(grit), games: asTyped(games), padNote: asTyped(padNote), note: asTyped(note) };
}

export function newEvent(id: string, ballId: string, type: EventType, date: Day): SurfaceEvent {
    return { id, ballId, type, date, grit: null, games: null, padNote: null, note: null, sessionId: null };
}
