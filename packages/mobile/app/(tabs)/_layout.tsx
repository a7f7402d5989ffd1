import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { GlyphName } from '../../src/components/common';
import { TabIcon } from '../../src/components/shell';
import { HEADER_HEIGHT, TYPE, useAppTheme } from '../../src/styles';

const TABS: { name: string; title: string; icon: GlyphName }[] = [
    { name: 'index', title: 'Arsenal', icon: 'bowling' },
    { name: 'sessions', title: 'Sessions', icon: 'notebook-outline' },
    { name: 'compare', title: 'Compare', icon: 'chart-bar' },
    { name: 'practice', title: 'Practice', icon: 'bullseye-arrow' },
    { name: 'reference', title: 'Reference', icon: 'book-open-variant' },
];

export default function TabLayout(): ReactElement {
    const { ink } = useAppTheme();
    const { bottom } = useSafeAreaInsets();
    return (
        <Tabs
            screenOptions={{
                headerShown: false,
                tabBarActiveTintColor: ink.text,
                tabBarInactiveTintColor: ink.muted,
                tabBarAllowFontScaling: false,
                tabBarLabelPosition: 'below-icon',
                tabBarLabelStyle: { ...TYPE.tag, fontWeight: 'normal' },
                tabBarStyle: { height: HEADER_HEIGHT + bottom, backgroundColor: ink.card, borderColor: ink.rule },
            }}
        >
            {TABS.map(({ name, title, icon }) => (
                <Tabs.Screen
                    key={name}
                    name={name}
                    options={{ title, tabBarIcon: ({ focused }) => <TabIcon name={icon} focused={focused} /> }}
                />
            ))}
        </Tabs>
    );
}
