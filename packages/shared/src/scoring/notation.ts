import { nextTurn, type Frame } from './frames';

const FELLED_BY_SYMBOL: Record<string, number> = { X: 10, '/': 10, '-': 0, F: 0 };

/** Frames from score-sheet marks such as "X 7/ 9-". Marks give counts and not pins, so the lowest numbers fall first. */
export function framesFromMarks(marks: string, ballId: string | null = null): Frame[] {
    return marks.split(' ').map((symbols, index) => {
        const frame: Frame = [];
        for (const symbol of symbols) {
            const turn = nextTurn(frame, index + 1);
            if (!turn) throw new Error(`"${symbols}" is too many balls for frame ${index + 1}`);
            frame.push({ standing: turn.standing.slice(FELLED_BY_SYMBOL[symbol] ?? Number(symbol)), foul: symbol === 'F', ballId });
        }
        return frame;
    });
}
