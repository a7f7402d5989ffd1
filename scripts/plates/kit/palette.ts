/** Plates have one navy ground in both of the app's themes. */
export const INK = {
    ground: '#1b335c',
    panel: '#24426f',
    deep: '#0f1d36',
    rule: '#4d6690',
    text: '#ffffff',
    muted: '#c3cfe3',
    amber: '#f5a623',
    sky: '#7cc0ff',
    mint: '#6fdcb0',
    coral: '#ff8f78',
    lilac: '#c9a8ff',
    maple: '#f1dcb2',
    mapleSeam: '#e0c592',
    marking: '#6b4a1f',
    /** Darker inks, for what is drawn on maple. */
    rust: '#c2410c',
    cobalt: '#2f55c8',
    pine: '#0f7a5a',
    violet: '#7b3fc4',
} as const;
