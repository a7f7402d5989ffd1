import type { DayChooserProps } from '@downlane/mobile/src/services/types';
import { FONT, SPACE, TYPE, useAppTheme } from '@downlane/mobile/src/styles';
import type { CSSProperties, ReactElement } from 'react';

const STYLE: CSSProperties = {
    flex: 1,
    minWidth: 0,
    padding: `0 ${SPACE.xs}px 0 ${SPACE.md}px`,
    border: 0,
    background: 'none',
    fontFamily: FONT.regular,
    fontSize: TYPE.figure.fontSize,
};

export function DateInput({ label, value, onChange }: DayChooserProps): ReactElement {
    const { dark, ink } = useAppTheme();
    return (
        <input
            type="date"
            aria-label={label}
            value={value ?? ''}
            onChange={({ target }) => onChange(target.value || null)}
            style={{ ...STYLE, color: ink.text, colorScheme: dark ? 'dark' : 'light' }}
        />
    );
}
