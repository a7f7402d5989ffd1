import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { NoticeContext, type NoticeAction, type Notify } from '../../hooks';
import { HEADER_HEIGHT, layout } from '../../styles';

interface NoticeHostProps {
    children: ReactNode;
}

/** Notices appear under the header, clear of the keyboard, the tabs, Save and the live screen's buttons. */
export function NoticeHost({ children }: NoticeHostProps): ReactElement {
    const { top } = useSafeAreaInsets();
    const [notice, setNotice] = useState<{ key: number; message: string; action?: NoticeAction } | null>(null);
    const notify = useCallback<Notify>(
        (message, action) => setNotice((last) => ({ key: (last?.key ?? 0) + 1, message, action })),
        []
    );
    return (
        <NoticeContext value={notify}>
            {children}
            {notice && (
                <Snackbar
                    key={notice.key}
                    visible
                    role="alert"
                    action={notice.action}
                    onDismiss={() => setNotice(null)}
                    icon="close"
                    iconAccessibilityLabel="Dismiss"
                    onIconPress={() => setNotice(null)}
                    wrapperStyle={[layout.narrow, styles.wrapper, { top: top + HEADER_HEIGHT }]}
                >
                    {notice.message}
                </Snackbar>
            )}
        </NoticeContext>
    );
}

const styles = StyleSheet.create({
    wrapper: { bottom: 'auto' },
});
