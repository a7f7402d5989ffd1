import type { Day } from '../basics/days';
import type { LengthUnit } from '../basics/lengths';
import type { Hand } from '../lane/markings';

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;
export type ThemeChoice = (typeof THEME_CHOICES)[number];

export interface Settings {
    disclaimerSeen: boolean;
    lengthUnit: LengthUnit;
    hand: Hand;
    theme: ThemeChoice;
    lastExportOn: Day | null;
}

export const DEFAULT_SETTINGS: Settings = {
    disclaimerSeen: false,
    lengthUnit: 'ft',
    hand: 'right',
    theme: 'system',
    lastExportOn: null,
};
