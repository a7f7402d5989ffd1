import type { Point, Size } from '@downlane/shared';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useIsTablet, useMeasured } from '../../hooks';
import { useAppTheme } from '../../styles';
import { AppText, Card } from '../common';
import { AxisLabel } from '../drawings';
import type { ArsenalBall } from './arrangeBalls';
import { MapAxes } from './MapAxes';
import { MapDot } from './MapDot';
import { mapScales, placeSpots } from './mapGeometry';

interface ArsenalMapProps {
    balls: ArsenalBall[];
}

export function ArsenalMap({ balls }: ArsenalMapProps): ReactElement {
    const { ink } = useAppTheme();
    const [measured, handleLayout] = useMeasured();
    const size: Size = { width: measured?.width ?? 0, height: useIsTablet() ? 600 : 440 };

    const scales = mapScales(
        size,
        balls.flatMap(({ condition }) => [condition.grit, condition.previousGrit])
    );
    const pointOf = ({ ball, condition }: ArsenalBall): Point => ({ x: scales.x(ball.shapeScore), y: scales.y(condition.grit) });
    const spots = placeSpots(balls, pointOf, ({ ball }) => ball.name, size);
    const moved = balls.filter(({ condition }) => condition.previousGrit !== condition.grit);

    return (
        <Card title="Shape and surface">
            <AppText variant="caption">
                Your own observations. Tap a ball to open it.
                {moved.length > 0 && ' A ring marks where it was before its last surface change.'}
            </AppText>
            <View onLayout={handleLayout} style={{ height: size.height }}>
                {measured && (
                    <>
                        <Svg aria-hidden {...size}>
                            <MapAxes size={size} scales={scales} />
                            {moved.map((item) => {
                                const { x, y } = pointOf(item);
                                const was = scales.y(item.condition.previousGrit);
                                return (
                                    <G key={item.ball.id} stroke={item.ball.color} strokeWidth={1.5}>
                                        <Path d={`M${x} ${was}V${y}`} strokeDasharray="3 3" strokeOpacity={0.6} />
                                        <Circle cx={x} cy={was} r={4.5} fill={ink.card} />
                                    </G>
                                );
                            })}
                            {spots.map(
                                ({ label, items }) =>
                                    label && (
                                        <G key={items[0].ball.id}>
                                            <Path
                                                d={`M${label.x - label.width / 2} ${label.y}h${label.width}`}
                                                stroke={ink.card}
                                                strokeWidth={label.height}
                                            />
                                            <AxisLabel strong {...label} />
                                        </G>
                                    )
                            )}
                        </Svg>
                        {spots.map((spot) => (
                            <MapDot key={spot.items[0].ball.id} spot={spot} />
                        ))}
                    </>
                )}
            </View>
        </Card>
    );
}
