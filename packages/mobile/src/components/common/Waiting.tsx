import { useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { layout, useAppTheme } from '../../styles';

const NOTICEABLE_MS = 300;

/** Blank at first: most reads finish before a spinner would be more than a flicker. */
export function Waiting(): ReactElement {
    const { ink } = useAppTheme();
    const [slow, setSlow] = useState(false);
    useEffect(() => {
        const timer = setTimeout(() => setSlow(true), NOTICEABLE_MS);
        return () => clearTimeout(timer);
    }, []);
    return (
        <View style={[layout.fill, layout.center]}>
            {slow && <ActivityIndicator aria-label="Loading" size="large" color={ink.primary} />}
        </View>
    );
}
