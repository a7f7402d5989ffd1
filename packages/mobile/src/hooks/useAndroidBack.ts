import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While something is open over a screen, Android's Back closes that and not the screen. */
export function useAndroidBack(onBack: () => void, active = true): void {
    const handleBack = useEffectEvent(() => {
        onBack();
        return true;
    });
    useEffect(() => {
        if (!active || Platform.OS !== 'android') return;
        const listener = BackHandler.addEventListener('hardwareBackPress', () => handleBack());
        return () => listener.remove();
    }, [active]);
}
