import type { ReactElement } from 'react';
import { entriesOf } from '../../utils/entriesOf';
import { ActionMenu } from './ActionMenu';
import type { GlyphName } from './Glyph';
import { IconAction } from './IconAction';
import { TextAction } from './TextAction';

interface OptionMenuProps<Value extends string> {
    label: string;
    labels: Record<Value, string>;
    value: Value;
    onChange: (value: Value) => void;
    /** The menu opens from the chosen option's name, unless one of these is given. */
    text?: string;
    icon?: GlyphName;
}

/** Picks one row of a label table. */
export function OptionMenu<Value extends string>({
    label,
    labels,
    value,
    onChange,
    icon,
    text = labels[value],
}: OptionMenuProps<Value>): ReactElement {
    const entries = entriesOf(labels).map(([option, name]) => ({
        text: name,
        checked: option === value,
        onPress: () => onChange(option),
    }));
    const spoken = `${label}: ${labels[value]}`;
    return (
        <ActionMenu entries={entries}>
            {(open) =>
                icon ? (
                    <IconAction icon={icon} label={spoken} ink="muted" onPress={open} />
                ) : (
                    <TextAction opensMenu text={text} label={spoken} onPress={open} />
                )
            }
        </ActionMenu>
    );
}
