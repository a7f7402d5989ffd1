import { countTo } from '@downlane/shared';
import { mapScales, placeSpots } from '../mapGeometry';

const SIZE = { width: 296, height: 440 };

it('spaces grit by ratio, down to 50 when a ball needs it', () => {
    const { y, gritTicks } = mapScales(SIZE, [50]);
    expect(y(50) - y(500)).toBeCloseTo(y(500) - y(5000));
    expect([gritTicks[0], mapScales(SIZE, [2000]).gritTicks[0]]).toEqual([50, 360]);
});

it('keeps every ball of a piled-up arsenal on a dot of its own or in a pile, with no two labels touching', () => {
    const balls = countTo(35).map((number) => ({
        name: `Ball ${number}`,
        shape: (number * 7) % 11,
        grit: number <= 22 ? 4000 : 500 * (number % 6 || 1),
    }));
    const { x, y } = mapScales(SIZE, []);
    const spots = placeSpots(
        balls,
        ({ shape, grit }) => ({ x: x(shape), y: y(grit) }),
        ({ name }) => name,
        SIZE
    );

    expect(new Set(spots.flatMap(({ items }) => items))).toEqual(new Set(balls));
    const labels = spots.flatMap(({ label }) => label ?? []);
    const touch = (a, b) => a !== b && Math.abs(a.y - b.y) < 14 && Math.abs(a.x - b.x) < (a.text.length + b.text.length) * 3.2;
    expect(labels.length).toBeGreaterThan(10);
    expect(labels.filter((a) => labels.some((b) => touch(a, b)))).toEqual([]);
});
