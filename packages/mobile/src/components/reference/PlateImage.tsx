import { PLATE_SIZE, type ReferencePlate } from '@downlane/shared';
import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { layout, useAppTheme } from '../../styles';
import { AppText, Lightbox, Tappable } from '../common';
import { plateImage } from './handbook';

interface PlateImageProps {
    plate: ReferencePlate;
}

const ASPECT = PLATE_SIZE.width / PLATE_SIZE.height;

export function PlateImage({ plate }: PlateImageProps): ReactElement {
    const { ink } = useAppTheme();
    const window = useWindowDimensions();
    const [enlarged, setEnlarged] = useState(false);
    const image = { source: plateImage(plate), accessibilityLabel: plate.imageDescription, cachePolicy: 'memory' } as const;
    const large = { height: window.height * 0.72, width: window.height * 0.72 * ASPECT };
    return (
        <>
            <Tappable
                aria-label={`${plate.imageDescription} Enlarge`}
                onPress={() => setEnlarged(true)}
                style={{ backgroundColor: ink.plate }}
            >
                <Image {...image} style={[layout.narrow, styles.image]} />
            </Tappable>
            {enlarged && (
                <Lightbox
                    title={plate.title}
                    onClose={() => setEnlarged(false)}
                    actions={large.width > window.width && <AppText ink="onNavyMuted">Slide sideways to see the rest</AppText>}
                >
                    <ScrollView horizontal tabIndex={0} contentContainerStyle={[layout.center, styles.pan]}>
                        <Image {...image} accessible style={large} />
                    </ScrollView>
                </Lightbox>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    image: { aspectRatio: ASPECT },
    pan: { flexGrow: 1 },
});
