import type { ThemeChoice } from '@downlane/shared';
import { StatusBar } from 'expo-status-bar';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { THEMES } from '../../styles';
import { Glyph, type GlyphName } from '../common';

interface ThemedProps {
    choice: ThemeChoice;
    children: ReactNode;
}

const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>['settings'] = {
    icon: ({ name, size, color }) => <Glyph name={name as GlyphName} size={size} color={color} />,
};

export function Themed({ choice, children }: ThemedProps): ReactElement {
    const system = useColorScheme() === 'dark' ? 'dark' : 'light';
    return (
        <PaperProvider theme={THEMES[choice === 'system' ? system : choice]} settings={PAPER_SETTINGS}>
            <StatusBar style="light" />
            {children}
        </PaperProvider>
    );
}
