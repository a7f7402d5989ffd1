import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import { useSettings } from '../../hooks';
import { NoticeHost } from './NoticeHost';
import { QuestionHost } from './QuestionHost';
import { Themed } from './Themed';

interface AppFrameProps {
    children: ReactNode;
}

/** What every screen sits in. Sheets have a portal host of their own, so that notices and questions show above them. */
export function AppFrame({ children }: AppFrameProps): ReactElement {
    return (
        <GestureHandlerRootView>
            <KeyboardProvider>
                <Themed choice={useSettings().theme}>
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
