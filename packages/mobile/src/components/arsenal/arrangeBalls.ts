import { isWithin, type Ball } from '@downlane/shared';
import type { ArsenalSort, ArsenalView, BallCondition } from '../../state';

export interface ArsenalBall {
    ball: Ball;
    condition: BallCondition;
}

const ORDERS: Record<ArsenalSort, (a: ArsenalBall, b: ArsenalBall) => number> = {
    added: () => 0,
    name: (a, b) => a.ball.name.localeCompare(b.ball.name),
    shape: (a, b) => b.ball.shapeScore - a.ball.shapeScore,
    grit: (a, b) => a.condition.grit - b.condition.grit,
    wear: (a, b) => b.condition.gamesSinceResurface - a.condition.gamesSinceResurface,
};

/** The balls that the filters let through, in the chosen order. */
export function arrangeBalls(balls: Ball[], conditions: BallCondition[], view: ArsenalView): ArsenalBall[] {
    return balls
        .filter((ball) => ball.retired === view.retired && isWithin(ball.shapeScore, view.shape))
        .flatMap((ball) => conditions.filter(({ ballId }) => ballId === ball.id).map((condition) => ({ ball, condition })))
        .filter(({ condition }) => isWithin(condition.grit, view.grit))
        .sort(ORDERS[view.sort]);
}
