import { clamp } from '@downlane/shared';
import type { ReactElement } from 'react';
import Svg, { Rect } from 'react-native-svg';
import { useAppTheme } from '../../styles';

interface MeterProps {
    /** From 0 to 1. */
    share: number;
    color?: string;
}

const HEIGHT = 9;

/** A bar. The figure that it shows always stands beside it as text. */
export function Meter({ share, color }: MeterProps): ReactElement {
    const { ink } = useAppTheme();
    return (
        <Svg aria-hidden width="100%" height={HEIGHT}>
            <Rect width="100%" height={HEIGHT} rx={HEIGHT / 2} fill={ink.rule} />
            <Rect width={`${clamp(share, 0, 1) * 100}%`} height={HEIGHT} rx={HEIGHT / 2} fill={color ?? ink.primary} />
        </Svg>
    );
}
