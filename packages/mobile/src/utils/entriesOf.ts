/** `Object.entries` for a label table, whose keys are known. */
export function entriesOf<Key extends string, Value>(table: Record<Key, Value>): [Key, Value][] {
    return Object.entries(table) as [Key, Value][];
}
