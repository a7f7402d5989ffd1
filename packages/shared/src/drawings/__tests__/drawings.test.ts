import { aMove } from '../../../../../test/support/records';
import { drawLane, drawLine, LANE_SIZE, pinCenter, pinsCrossed, RACK } from '../..';

const center = (pin) => pinCenter(RACK[pin - 1]);
const startX = (line, hand) => parseFloat(drawLine(aMove(1, 1, line), hand, null).sketch.slice(1));

it('mirrors a line for a left-hander, but never the pins', () => {
    expect(startX('20/10', 'right')).toBeCloseTo(LANE_SIZE.width / 2);
    expect(startX('5/5', 'right')).toBeGreaterThan(LANE_SIZE.width * 0.8);
    expect(startX('5/5', 'left')).toBeCloseTo(LANE_SIZE.width - startX('5/5', 'right'));
    expect(drawLane('left', 40).pins).toBe(drawLane('right', 40).pins);
});

it('draws a point only for a board that was recorded', () => {
    const points = (line) => drawLine(aMove(1, 1, line), 'right', 41).points.match(/M/g).length;
    expect([points('20/10'), points('20/10/8')]).toEqual([2, 3]);
});

it('picks up the pins that a drag crosses, and not their neighbors', () => {
    expect(pinsCrossed(center(3), center(10))).toEqual([3, 6, 10]);
    expect(pinsCrossed(center(2), center(8))).toEqual([2, 8]);
});
