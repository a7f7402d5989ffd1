import { drawRack, RACK_SIZE, type Pins } from '@downlane/shared';
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useAppTheme } from '../../styles';

interface PinRackProps {
    pins: Pins;
    width?: number;
    /** Drawn to be tapped: outlined, with the standing pins in amber. */
    selectable?: boolean;
}

const MINIATURE = 42;

export function PinRack({ pins, width = MINIATURE, selectable }: PinRackProps): ReactElement {
    const { ink, colors, statuses } = useAppTheme();
    const { standing, fallen } = drawRack(pins);
    return (
        <Svg
            aria-hidden
            width={width}
            height={(width * RACK_SIZE.height) / RACK_SIZE.width}
            viewBox={`0 0 ${RACK_SIZE.width} ${RACK_SIZE.height}`}
        >
            <Path
                d={fallen}
                fill={selectable ? ink.card : ink.faint}
                stroke={selectable ? colors.outline : 'none'}
                strokeWidth={0.2}
            />
            <Path
                d={standing}
                fill={selectable ? ink.accent : ink.primary}
                stroke={selectable ? statuses.warning.text : 'none'}
                strokeWidth={0.45}
            />
        </Svg>
    );
}
