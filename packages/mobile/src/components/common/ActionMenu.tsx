import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Menu } from 'react-native-paper';
import { useAndroidBack } from '../../hooks';
import { layout, RADIUS, SPACE } from '../../styles';
import { AppText } from './AppText';
import { Dot } from './Dot';
import { Glyph, type GlyphName } from './Glyph';
import { Tappable } from './Tappable';

export interface MenuEntry {
    text: string;
    onPress: () => void;
    label?: string;
    icon?: GlyphName;
    color?: string;
    checked?: boolean;
    destructive?: boolean;
}

interface ActionMenuProps {
    entries: (MenuEntry | false)[];
    /** The control that opens the menu. */
    children: (open: () => void) => ReactElement;
}

export function ActionMenu({ entries, children }: ActionMenuProps): ReactElement {
    const [open, setOpen] = useState(false);
    useAndroidBack(() => setOpen(false), open);
    const anchor = children(() => setOpen(true));
    if (!open) return anchor;

    const handlePick = ({ onPress }: MenuEntry): void => {
        setOpen(false);
        onPress();
    };

    return (
        <Menu
            visible
            anchor={anchor}
            anchorPosition="bottom"
            statusBarHeight={0}
            onDismiss={() => setOpen(false)}
            contentStyle={styles.menu}
        >
            <View role="menu">
                {entries
                    .filter((entry) => entry !== false)
                    .map((entry, index) => (
                        <Tappable
                            key={index}
                            role="menuitem"
                            aria-label={entry.label}
                            onPress={() => handlePick(entry)}
                            style={[layout.wideRow, styles.entry]}
                        >
                            {entry.icon && <Glyph name={entry.icon} ink={entry.destructive ? 'danger' : 'muted'} />}
                            {entry.color && <Dot color={entry.color} />}
                            <AppText ink={entry.destructive ? 'danger' : 'text'} style={styles.text}>
                                {entry.text}
                            </AppText>
                            {entry.checked && <Glyph name="check" size={18} ink="primary" />}
                        </Tappable>
                    ))}
            </View>
        </Menu>
    );
}

const styles = StyleSheet.create({
    menu: { borderRadius: RADIUS.card },
    entry: { minWidth: 170, maxWidth: 300, paddingHorizontal: SPACE.lg },
    text: { flexGrow: 1, flexShrink: 1 },
});
