import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Sortable from 'react-native-sortables';
import { layout, TOUCH } from '../../styles';
import { ActionMenu, Glyph, Tappable, type MenuEntry } from '../common';

interface DragHandleProps {
    title: string;
    onMoveUp?: () => void;
    onMoveDown?: () => void;
}

export const DRAG_AFTER_MS = 150;

/** Drags its drill. A tap, or a screen reader's actions, offer the same moves one place at a time. */
export function DragHandle({ title, onMoveUp, onMoveDown }: DragHandleProps): ReactElement {
    const entries: MenuEntry[] = [];
    if (onMoveUp) entries.push({ icon: 'arrow-up', text: 'Move up', onPress: onMoveUp });
    if (onMoveDown) entries.push({ icon: 'arrow-down', text: 'Move down', onPress: onMoveDown });
    return (
        <Sortable.Handle>
            <ActionMenu entries={entries}>
                {(open) => (
                    <Tappable
                        aria-label={`Reorder: ${title}`}
                        accessibilityActions={entries.map(({ text }) => ({ name: text, label: text }))}
                        onAccessibilityAction={({ nativeEvent }) =>
                            entries.find(({ text }) => text === nativeEvent.actionName)?.onPress()
                        }
                        disabled={entries.length === 0}
                        onPress={open}
                        // A press that is held has become a drag, and must not open the menu as it ends.
                        delayLongPress={DRAG_AFTER_MS}
                        onLongPress={() => {}}
                        style={[layout.center, styles.handle]}
                    >
                        <Glyph name="drag-vertical" size={26} />
                    </Tappable>
                )}
            </ActionMenu>
        </Sortable.Handle>
    );
}

const styles = StyleSheet.create({
    handle: { width: TOUCH, height: 56 },
});
