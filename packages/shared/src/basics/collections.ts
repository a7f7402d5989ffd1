/** Each value once, in order of first appearance, without nulls. */
export function distinct<T>(values: readonly (T | null | undefined)[]): T[] {
    return [...new Set(values)].filter((value) => value !== null && value !== undefined);
}

/** The first item for each key. */
export function distinctBy<T>(items: readonly T[], keyOf: (item: T) => unknown): T[] {
    return [...groupBy(items, keyOf).values()].map(([first]) => first);
}

export function groupBy<T, Key>(items: readonly T[], keyOf: (item: T) => Key): Map<Key, [T, ...T[]]> {
    const groups = new Map<Key, [T, ...T[]]>();
    for (const item of items) {
        const key = keyOf(item);
        const group = groups.get(key);
        if (group) group.push(item);
        else groups.set(key, [item]);
    }
    return groups;
}

export function sumBy<T>(items: readonly T[], valueOf: (item: T) => number | null): number {
    return items.reduce((sum, item) => sum + (valueOf(item) ?? 0), 0);
}

export function chunk<T>(items: readonly T[], size: number): T[][] {
    return Array.from({ length: Math.ceil(items.length / size) }, (_, index) => items.slice(index * size, (index + 1) * size));
}

export function toggle<T>(items: readonly T[], item: T): T[] {
    return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

/** 1, 2, ... count. */
export function countTo(count: number): number[] {
    return Array.from({ length: count }, (_, index) => index + 1);
}

export function clamp(value: number, min: number, max: number): number {
    return Math.min(max, Math.max(min, value));
}
