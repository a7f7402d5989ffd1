import { useEffect, type ReactElement, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import { useServices, useSettings } from '../../hooks';
import { NoticeHost } from './NoticeHost';
import { QuestionHost } from './QuestionHost';
import { Themed } from './Themed';

interface AppFrameProps {
    children: ReactNode;
}

/** What every screen sits in. Sheets have a portal host of their own, so that notices and questions show above them. */
export function AppFrame({ children }: AppFrameProps): ReactElement {
    const { theme } = useSettings();
    const { applyTheme } = useServices();
    useEffect(() => applyTheme(theme), [applyTheme, theme]);
    return (
        <GestureHandlerRootView>
            <KeyboardProvider>
                <Themed choice={theme}>
                    <NoticeHost>
                        <QuestionHost>
                            <Portal.Host>{children}</Portal.Host>
                        </QuestionHost>
                    </NoticeHost>
                </Themed>
            </KeyboardProvider>
        </GestureHandlerRootView>
    );
}
