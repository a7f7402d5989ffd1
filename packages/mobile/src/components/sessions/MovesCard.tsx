import {
    describeMove,
    dotted,
    formatDayNear,
    formatLine,
    formatMoment,
    isOpening,
    withCarriedBalls,
    type Session,
} from '@downlane/shared';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBalls, useWording } from '../../hooks';
import { layout, RADIUS, SPACE, useAppTheme } from '../../styles';
import { AppText, Card, Dot, Tappable } from '../common';
import { LaneDiagram } from '../drawings';

interface MovesCardProps {
    session: Session;
    /** Its opening line is drawn dashed. */
    earlier?: Session | null;
}

export function MovesCard({ session, earlier }: MovesCardProps): ReactElement | null {
    const { ink } = useAppTheme();
    const { tag } = useBalls();
    const wording = useWording();
    const [lit, setLit] = useState<number | null>(null);
    if (session.moves.length === 0) return null;

    const moves = withCarriedBalls(session.moves);
    const lines = moves.map((line, index) => ({
        line,
        color: line.ballId ? tag(line.ballId).color : undefined,
        dimmed: lit !== null && lit !== index,
    }));
    const earlierOpening = earlier?.moves.find(isOpening);
    return (
        <Card title="Moves">
            <View style={layout.topRow}>
                <LaneDiagram lines={lines} dashed={earlierOpening} patternLengthFt={session.patternLengthFt} />
                <View style={styles.timeline}>
                    {lines.map(({ line, color }, index) => {
                        const detail = dotted(describeMove(line, moves[index - 1], wording), line.result && `“${line.result}”`);
                        return (
                            <Tappable
                                key={index}
                                role="checkbox"
                                aria-checked={lit === index}
                                onPress={() => setLit(lit === index ? null : index)}
                                style={[styles.move, lit === index && { backgroundColor: ink.highlight }]}
                            >
                                <AppText variant="caption">{dotted(formatMoment(line), !isOpening(line) && line.reason)}</AppText>
                                <View style={layout.row}>
                                    {color && <Dot color={color} />}
                                    <AppText variant="figure">{formatLine(line)}</AppText>
                                </View>
                                {detail !== '' && <AppText variant="caption">{detail}</AppText>}
                            </Tappable>
                        );
                    })}
                </View>
            </View>
            <AppText variant="caption">
                Dots are your feet / target / breakpoint; the curve is a sketch.
                {earlier && earlierOpening && ` Dashed: the ${formatDayNear(earlier.date, session.date)} opening.`}
            </AppText>
        </Card>
    );
}

const styles = StyleSheet.create({
    timeline: { flex: 1, marginRight: -SPACE.md },
    move: { paddingHorizontal: SPACE.xs, paddingVertical: SPACE.xs + 1, borderRadius: RADIUS.control },
});
