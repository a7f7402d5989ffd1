import type { Href } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HEADER_HEIGHT, layout, SPACE, useAppTheme } from '../../styles';
import { goBack } from '../../utils/navigation';
import { AppText } from './AppText';
import { IconAction } from './IconAction';

interface ScreenProps {
    title: string;
    /** Where Back leads when the screen was opened by a link. A tab has none. */
    parent?: Href;
    actions?: ReactNode;
    children: ReactNode;
}

const SHORT_TITLE = 21;

export function Screen({ title, parent, actions, children }: ScreenProps): ReactElement {
    const { ink } = useAppTheme();
    const { top, left, right } = useSafeAreaInsets();
    const sides = { paddingLeft: left, paddingRight: right };
    return (
        <View style={[layout.fill, { backgroundColor: ink.page }]}>
            <View style={[sides, { paddingTop: top, backgroundColor: ink.navy }]}>
                <View style={styles.header}>
                    {parent && <IconAction icon="arrow-left" label="Back" ink="onNavy" onPress={() => goBack(parent)} />}
                    <AppText
                        role="heading"
                        variant={title.length > SHORT_TITLE ? 'title' : 'headline'}
                        ink="onNavy"
                        numberOfLines={2}
                        style={styles.title}
                    >
                        {title}
                    </AppText>
                    {actions}
                </View>
            </View>
            <View style={[layout.fill, sides]}>{children}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'center', minHeight: HEADER_HEIGHT, paddingHorizontal: 6 },
    title: { flex: 1, marginHorizontal: SPACE.md - 2 },
});
