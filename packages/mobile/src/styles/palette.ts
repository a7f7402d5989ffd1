export const NAVY = {
    50: '#eef2f9',
    100: '#dce5f4',
    200: '#b4c8ec',
    300: '#93b4ee',
    500: '#24509c',
    600: '#2a4270',
    700: '#1b335c',
    800: '#16294a',
    900: '#111d33',
} as const;

export const GRAY = {
    0: '#ffffff',
    50: '#f5f6f9',
    100: '#e7eaf0',
    200: '#d5dae4',
    300: '#a9b3c5',
    400: '#7f8aa0',
    500: '#5a657a',
    600: '#39455c',
    700: '#29344a',
    750: '#202b40',
    800: '#182133',
    900: '#0e1420',
} as const;

export const AMBER = {
    50: '#fff8e8',
    100: '#feefc7',
    300: '#f8d488',
    500: '#f5a623',
    700: '#854a06',
    800: '#4a3612',
    900: '#2a2418',
} as const;
export const RED = { 100: '#fde3e1', 300: '#f7a9a2', 700: '#b3241c', 900: '#4a1c1c' } as const;
export const GREEN = { 100: '#dcf4e4', 300: '#86dba6', 700: '#166e3a', 900: '#143a27' } as const;

/** The lane looks the same in both themes. */
export const LANE_COLORS = {
    wood: '#f1dcb2',
    seam: '#e2c894',
    oil: '#7d93b540',
    marking: '#6b4a1f',
    ink: NAVY[800],
    pin: GRAY[0],
} as const;
