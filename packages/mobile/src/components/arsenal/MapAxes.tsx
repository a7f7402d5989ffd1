import type { Size } from '@downlane/shared';
import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { useAppTheme } from '../../styles';
import { AxisLabel } from '../drawings';
import { MAP_MARGIN, type MapScales } from './mapGeometry';

interface MapAxesProps {
    size: Size;
    scales: MapScales;
}

const SHAPE_TICKS = [0, 2, 4, 6, 8, 10];

export function MapAxes({ size, scales: { x, y, gritTicks } }: MapAxesProps): ReactElement {
    const { ink } = useAppTheme();
    const { left, top } = MAP_MARGIN;
    const [right, bottom] = [size.width - MAP_MARGIN.right, size.height - MAP_MARGIN.bottom];
    const grid = [
        ...gritTicks.map((grit) => `M${left} ${y(grit)}H${right}`),
        ...SHAPE_TICKS.map((shape) => `M${x(shape)} ${top}V${bottom}`),
    ];
    return (
        <>
            <Path d={grid.join('')} stroke={ink.rule} />
            <AxisLabel x={left - 18} y={top - 22} anchor="end" text="Grit" />
            {gritTicks.map((grit) => (
                <AxisLabel key={grit} x={left - 18} y={y(grit)} anchor="end" text={grit} />
            ))}
            {SHAPE_TICKS.map((shape) => (
                <AxisLabel key={shape} x={x(shape)} y={bottom + 22} text={shape} />
            ))}
            <AxisLabel x={left - 4} y={bottom + 44} anchor="start" text="Length" />
            <AxisLabel x={(left + right) / 2} y={bottom + 44} strong text="Shape" />
            <AxisLabel x={right + 6} y={bottom + 44} anchor="end" text="Hook" />
        </>
    );
}
