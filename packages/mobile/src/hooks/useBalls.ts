import { DELETED_BALL, distinct, type Ball, type Wording } from '@downlane/shared';
import { useMemo } from 'react';
import { arsenalApi, useAppSelector } from '../state';
import { GRAY } from '../styles/palette';
import { useSettings } from './useSettings';

export type BallTag = Pick<Ball, 'id' | 'name' | 'color'>;

export interface Balls {
    all: Ball[];
    active: Ball[];
    find: (id: string) => Ball | null;
    /** Any id has a name and a color: one that no ball has any more reads "Deleted ball". */
    tag: (id: string) => BallTag;
    /** What a picker offers: the active balls, and whichever the record already names. */
    offer: (namedIds: readonly (string | null | undefined)[]) => BallTag[];
}

const selectBalls = arsenalApi.endpoints.balls.select();

function lookUp(all: Ball[] = []): Balls {
    const active = all.filter(({ retired }) => !retired);
    const find: Balls['find'] = (id) => all.find((ball) => ball.id === id) ?? null;
    const tag: Balls['tag'] = (id) => find(id) ?? { id, name: DELETED_BALL, color: GRAY[400] };
    return { all, active, find, tag, offer: (namedIds) => distinct([...active.map(({ id }) => id), ...namedIds]).map(tag) };
}

export function useBalls(): Balls {
    const all = useAppSelector((state) => selectBalls(state).data);
    return useMemo(() => lookUp(all), [all]);
}

export function useWording(): Wording {
    const { tag } = useBalls();
    const { hand, lengthUnit } = useSettings();
    return { hand, lengthUnit, ballName: (id) => tag(id).name };
}
