import { z } from 'zod';
import type { Day } from '../basics/days';
import { plural } from '../basics/text';
import { CHECKPOINT_RULES, type ServiceCheckpoint } from '../records/checkpoint';
import { calendarDay, wholeIn } from '../records/rules';
import { typedNumber, type Typed } from './typing';

export type CheckpointRule = Pick<ServiceCheckpoint, 'label' | 'ruleType' | 'threshold'>;

/** A games rule starts from `gamesUsed`, and a days rule from `lastDoneOn`. */
export interface CheckpointEntry extends CheckpointRule {
    gamesUsed: number;
    lastDoneOn: Day;
}

export type CheckpointFormValues = Typed<CheckpointEntry, 'threshold' | 'gamesUsed'>;

export const CHECKPOINT_PRESETS: readonly [CheckpointRule, ...CheckpointRule[]] = [
    { label: 'Resurface', ruleType: 'games', threshold: 60 },
    { label: 'Clean', ruleType: 'games', threshold: 9 },
    { label: 'Oil extraction', ruleType: 'games', threshold: 60 },
    { label: 'Inserts', ruleType: 'games', threshold: 60 },
];

export function checkpointForm(totalGames: number, today: Day): z.ZodType<CheckpointEntry, unknown> {
    const gamesUsed = wholeIn('games used', { min: 0, max: Infinity }).max(
        totalGames,
        `this ball has only ${plural(totalGames, 'game')}`
    );
    const lastDoneOn = calendarDay('date last done').refine((day) => day <= today, 'that day has not come yet');
    return z.preprocess(
        (values: CheckpointFormValues) => ({
            ...values,
            ...(values.ruleType === 'games' ? { lastDoneOn: today } : { gamesUsed: '0' }),
        }),
        z.object({
            ...CHECKPOINT_RULES,
            threshold: typedNumber(CHECKPOINT_RULES.threshold),
            gamesUsed: typedNumber(gamesUsed),
            lastDoneOn,
        })
    );
}
