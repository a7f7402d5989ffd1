import { formatLanePair, formatLength, type Comparison, type Grouping, type GroupTally } from '@downlane/shared';
import { useBalls, useSettings } from '../../hooks';
import type { KnownNames } from '../../state';

export interface NamedGroup extends GroupTally {
    name: string;
    color?: string;
}

export const GROUPING_LABELS: Record<Grouping, string> = {
    ball: 'Ball',
    pattern: 'Pattern',
    length: 'Pattern length',
    venue: 'Venue',
    league: 'League',
    lanePair: 'Lane pair',
    game: 'Game',
};

/** Lengths and games come in their own order, and anything else with the most bowled first. */
export function useNamedGroups({ by, groups }: Comparison, names: KnownNames | undefined): NamedGroup[] {
    const { tag } = useBalls();
    const { lengthUnit } = useSettings();

    const nameOf = (value: string | number): Pick<NamedGroup, 'name' | 'color'> => {
        if (by === 'ball') return { name: tag(String(value)).name, color: tag(String(value)).color };
        if (by === 'length') return { name: formatLength(Number(value), lengthUnit) };
        if (by === 'game') return { name: `Game ${value}` };
        if (by === 'lanePair') return { name: formatLanePair(String(value)) };
        return { name: names?.[by].find(({ key }) => key === value)?.name ?? String(value) };
    };

    const rank = ({ value }: GroupTally): number => (typeof value === 'string' ? 0 : (value ?? Number.MAX_SAFE_INTEGER));
    return groups
        .map((group) => ({
            ...group,
            ...(group.value === null ? { name: `No ${GROUPING_LABELS[by].toLowerCase()}` } : nameOf(group.value)),
        }))
        .sort((a, b) => rank(a) - rank(b));
}
