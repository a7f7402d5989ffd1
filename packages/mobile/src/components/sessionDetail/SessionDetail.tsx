import { formatDay, gameAt, isPinByPin, MAX_GAMES } from '@downlane/shared';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAction, useAsk } from '../../hooks';
import { useDeleteSessionMutation, type SessionReport } from '../../state';
import { layout } from '../../styles';
import { goBack, liveHref } from '../../utils/navigation';
import { AppButton, AppText, Card, Columns, Deferred, Page, RecordActions, Screen } from '../common';
import { MovesCard } from '../sessions';
import { BowledBallsCard } from './BowledBallsCard';
import { BriefButton } from './BriefButton';
import { ChangesCard } from './ChangesCard';
import { GamesCard } from './GamesCard';
import { LeavesCard } from './LeavesCard';
import { ScoresCard } from './ScoresCard';

interface SessionDetailProps {
    report: SessionReport;
}

export const SessionDetail = memo(function SessionDetail({ report }: SessionDetailProps): ReactElement {
    const { session } = report;
    const { id, games, notes } = session;
    const ask = useAsk();
    const [deleteSession] = useDeleteSessionMutation();

    const handleDelete = useAction(async () => {
        const message = 'Its scores, moves and leaves go, and its games come off the balls that were used.';
        if (!(await ask({ title: 'Delete this session?', message, proceed: 'Delete' }))) return;
        await deleteSession(id).unwrap();
        goBack('/sessions');
    });

    const last = gameAt(session, games.length);
    const canAddGame = games.length < MAX_GAMES && !(isPinByPin(last) && last.score === null);
    const actions = (
        <RecordActions
            editLabel="Edit session"
            onEdit={() => router.navigate({ pathname: '/session/[id]/edit', params: { id } })}
            more={[{ icon: 'delete-outline', text: 'Delete session', destructive: true, onPress: handleDelete }]}
        />
    );
    return (
        <Screen title={formatDay(session.date, 'full')} parent="/sessions" actions={actions}>
            <Page>
                <Columns>
                    <>
                        <ScoresCard report={report} />
                        <ChangesCard report={report} />
                        <Deferred>
                            <MovesCard session={session} earlier={report.baseline?.session} />
                        </Deferred>
                    </>
                    <>
                        <GamesCard session={session} />
                        <BowledBallsCard balls={report.balls} />
                        <LeavesCard report={report} />
                        {notes && (
                            <Card title="Notes">
                                <AppText selectable>{notes}</AppText>
                            </Card>
                        )}
                        <View style={layout.row}>
                            <AppButton
                                grow
                                outlined
                                text={canAddGame ? 'Add game' : 'Open score sheet'}
                                onPress={() => router.navigate(liveHref(id))}
                            />
                            <BriefButton report={report} />
                        </View>
                    </>
                </Columns>
            </Page>
        </Screen>
    );
});
