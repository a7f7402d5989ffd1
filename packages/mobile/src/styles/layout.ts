import { StyleSheet } from 'react-native';
import { MAX_WIDTH, SPACE } from './tokens';

/** Arrangements that most components need. */
export const layout = StyleSheet.create({
    fill: { flex: 1 },
    shrink: { flexShrink: 1 },
    dimmed: { opacity: 0.45 },
    center: { alignItems: 'center', justifyContent: 'center' },
    centerText: { textAlign: 'center' },
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
    wideRow: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
    topRow: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.sm },
    wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm },
    stack: { gap: SPACE.md },
    narrow: { width: '100%', maxWidth: MAX_WIDTH.form, alignSelf: 'center' },
    wide: { width: '100%', maxWidth: MAX_WIDTH.page, alignSelf: 'center' },
});
