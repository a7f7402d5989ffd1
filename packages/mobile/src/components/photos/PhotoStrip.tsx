import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, RADIUS, SPACE } from '../../styles';
import { Lightbox, Tag, Tappable, TextAction } from '../common';
import { Photo } from './Photo';

interface PhotoStripProps {
    photos: string[];
    /** With it, the large view can choose the cover and remove a photo. */
    onChange?: (photos: string[]) => void;
}

export function PhotoStrip({ photos, onChange }: PhotoStripProps): ReactElement | null {
    const [viewed, setViewed] = useState<string | null>(null);
    const others = photos.filter((name) => name !== viewed);

    const handleChange = (changed: string[]): void => {
        onChange?.(changed);
        setViewed(null);
    };

    if (photos.length === 0) return null;
    return (
        <View style={[layout.wrap, styles.strip]}>
            {photos.map((name, index) => (
                <Tappable key={name} aria-label={`View photo ${index + 1}`} onPress={() => setViewed(name)}>
                    <Photo name={name} label={`Photo ${index + 1}`} style={styles.thumbnail} />
                    <View style={styles.cover}>{onChange && index === 0 && <Tag text="Cover" />}</View>
                </Tappable>
            ))}
            {viewed && (
                <Lightbox
                    title={`Photo ${photos.indexOf(viewed) + 1} of ${photos.length}`}
                    onClose={() => setViewed(null)}
                    actions={
                        onChange && (
                            <>
                                {viewed !== photos[0] && (
                                    <TextAction
                                        icon="star-outline"
                                        text="Make cover"
                                        ink="onNavy"
                                        onPress={() => handleChange([viewed, ...others])}
                                    />
                                )}
                                <TextAction icon="delete-outline" text="Remove" ink="onNavy" onPress={() => handleChange(others)} />
                            </>
                        )
                    }
                >
                    <Photo name={viewed} label="The photo, enlarged" fit="contain" style={layout.fill} />
                </Lightbox>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    strip: { rowGap: SPACE.sm },
    thumbnail: { width: 68, height: 68, borderRadius: RADIUS.control },
    cover: { position: 'absolute', left: SPACE.xs, bottom: SPACE.xs },
});
