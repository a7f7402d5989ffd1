import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import type { ColorValue } from 'react-native';
import { useAppTheme, type Ink } from '../../styles';

export type GlyphName = keyof typeof MaterialCommunityIcons.glyphMap;

interface GlyphProps {
    name: GlyphName;
    size?: number;
    ink?: Ink;
    color?: ColorValue;
}

export const GLYPH_FONT = MaterialCommunityIcons.font;

/** An icon. It is silent: the control or text beside it says what it means. */
export function Glyph({ name, size = 22, ink = 'muted', color }: GlyphProps): ReactElement {
    const theme = useAppTheme();
    return <MaterialCommunityIcons aria-hidden name={name} size={size} color={color ?? theme.ink[ink]} />;
}
