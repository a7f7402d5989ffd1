import type { ReactElement } from 'react';

/** The one source of a plate's text and figure. */
export interface PlateSource {
    title: string;
    /** 80 to 160 words. Line breaks and indentation are folded into spaces; a blank line starts a paragraph. */
    body: string;
    /** The figure in words, for screen readers. */
    description: string;
    related: string[];
    /** Leaves that open this plate from Compare, such as "3-10". Each leave belongs to one plate. */
    leaves?: string[];
    figure: ReactElement;
}
