import { formatSpan } from '@downlane/shared';
import { useState, type ReactElement } from 'react';
import { Choice } from '../common';
import { SpanSheet, type SpanSheetProps } from './SpanSheet';

interface SpanFilterProps<End> extends Omit<SpanSheetProps<End>, 'onClose'> {
    name: string;
    format: (end: End) => string;
}

/** A filter chip that shows its range, and opens a sheet to set it. */
export function SpanFilter<End>({ name, format, ...sheet }: SpanFilterProps<End>): ReactElement {
    const [open, setOpen] = useState(false);
    const range = formatSpan(sheet.span, format);
    return (
        <>
            <Choice kind="menu" text={range ? `${name} ${range}` : name} selected={range !== null} onPress={() => setOpen(true)} />
            {open && <SpanSheet {...sheet} onClose={() => setOpen(false)} />}
        </>
    );
}
