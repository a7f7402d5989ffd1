import {
    distinct,
    FULL_RACK,
    PIN_SPACING_INCHES,
    pinCenter,
    pinsCrossed,
    RACK,
    RACK_SIZE,
    ROW_SPACING_INCHES,
    sortPins,
    toggle,
    type Pins,
    type Point,
} from '@downlane/shared';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { layout } from '../../styles';
import { AppText, Tappable } from '../common';
import { PinRack } from './PinRack';

interface PinPickerProps {
    pins: Pins;
    /** Is given a change to apply, not a result, so that touches between two renders all count. */
    onChange: (change: (pins: Pins) => number[]) => void;
    /** The pins that can be picked. */
    among?: Pins;
    width?: number;
    /** Lets a finger sweep across pins. It would fight a page that scrolls. */
    draggable?: boolean;
}

interface Drag {
    last: Point;
    /** The first pin that is crossed decides whether the drag sets pins up or takes them down. */
    raising?: boolean;
}

const DRAG_THRESHOLD = 12;

export function PinPicker({ pins, onChange, among = FULL_RACK, width = 232, draggable = false }: PinPickerProps): ReactElement {
    const scale = width / RACK_SIZE.width;
    const drag = useRef<Drag>({ last: { x: 0, y: 0 } });
    const onDeck = ({ x, y }: Point): Point => ({ x: x / scale, y: y / scale });

    const handleDrag = (point: Point): void => {
        const crossed = pinsCrossed(drag.current.last, onDeck(point)).filter((pin) => among.includes(pin));
        drag.current.last = onDeck(point);
        if (crossed.length === 0) return;
        const raising = (drag.current.raising ??= !crossed.every((pin) => pins.includes(pin)));
        if (crossed.every((pin) => pins.includes(pin) === raising)) return;
        onChange((standing) =>
            raising ? sortPins(distinct([...standing, ...crossed])) : standing.filter((pin) => !crossed.includes(pin))
        );
    };

    const handlePress = (pin: number): void => {
        if (drag.current.raising === undefined) onChange((standing) => sortPins(toggle(standing, pin)));
    };

    /* eslint-disable react-hooks/refs -- the builder only stores these callbacks */
    const sweep = Gesture.Pan()
        .enabled(draggable)
        .runOnJS(true)
        .minDistance(DRAG_THRESHOLD)
        .onBegin((point) => (drag.current = { last: onDeck(point) }))
        .onStart(handleDrag)
        .onUpdate(handleDrag)
        // A drag that ends on the pin where it began is followed by a press, which must not undo it.
        .onFinalize(() => setTimeout(() => (drag.current.raising = undefined)));
    /* eslint-enable react-hooks/refs */

    const target = { width: PIN_SPACING_INCHES * scale, height: ROW_SPACING_INCHES * scale };
    return (
        <GestureDetector gesture={sweep}>
            <View collapsable={false} style={styles.rack}>
                <PinRack selectable pins={pins} width={width} />
                {RACK.filter(({ pin }) => among.includes(pin)).map((place) => {
                    const { x, y } = pinCenter(place);
                    const standing = pins.includes(place.pin);
                    return (
                        <Tappable
                            key={place.pin}
                            role="checkbox"
                            aria-label={`Pin ${place.pin}`}
                            aria-checked={standing}
                            onPress={() => handlePress(place.pin)}
                            style={[
                                layout.center,
                                styles.pin,
                                target,
                                { left: x * scale - target.width / 2, top: y * scale - target.height / 2 },
                            ]}
                        >
                            <AppText
                                variant="figureLarge"
                                ink={standing ? 'onAccent' : 'muted'}
                                maxFontSizeMultiplier={1.2}
                                selectable={false}
                            >
                                {place.pin}
                            </AppText>
                        </Tappable>
                    );
                })}
            </View>
        </GestureDetector>
    );
}

const styles = StyleSheet.create({
    rack: { alignSelf: 'center' },
    pin: { position: 'absolute', minHeight: 0 },
});
