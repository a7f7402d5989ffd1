import { drawLane, drawLine, LANE_SIZE, type Line } from '@downlane/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { useSettings } from '../../hooks';
import { LANE_COLORS, RADIUS, useAppTheme } from '../../styles';

export interface DrawnLine {
    line: Line;
    color?: string;
    dimmed?: boolean;
}

interface LaneDiagramProps {
    /** Later ones are drawn on top. */
    lines: DrawnLine[];
    /** An earlier session's line. */
    dashed?: Line;
    patternLengthFt: number | null;
}

export function LaneDiagram({ lines, dashed, patternLengthFt }: LaneDiagramProps): ReactElement {
    const { ink } = useAppTheme();
    const { hand } = useSettings();
    const lane = drawLane(hand, patternLengthFt);
    return (
        <View
            accessible
            role="img"
            aria-label={`The lane from above for a ${hand}-hander, with each line drawn on it`}
            style={styles.frame}
        >
            <Svg {...LANE_SIZE}>
                <Path d={lane.gutters} fill={ink.faint} />
                <Path d={lane.wood} fill={LANE_COLORS.wood} />
                <Path d={lane.seams} stroke={LANE_COLORS.seam} strokeWidth={0.6} />
                <Path d={lane.oil} fill={LANE_COLORS.oil} />
                <Path d={lane.markings} fill={LANE_COLORS.marking} />
                <Path d={lane.pins} fill={LANE_COLORS.pin} stroke={LANE_COLORS.marking} strokeWidth={0.6} />
                {lines.map(({ line, color = LANE_COLORS.ink, dimmed }, index) => {
                    const { sketch, points } = drawLine(line, hand, patternLengthFt);
                    return (
                        <G key={index} opacity={dimmed ? 0.2 : 1}>
                            <Path
                                d={sketch}
                                fill="none"
                                stroke={color}
                                strokeWidth={2}
                                strokeOpacity={0.75}
                                strokeLinecap="round"
                            />
                            <Path d={points} fill={color} stroke={LANE_COLORS.pin} />
                        </G>
                    );
                })}
                {dashed && (
                    <Path
                        d={drawLine(dashed, hand, patternLengthFt).sketch}
                        fill="none"
                        stroke={LANE_COLORS.ink}
                        strokeWidth={1.3}
                        strokeDasharray="4 3"
                    />
                )}
            </Svg>
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { alignSelf: 'flex-start', borderRadius: RADIUS.tag, overflow: 'hidden' },
});
