import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, TOUCH, useAppTheme } from '../../styles';
import { ballHref } from '../../utils/navigation';
import { ActionMenu, AppText, Tappable, type MenuEntry } from '../common';
import { BallIcon } from '../drawings';
import type { ArsenalBall } from './arrangeBalls';
import { DOT, type Spot } from './mapGeometry';

interface MapDotProps {
    spot: Spot<ArsenalBall>;
}

function entryFor({ ball, condition: { grit, previousGrit } }: ArsenalBall): MenuEntry {
    const was = previousGrit === grit ? '' : `, was ${previousGrit}`;
    return {
        text: `${ball.name}, shape ${ball.shapeScore}, ${grit} grit${was}`,
        color: ball.color,
        onPress: () => router.navigate(ballHref(ball.id)),
    };
}

/** A ball opens at once. Several on one spot show their number, and open a menu. */
export function MapDot({ spot: { x, y, items } }: MapDotProps): ReactElement {
    const { ink } = useAppTheme();
    const entries = items.map(entryFor);
    const label = entries.map(({ text }) => text).join('; ');
    return (
        <View style={[styles.spot, { left: x - TOUCH / 2, top: y - TOUCH / 2 }]}>
            <ActionMenu entries={entries}>
                {(open) => (
                    <Tappable
                        aria-label={label}
                        onPress={items.length === 1 ? entryFor(items[0]).onPress : open}
                        style={[layout.center, styles.target]}
                    >
                        {items.length === 1 ? (
                            <BallIcon color={items[0].ball.color} size={DOT} />
                        ) : (
                            <View style={[layout.center, styles.pile, { backgroundColor: ink.primary }]}>
                                <AppText variant="tag" ink="onPrimary" maxFontSizeMultiplier={1}>
                                    {items.length}
                                </AppText>
                            </View>
                        )}
                    </Tappable>
                )}
            </ActionMenu>
        </View>
    );
}

const styles = StyleSheet.create({
    spot: { position: 'absolute', pointerEvents: 'box-none' },
    target: { width: TOUCH, borderRadius: TOUCH / 2 },
    pile: { width: DOT, height: DOT, borderRadius: DOT / 2 },
});
