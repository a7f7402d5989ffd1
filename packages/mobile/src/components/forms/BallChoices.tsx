import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { BallTag } from '../../hooks';
import { layout } from '../../styles';
import { Choice } from '../common';

interface BallChoicesProps {
    balls: BallTag[];
    selected: readonly string[];
    onToggle: (ballId: string) => void;
}

export function BallChoices({ balls, selected, onToggle }: BallChoicesProps): ReactElement {
    return (
        <View style={layout.wrap}>
            {balls.map(({ id, name, color }) => (
                <Choice
                    key={id}
                    kind="checkbox"
                    text={name}
                    color={color}
                    selected={selected.includes(id)}
                    onPress={() => onToggle(id)}
                />
            ))}
        </View>
    );
}
