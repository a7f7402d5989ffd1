import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { markers } from './trendGeometry';

interface SeriesKeyProps {
    index: number;
    color: string;
}

const SIZE = 14;

/** The marker of one of a trend chart's series, for its legend. */
export function SeriesKey({ index, color }: SeriesKeyProps): ReactElement {
    return (
        <Svg aria-hidden width={SIZE} height={SIZE}>
            <Path d={markers([{ x: SIZE / 2, y: SIZE / 2 }], index, 4.5)} fill={color} />
        </Svg>
    );
}
