import type { Point } from '@downlane/shared';
import type { ReactElement } from 'react';
import { Text } from 'react-native-svg';
import { FONT, TYPE, useAppTheme } from '../../styles';

interface AxisLabelProps extends Point {
    text: string | number;
    anchor?: 'start' | 'middle' | 'end';
    strong?: boolean;
}

const MIDDLE_TO_BASELINE = 4;

/** Text inside a chart, centered on `y`. */
export function AxisLabel({ x, y, text, anchor = 'middle', strong }: AxisLabelProps): ReactElement {
    const { ink } = useAppTheme();
    return (
        <Text
            x={x}
            y={y + MIDDLE_TO_BASELINE}
            textAnchor={anchor}
            fontFamily={strong ? FONT.semibold : FONT.regular}
            fontSize={TYPE.tag.fontSize}
            fill={strong ? ink.text : ink.muted}
        >
            {text}
        </Text>
    );
}
