import type { ReactElement } from 'react';
import { ActionMenu, Choice } from '../common';

interface MenuFilterProps<Value> {
    name: string;
    options: [value: Value, text: string][];
    value: Value | null;
    onChange: (value: Value | null) => void;
}

export function MenuFilter<Value extends string>({ name, options, value, onChange }: MenuFilterProps<Value>): ReactElement {
    const entries = [[null, `Any ${name.toLowerCase()}`] as const, ...options].map(([option, text]) => ({
        text,
        checked: option === value,
        onPress: () => onChange(option),
    }));
    const chosen = options.find(([option]) => option === value)?.[1] ?? value;
    return (
        <ActionMenu entries={entries}>
            {(open) => (
                <Choice
                    kind="menu"
                    text={chosen ?? name}
                    label={chosen ? `${name}: ${chosen}` : name}
                    selected={chosen !== null}
                    onPress={open}
                />
            )}
        </ActionMenu>
    );
}
