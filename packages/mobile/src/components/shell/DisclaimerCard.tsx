import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAction, useSettings } from '../../hooks';
import { useSaveSettingsMutation } from '../../state';
import { layout, SPACE } from '../../styles';
import { AppText, Card, TextAction } from '../common';

export const DISCLAIMER =
    'Downlane only records your observations. It does not replace a coach or pro shop for technique, drilling or equipment decisions.';

export function DisclaimerCard(): ReactElement | null {
    const { disclaimerSeen } = useSettings();
    const [saveSettings] = useSaveSettingsMutation();
    const handleDismiss = useAction(() => saveSettings({ disclaimerSeen: true }).unwrap());
    if (disclaimerSeen) return null;
    return (
        <Card highlighted style={[layout.wideRow, styles.card]}>
            <AppText style={layout.fill}>{DISCLAIMER}</AppText>
            <TextAction text="Got it" onPress={handleDismiss} />
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { margin: SPACE.lg, marginBottom: 0 },
});
