import { changesSince, formatDayNear } from '@downlane/shared';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWording } from '../../hooks';
import type { SessionReport } from '../../state';
import { layout, SPACE } from '../../styles';
import { AppText, Card, Glyph, TextAction } from '../common';

interface ChangesCardProps {
    report: SessionReport;
}

export function ChangesCard({ report }: ChangesCardProps): ReactElement {
    const { session, baseline } = report;
    const wording = useWording();
    if (!baseline) {
        return (
            <Card highlighted title="What changed">
                <AppText variant="caption">There is no earlier session to compare with.</AppText>
            </Card>
        );
    }

    const changes = changesSince(baseline, report, wording);
    const handlePick = (): void => router.navigate({ pathname: '/session/[id]/baseline', params: { id: session.id } });
    return (
        <Card
            highlighted
            title="What changed"
            action={
                <TextAction opensMenu text={`since ${formatDayNear(baseline.session.date, session.date)}`} onPress={handlePick} />
            }
        >
            {changes.length === 0 && <AppText variant="caption">Nothing that both sessions recorded differs.</AppText>}
            {changes.map(({ label, before, after, note }, index) => (
                <View
                    key={index}
                    accessible
                    role="group"
                    aria-label={`${label}: ${before ? `${before} to ` : ''}${after}${note ? `. ${note}` : ''}`}
                >
                    <View style={layout.wrap}>
                        <AppText style={layout.shrink}>{label}</AppText>
                        <View style={[layout.wrap, styles.values]}>
                            {before && (
                                <AppText ink="muted" style={layout.shrink}>
                                    {before}
                                </AppText>
                            )}
                            {before && <Glyph name="arrow-right" size={14} />}
                            <AppText variant="figure" style={layout.shrink}>
                                {after}
                            </AppText>
                        </View>
                    </View>
                    {note ? <AppText variant="caption">{note}</AppText> : null}
                </View>
            ))}
        </Card>
    );
}

const styles = StyleSheet.create({
    values: { flexGrow: 1, flexShrink: 1, justifyContent: 'flex-end', columnGap: SPACE.sm - 2 },
});
