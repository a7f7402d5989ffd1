import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useBalls } from '../../hooks';
import type { BallCondition } from '../../state';
import { layout, SPACE } from '../../styles';
import { ballHref, goBack } from '../../utils/navigation';
import { AppButton, AppText, Card, Glyph, Page, Prompt, ShortList, Tappable } from '../common';
import { BallIcon } from '../drawings';
import { CheckpointProgress } from './CheckpointProgress';
import { useServiceQueue } from './useServiceQueue';

interface ServiceListProps {
    conditions: BallCondition[];
}

export function ServiceList({ conditions }: ServiceListProps): ReactElement {
    const queue = useServiceQueue(conditions);
    const { tag } = useBalls();

    if (queue.length === 0) {
        return (
            <Prompt icon="wrench-outline" text="No checkpoints yet. Add one on a ball's page.">
                <AppButton text="Go to Arsenal" onPress={goBack} />
            </Prompt>
        );
    }
    return (
        <Page narrow>
            <ShortList items={queue} first={20}>
                {(progress) => {
                    const ball = tag(progress.checkpoint.ballId);
                    return (
                        <Card key={progress.checkpoint.id} style={styles.card}>
                            <Tappable onPress={() => router.navigate(ballHref(ball.id))} style={layout.row}>
                                <BallIcon color={ball.color} size={26} />
                                <AppText variant="title" style={layout.fill}>
                                    {ball.name}
                                </AppText>
                                <Glyph name="chevron-right" />
                            </Tappable>
                            <CheckpointProgress progress={progress} />
                        </Card>
                    );
                }}
            </ShortList>
        </Page>
    );
}

const styles = StyleSheet.create({
    card: { gap: 0, paddingTop: SPACE.xs },
});
