import type { BallTag } from '../../hooks';
import type { Option } from './Select';

export function ballOptions(balls: BallTag[]): Option<string | null>[] {
    return [[null, 'No ball'], ...balls.map(({ id, name }): Option<string> => [id, name])];
}

export function numberOptions(noun: string, numbers: number[]): Option<number>[] {
    return numbers.map((number) => [number, `${noun} ${number}`]);
}
