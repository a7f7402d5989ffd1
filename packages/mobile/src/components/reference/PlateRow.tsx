import { PLATE_SIZE, type ReferencePlate } from '@downlane/shared';
import { Image } from 'expo-image';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, RADIUS, SPACE, useAppTheme } from '../../styles';
import { plateHref } from '../../utils/navigation';
import { AppText, Card } from '../common';
import { plateImage } from './handbook';

interface PlateRowProps {
    plate: ReferencePlate;
}

export const PlateRow = memo(function PlateRow({ plate }: PlateRowProps): ReactElement {
    const { ink } = useAppTheme();
    return (
        <Card onPress={() => router.navigate(plateHref(plate.id))} style={[layout.wideRow, styles.card]}>
            <Image
                source={plateImage(plate)}
                accessibilityLabel=""
                recyclingKey={plate.id}
                cachePolicy="memory"
                style={[styles.thumbnail, { backgroundColor: ink.plate }]}
            />
            <View style={layout.fill}>
                <AppText variant="title">{plate.title}</AppText>
                <AppText variant="caption">{plate.category}</AppText>
            </View>
        </Card>
    );
});

const styles = StyleSheet.create({
    card: { paddingHorizontal: SPACE.sm, paddingVertical: SPACE.sm },
    thumbnail: { width: PLATE_SIZE.width / 4.5, height: PLATE_SIZE.height / 4.5, borderRadius: RADIUS.control },
});
