import { readFileSync } from 'node:fs';
import { sumBy } from '@downlane/shared';
import { CATEGORIES, findPlate, plateAboutLeave, PLATES, searchPlates } from '../handbook';

const images = PLATES.map(({ imageAsset }) => readFileSync(require.resolve(`../../../../assets/plates/${imageAsset}`), 'latin1'));
const titles = (query) => searchPlates(query).map(({ title }) => title);

it('holds 175 plates in ten categories, each with its own id, title, body and image', () => {
    const distinct = ['id', 'title', 'body', 'imageDescription'].map((field) => new Set(PLATES.map((plate) => plate[field])).size);
    expect([PLATES.length, ...distinct, new Set(images).size]).toEqual(Array(6).fill(175));
    expect(CATEGORIES).toHaveLength(10);
});

it('keeps the images under 6 MB in all', () => {
    expect(sumBy(images, ({ length }) => length)).toBeLessThan(6_000_000);
});

it('writes 80 to 160 words for each, and no sentence twice', () => {
    const words = ({ body }) => body.split(/\s+/).length;
    expect(PLATES.filter((plate) => words(plate) < 80 || words(plate) > 160).map(({ id }) => id)).toEqual([]);
    const sentences = PLATES.flatMap(({ body }) => body.split(/(?<=\.)\s+/));
    expect(sentences.filter((sentence, index) => sentences.indexOf(sentence) !== index)).toEqual([]);
});

it('relates every plate to others that exist', () => {
    expect(
        PLATES.filter(({ id, relatedIds }) => relatedIds.length === 0 || relatedIds.includes(id) || !relatedIds.every(findPlate))
    ).toEqual([]);
});

it('has at most one plate for a leave', () => {
    const leaves = PLATES.flatMap((plate) => plate.leaves);
    expect(new Set(leaves).size).toBe(leaves.length);
    expect(plateAboutLeave('2-4-7').title).toBe('The 3-6-10 and 2-4-7');
});

it.each(['3 6 10', '3-6-10', ' THE 3–6–10, '])('finds a title from “%s”', (query) => {
    expect(titles(query)[0]).toBe('The 3-6-10 and 2-4-7');
});

it('finds words as they are typed, titles before bodies', () => {
    const inTitle = titles('uretha').map((title) => /urethane/i.test(title));
    expect(inTitle.join()).toMatch(/^(true,)+(false,?)+$/);
    expect(titles('zzzz')).toEqual([]);
});
