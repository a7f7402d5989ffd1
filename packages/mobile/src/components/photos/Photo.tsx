import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { View, type ImageStyle, type StyleProp } from 'react-native';
import { usePhotoUriQuery } from '../../state';
import { layout, useAppTheme } from '../../styles';
import { Glyph } from '../common';

interface PhotoProps {
    name: string;
    label: string;
    fit?: 'cover' | 'contain';
    style: StyleProp<ImageStyle>;
}

export function Photo({ name, label, fit = 'cover', style }: PhotoProps): ReactElement {
    const { ink } = useAppTheme();
    const { currentData: uri, isError } = usePhotoUriQuery(name);
    const [brokenName, setBrokenName] = useState<string>();

    if (uri === null || isError || brokenName === name) {
        return (
            <View accessible role="img" aria-label="Photo missing" style={[layout.center, style, { backgroundColor: ink.rule }]}>
                <Glyph name="image-off-outline" />
            </View>
        );
    }
    if (uri === undefined) return <View style={style} />;
    return (
        <Image
            source={{ uri }}
            accessibilityLabel={label}
            contentFit={fit}
            cachePolicy="memory"
            onError={() => setBrokenName(name)}
            style={style}
        />
    );
}
