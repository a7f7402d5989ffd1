import { z } from 'zod';
import { BALL_RULES, MAX_PHOTOS, type BallDetails } from '../records/ball';
import { listOf } from '../records/rules';
import { asTyped, typedNumber } from './typing';

export const ballForm = z.object({
    ...BALL_RULES,
    id: z.string(),
    weightLb: typedNumber(BALL_RULES.weightLb),
    shapeScore: typedNumber(BALL_RULES.shapeScore),
    startingGrit: typedNumber(BALL_RULES.startingGrit),
    photos: listOf('photos', z.string(), MAX_PHOTOS),
}) satisfies z.ZodType<BallDetails>;

export type BallFormValues = z.input<typeof ballForm>;

export function newBall(id: string, color: string): BallDetails {
    const blank = { name: '', brandModel: null, layoutPinToPap: null, layoutNotes: null, drillDate: null, photos: [] };
    return {
        ...blank,
        id,
        color,
        weightLb: 15,
        coverstock: 'reactive-solid',
        core: 'symmetric',
        startingGrit: 2000,
        shapeScore: 5,
    };
}

export function ballFormValues(ball: BallDetails): BallFormValues {
    const { id, name, coverstock, core, drillDate, color, photos } = ball;
    return {
        ...{ id, name, coverstock, core, drillDate, color, photos },
        brandModel: asTyped(ball.brandModel),
        weightLb: asTyped(ball.weightLb),
        layoutPinToPap: asTyped(ball.layoutPinToPap),
        layoutNotes: asTyped(ball.layoutNotes),
        shapeScore: asTyped(ball.shapeScore),
        startingGrit: asTyped(ball.startingGrit),
    };
}
