import { useState, type ReactElement } from 'react';
import { AppText, Card, TextAction } from '../common';

const FORMULAS = {
    Average: 'The mean of the scored games. A ball gets the games in which it is listed, so one game can count for two balls.',
    Strikes:
        'Strikes over full racks thrown at, in games with strikes logged. A typed game is taken as 11 racks, or 12 from 11 strikes up, and ~ marks a figure that rests on that.',
    Spares: 'Leaves converted over leaves attempted. A ball gets the leaves of its games, whatever was thrown at them, and those it was thrown at.',
    'Feet / target': 'The pair that was in use with the ball in the most games. A tie goes to the latest.',
};

export function FormulaNote(): ReactElement {
    const [open, setOpen] = useState(false);
    if (!open) return <TextAction icon="information-outline" text="How these are counted" onPress={() => setOpen(true)} />;
    return (
        <Card title="How these are counted">
            {Object.entries(FORMULAS).map(([figure, formula]) => (
                <AppText key={figure} ink="muted">
                    <AppText variant="subtitle">{figure}. </AppText>
                    {formula}
                </AppText>
            ))}
        </Card>
    );
}
