import { capitalize } from '@downlane/shared';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useOpenSession } from '../../hooks';
import type { OpenedFigure } from '../../state';
import { layout, SPACE } from '../../styles';
import { AppText, Prompt, Screen } from '../common';
import { SessionFinder } from '../sessions';

export function FigureSessions({ title, summary, scope }: OpenedFigure): ReactElement {
    const openSession = useOpenSession();
    const [text, setText] = useState('');
    return (
        <Screen title={title} parent="/compare">
            <AppText variant="subtitle" style={[layout.narrow, styles.summary]}>
                {capitalize(summary)}
            </AppText>
            <SessionFinder
                search={{ text, behind: scope }}
                onSearch={setText}
                onOpen={openSession}
                empty={<Prompt icon="notebook-outline" text="No sessions stand behind this figure." />}
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    summary: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.lg },
});
