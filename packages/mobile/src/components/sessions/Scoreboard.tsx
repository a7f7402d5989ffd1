import { FRAMES_PER_GAME, scoreSheet, type Frame, type SheetFrame } from '@downlane/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, TYPE, useAppTheme } from '../../styles';
import { AppText, Tappable } from '../common';

interface ScoreboardProps {
    frames: Frame[];
    /** The frame being entered. */
    current?: number;
    onFramePress?: (frame: number) => void;
}

const SPOKEN_MARKS: Record<string, string> = { X: 'strike', '/': 'spare', '-': 'miss', F: 'foul' };
/** Ten frames across a phone leave no room for larger text. */
const FIXED_SIZE = { maxFontSizeMultiplier: 1.1, numberOfLines: 1 };

function speak({ marks, total }: SheetFrame, number: number): string {
    const balls = marks.map(({ symbol, split }) => `${SPOKEN_MARKS[symbol] ?? symbol}${split ? ' split' : ''}`);
    return `Frame ${number}: ${[...balls, ...(total === null ? [] : [`total ${total}`])].join(', ') || 'not bowled'}`;
}

export function Scoreboard({ frames, current, onFramePress }: ScoreboardProps): ReactElement {
    const { ink } = useAppTheme();
    return (
        <View style={[styles.board, { backgroundColor: ink.navyRule }]}>
            {scoreSheet(frames).frames.map((frame, index) => {
                const number = index + 1;
                const lit = number === current;
                const textInk = lit ? 'onAccent' : 'onNavy';
                const cell = {
                    'aria-label': speak(frame, number),
                    style: [
                        styles.frame,
                        number === FRAMES_PER_GAME && styles.tenth,
                        { backgroundColor: lit ? ink.accent : ink.navy },
                    ],
                    children: (
                        <>
                            <AppText {...FIXED_SIZE} variant="tag" ink={lit ? 'onAccent' : 'onNavyMuted'} style={styles.number}>
                                {number}
                            </AppText>
                            <View style={styles.marks}>
                                {frame.marks.map(({ symbol, split }, ball) => (
                                    <AppText
                                        key={ball}
                                        {...FIXED_SIZE}
                                        variant="label"
                                        ink={textInk}
                                        style={split && [styles.split, { borderColor: lit ? ink.onAccent : ink.accent }]}
                                    >
                                        {symbol}
                                    </AppText>
                                ))}
                            </View>
                            <AppText {...FIXED_SIZE} variant="figure" ink={textInk} style={styles.total}>
                                {frame.total}
                            </AppText>
                        </>
                    ),
                };
                return onFramePress ? (
                    <Tappable key={number} {...cell} onPress={() => onFramePress(number)} />
                ) : (
                    <View key={number} {...cell} accessible role="group" />
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    board: { flexDirection: 'row', gap: 1, borderRadius: RADIUS.control, overflow: 'hidden' },
    frame: { flex: 1, alignItems: 'center', paddingVertical: SPACE.xs - 1 },
    tenth: { flex: 1.45 },
    number: { fontFamily: TYPE.caption.fontFamily },
    marks: { flexDirection: 'row', alignItems: 'center', gap: 2, height: 20 },
    split: {
        width: 16,
        height: 16,
        borderWidth: 1,
        borderRadius: 8,
        fontSize: TYPE.tag.fontSize,
        lineHeight: 13,
        textAlign: 'center',
    },
    total: { height: 21, fontSize: TYPE.label.fontSize },
});
