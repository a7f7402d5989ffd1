import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useBalls } from '../../hooks';
import { layout } from '../../styles';
import { ActionMenu, Choice } from '../common';

interface BallMenuProps {
    label: string;
    ballId: string | null;
    onPick: (ballId: string) => void;
}

export function BallMenu({ label, ballId, onPick }: BallMenuProps): ReactElement | null {
    const { offer, tag } = useBalls();
    const entries = offer([ballId]).map(({ id, name, color }) => ({
        text: name,
        color,
        checked: id === ballId,
        onPress: () => onPick(id),
    }));
    const { name, color } = ballId ? tag(ballId) : { name: 'No ball', color: undefined };
    if (entries.length === 0) return null;
    return (
        <View style={layout.shrink}>
            <ActionMenu entries={entries}>
                {(open) => <Choice kind="menu" text={name} label={`${label}: ${name}`} color={color} onPress={open} />}
            </ActionMenu>
        </View>
    );
}
