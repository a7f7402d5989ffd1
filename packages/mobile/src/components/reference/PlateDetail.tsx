import { distinct, type ReferencePlate } from '@downlane/shared';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout, SPACE } from '../../styles';
import { plateHref } from '../../utils/navigation';
import { AppButton, AppText, Choice, Screen } from '../common';
import { findPlate, PLATES } from './handbook';
import { PlateImage } from './PlateImage';

interface PlateDetailProps {
    plate: ReferencePlate;
}

export function PlateDetail({ plate }: PlateDetailProps): ReactElement {
    const { bottom } = useSafeAreaInsets();
    const index = PLATES.indexOf(plate);
    const turnTo = (text: string, neighbor?: ReferencePlate): ReactElement => (
        <AppButton grow outlined text={text} disabled={!neighbor} onPress={() => router.setParams({ id: neighbor?.id })} />
    );

    return (
        <Screen title={plate.category} parent="/reference">
            <ScrollView key={plate.id}>
                <PlateImage plate={plate} />
                <View style={[layout.narrow, styles.text]}>
                    <AppText variant="caption">{`Plate ${index + 1} of ${PLATES.length}`}</AppText>
                    <AppText role="heading" aria-level={2} variant="headline">
                        {plate.title}
                    </AppText>
                    {plate.body.split('\n\n').map((paragraph) => (
                        <AppText key={paragraph} variant="reading" selectable>
                            {paragraph}
                        </AppText>
                    ))}
                    <AppText role="heading" aria-level={3} variant="title" style={styles.related}>
                        Related
                    </AppText>
                    <View style={layout.wrap}>
                        {distinct(plate.relatedIds.map(findPlate)).map(({ id, title }) => (
                            <Choice key={id} text={title} onPress={() => router.push(plateHref(id))} />
                        ))}
                    </View>
                </View>
            </ScrollView>
            <View style={[layout.narrow, layout.row, styles.turning, { paddingBottom: bottom + SPACE.md }]}>
                {turnTo('Previous', PLATES[index - 1])}
                {turnTo('Next', PLATES[index + 1])}
            </View>
        </Screen>
    );
}

const styles = StyleSheet.create({
    text: { gap: SPACE.sm, padding: SPACE.lg },
    related: { marginTop: SPACE.sm },
    turning: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm },
});
