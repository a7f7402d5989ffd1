import { MD3DarkTheme, MD3LightTheme, useTheme, type MD3Theme } from 'react-native-paper';
import { AMBER, GRAY, GREEN, NAVY, RED } from './palette';
import { FONT } from './tokens';

export type Status = 'info' | 'success' | 'warning' | 'danger';

interface StatusColors {
    background: string;
    text: string;
    border: string;
}

const LIGHT = {
    page: GRAY[50],
    card: GRAY[0],
    raised: GRAY[0],
    rule: GRAY[100],
    faint: GRAY[200],
    text: GRAY[900],
    muted: GRAY[500],
    link: NAVY[500],
    primary: NAVY[800],
    onPrimary: GRAY[0],
    tint: NAVY[100],
    danger: RED[700],
    success: GREEN[700],
    highlight: AMBER[50],
    /** What is selected on a diagram. */
    accent: AMBER[500],
    onAccent: NAVY[800],
    /** The header and the scoreboard. */
    navy: NAVY[800],
    onNavy: GRAY[0],
    onNavyMuted: NAVY[200],
    navyRule: NAVY[600],
    plate: NAVY[700],
    backdrop: `${GRAY[900]}99`,
};

export type Ink = keyof typeof LIGHT;

const DARK: Record<Ink, string> = {
    ...LIGHT,
    page: GRAY[900],
    card: GRAY[800],
    raised: GRAY[750],
    rule: GRAY[700],
    faint: GRAY[600],
    text: GRAY[50],
    muted: GRAY[300],
    link: NAVY[300],
    primary: NAVY[200],
    onPrimary: NAVY[900],
    tint: NAVY[600],
    danger: RED[300],
    success: GREEN[300],
    highlight: AMBER[900],
    backdrop: '#000000a6',
};

const LIGHT_STATUSES: Record<Status, StatusColors> = {
    info: { background: NAVY[100], text: NAVY[500], border: NAVY[200] },
    success: { background: GREEN[100], text: GREEN[700], border: GREEN[300] },
    warning: { background: AMBER[100], text: AMBER[700], border: AMBER[300] },
    danger: { background: RED[100], text: RED[700], border: RED[300] },
};

const DARK_STATUSES: Record<Status, StatusColors> = {
    info: { background: NAVY[700], text: NAVY[200], border: NAVY[600] },
    success: { background: GREEN[900], text: GREEN[300], border: GREEN[700] },
    warning: { background: AMBER[800], text: AMBER[300], border: AMBER[800] },
    danger: { background: RED[900], text: RED[300], border: RED[700] },
};

export interface AppTheme extends MD3Theme {
    ink: Record<Ink, string>;
    statuses: Record<Status, StatusColors>;
}

/** Each weight of Barlow is a family of its own, so the weight is chosen by name. */
const FONTS = Object.fromEntries(
    Object.entries(MD3LightTheme.fonts).map(([name, font]) => {
        const fontFamily = /^(body|default)/.test(name) ? FONT.regular : FONT.semibold;
        return [name, { ...font, fontFamily, fontWeight: 'normal', letterSpacing: 0 }];
    })
) as MD3Theme['fonts'];

function themeOf(base: MD3Theme, ink: Record<Ink, string>, statuses: Record<Status, StatusColors>): AppTheme {
    const colors: MD3Theme['colors'] = {
        primary: ink.primary,
        onPrimary: ink.onPrimary,
        primaryContainer: ink.primary,
        onPrimaryContainer: ink.onPrimary,
        secondary: ink.muted,
        onSecondary: ink.card,
        secondaryContainer: ink.tint,
        onSecondaryContainer: ink.text,
        tertiary: ink.accent,
        onTertiary: ink.onAccent,
        tertiaryContainer: statuses.warning.background,
        onTertiaryContainer: statuses.warning.text,
        error: ink.danger,
        onError: ink.onPrimary,
        errorContainer: statuses.danger.background,
        onErrorContainer: statuses.danger.text,
        background: ink.card,
        onBackground: ink.text,
        surface: ink.card,
        onSurface: ink.text,
        surfaceVariant: ink.rule,
        onSurfaceVariant: ink.muted,
        surfaceDisabled: ink.rule,
        onSurfaceDisabled: GRAY[400],
        outline: GRAY[400],
        outlineVariant: ink.rule,
        inverseSurface: NAVY[600],
        inverseOnSurface: ink.onNavy,
        inversePrimary: AMBER[300],
        shadow: GRAY[900],
        scrim: GRAY[900],
        backdrop: ink.backdrop,
        elevation: {
            level0: 'transparent',
            level1: ink.card,
            level2: ink.raised,
            level3: ink.raised,
            level4: ink.raised,
            level5: ink.raised,
        },
    };
    return { ...base, colors, fonts: FONTS, animation: { scale: 0.6 }, ink, statuses };
}

export const THEMES = { light: themeOf(MD3LightTheme, LIGHT, LIGHT_STATUSES), dark: themeOf(MD3DarkTheme, DARK, DARK_STATUSES) };

export const useAppTheme: () => AppTheme = useTheme<AppTheme>;
