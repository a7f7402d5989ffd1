import type { TextStyle } from 'react-native';

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const RADIUS = { sheet: 20, card: 12, control: 8, tag: 6 } as const;

/** The least that a thumb can hit. */
export const TOUCH = 44;
export const HEADER_HEIGHT = 56;
/** Room under a list for the floating button. */
export const FAB_CLEARANCE = 88;
export const MAX_WIDTH = { dialog: 420, form: 600, page: 1100 } as const;

export const FONT = { regular: 'Barlow_400Regular', semibold: 'Barlow_600SemiBold', bold: 'Barlow_700Bold' } as const;

const TABULAR: TextStyle = { fontFamily: FONT.bold, fontVariant: ['tabular-nums'] };

export const TYPE = {
    headline: { fontFamily: FONT.semibold, fontSize: 22, lineHeight: 28 },
    title: { fontFamily: FONT.semibold, fontSize: 17, lineHeight: 22 },
    subtitle: { fontFamily: FONT.semibold, fontSize: 15, lineHeight: 20 },
    reading: { fontFamily: FONT.regular, fontSize: 17, lineHeight: 25 },
    body: { fontFamily: FONT.regular, fontSize: 15, lineHeight: 20 },
    label: { fontFamily: FONT.semibold, fontSize: 14, lineHeight: 19 },
    caption: { fontFamily: FONT.regular, fontSize: 13, lineHeight: 17 },
    tag: { fontFamily: FONT.semibold, fontSize: 12, lineHeight: 16 },
    figure: { ...TABULAR, fontSize: 16, lineHeight: 21 },
    figureLarge: { ...TABULAR, fontSize: 20, lineHeight: 24 },
    figureHero: { ...TABULAR, fontSize: 26, lineHeight: 31 },
} satisfies Record<string, TextStyle>;
