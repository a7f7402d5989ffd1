import { useState, type ReactElement, type ReactNode } from 'react';
import { TextAction } from './TextAction';

interface ShortListProps<Item> {
    items: readonly Item[];
    first: number;
    children: (item: Item) => ReactNode;
}

const STEP = 20;

/** The first few of a list, and more on request. */
export function ShortList<Item>({ items, first, children }: ShortListProps<Item>): ReactElement {
    const [shown, setShown] = useState(first);
    const more = Math.min(STEP, items.length - shown);
    return (
        <>
            {items.slice(0, shown).map((item) => children(item))}
            {more > 0 && <TextAction icon="chevron-down" text={`Show ${more} more`} onPress={() => setShown(shown + STEP)} />}
        </>
    );
}
