import { circles } from '@downlane/shared';
import { useId, type ReactElement } from 'react';
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';
import { GRAY } from '../../styles';

interface BallIconProps {
    color: string;
    size: number;
}

const HOLES =
    circles(
        [
            { x: 55, y: 28 },
            { x: 71, y: 33 },
        ],
        5.5
    ) + circles([{ x: 57, y: 58 }], 7);

export function BallIcon({ color, size }: BallIconProps): ReactElement {
    const shine = useId();
    return (
        <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
            <Defs>
                <RadialGradient id={shine} cx="32%" cy="28%" r="80%" fx="32%" fy="28%">
                    <Stop offset={0} stopColor={GRAY[0]} stopOpacity={0.5} />
                    <Stop offset={0.4} stopColor={color} stopOpacity={0} />
                    <Stop offset={1} stopColor={GRAY[900]} stopOpacity={0.4} />
                </RadialGradient>
            </Defs>
            <Circle cx={50} cy={50} r={50} fill={color} />
            <Circle cx={50} cy={50} r={50} fill={`url(#${shine})`} />
            <Path d={HOLES} fill={GRAY[900]} fillOpacity={0.85} />
        </Svg>
    );
}
