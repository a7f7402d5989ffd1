import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE, TOUCH, type Ink } from '../../styles';
import { AppText } from './AppText';
import { Glyph, type GlyphName } from './Glyph';
import { Tappable } from './Tappable';

interface TextActionProps {
    text: string;
    onPress: () => void;
    /** For screen readers, where the text alone would not say what it acts on. */
    label?: string;
    icon?: GlyphName;
    opensMenu?: boolean;
    ink?: Ink;
}

export function TextAction({ text, onPress, label, icon, opensMenu, ink = 'link' }: TextActionProps): ReactElement {
    return (
        <Tappable aria-label={label} onPress={onPress} style={styles.action}>
            {icon && <Glyph name={icon} size={18} ink={ink} />}
            <AppText variant="label" ink={ink}>
                {text}
            </AppText>
            {opensMenu && <Glyph name="menu-down" size={18} ink={ink} />}
        </Tappable>
    );
}

const styles = StyleSheet.create({
    action: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, minWidth: TOUCH },
});
