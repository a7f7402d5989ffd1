import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { layout, type Ink } from '../../styles';
import { AppText } from './AppText';
import { Glyph } from './Glyph';
import { Tappable } from './Tappable';

export interface ListRowProps {
    picture?: ReactNode;
    title: string;
    caption?: string;
    ink?: Ink;
    /** A row that can be pressed ends in a chevron. */
    onPress?: () => void;
    /** Sits at the right. */
    children?: ReactNode;
}

export function ListRow({ picture, title, caption, ink, onPress, children }: ListRowProps): ReactElement {
    const content = (
        <>
            {picture}
            <View style={layout.fill}>
                <AppText variant="subtitle" ink={ink}>
                    {title}
                </AppText>
                {caption ? <AppText variant="caption">{caption}</AppText> : null}
            </View>
            {children}
        </>
    );
    if (!onPress) return <View style={layout.wideRow}>{content}</View>;
    return (
        <Tappable onPress={onPress} style={layout.wideRow}>
            {content}
            <Glyph name="chevron-right" size={18} />
        </Tappable>
    );
}
