import { RACK_SIZE, type Pins } from '@downlane/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMeasured } from '../../hooks';
import { layout } from '../../styles';
import { Choice } from '../common';
import { PinPicker } from '../drawings';

interface PadDeckProps {
    pins: Pins;
    among?: Pins;
    onChange: (change: (pins: Pins) => number[]) => void;
    onZero?: (foul: boolean) => void;
}

/** The rack, as large as the screen allows, with Gutter and Foul in the corners that it leaves free. */
export function PadDeck({ onZero, ...picker }: PadDeckProps): ReactElement {
    const [size, handleLayout] = useMeasured();
    const width = size ? Math.min(size.width, (size.height * RACK_SIZE.width) / RACK_SIZE.height) : undefined;
    return (
        <View onLayout={handleLayout} style={styles.deck}>
            <View style={[StyleSheet.absoluteFill, layout.center]}>
                <PinPicker draggable width={width} {...picker} />
            </View>
            {onZero && (
                <View style={styles.corners}>
                    <Choice text="Gutter" onPress={() => onZero(false)} />
                    <Choice text="Foul" onPress={() => onZero(true)} />
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    deck: { flex: 1, maxHeight: 360, justifyContent: 'flex-end' },
    corners: { flexDirection: 'row', justifyContent: 'space-between', pointerEvents: 'box-none' },
});
