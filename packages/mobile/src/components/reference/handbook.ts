import { distinct, searchWords, type ReferencePlate } from '@downlane/shared';
import { PLATE_IMAGES } from '../../../assets/plates/images';
import plates from '../../../assets/plates/plates.json';

export const PLATES: readonly ReferencePlate[] = plates;
export const CATEGORIES = distinct(PLATES.map(({ category }) => category));

interface Entry {
    plate: ReferencePlate;
    title: string;
    text: string;
}

let index: Entry[] | undefined;

function spaced(text: string): string {
    return ` ${searchWords(text).join(' ')} `;
}

export function plateImage({ imageAsset }: ReferencePlate): number | undefined {
    return PLATE_IMAGES[imageAsset]?.();
}

export function findPlate(id: string): ReferencePlate | undefined {
    return PLATES.find((plate) => plate.id === id);
}

export function plateAboutLeave(leave: string): ReferencePlate | undefined {
    return PLATES.find(({ leaves }) => leaves.includes(leave));
}

/** Words match from their start, and finished numbers whole. Titles come before bodies, and phrases before scattered words. */
export function searchPlates(query: string): readonly ReferencePlate[] {
    const words = searchWords(query);
    if (words.length === 0) return PLATES;
    const entries = (index ??= PLATES.map((plate) => ({
        plate,
        title: spaced(plate.title),
        text: spaced(`${plate.title} ${plate.body}`),
    })));

    const phrase = ` ${words.join(' ')}`;
    const parts = words.map((word, position) => (/^\d+$/.test(word) && position < words.length - 1 ? ` ${word} ` : ` ${word}`));
    const matching = (field: 'title' | 'text', needles: string[]): Entry[] =>
        entries.filter((entry) => needles.every((needle) => entry[field].includes(needle)));
    const ranked = [matching('title', [phrase]), matching('title', parts), matching('text', [phrase]), matching('text', parts)];
    return distinct(ranked.flat().map(({ plate }) => plate));
}
