import { ballUses, dotted, formatDayNear, formatLine, isOpening, NO_FIGURE, today, type Session } from '@downlane/shared';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useWording } from '../../hooks';
import { AppText } from '../common';

interface LastVisitProps {
    session: Session;
}

export function LastVisit({ session }: LastVisitProps): ReactElement {
    const { ballName } = useWording();
    const [opening, closing] = [session.moves.find(isOpening), session.moves.at(-1)];
    const balls = ballUses(session).filter(({ game, listed }) => game === null && listed);
    const lines = [
        dotted(
            session.games.map(({ score }) => score ?? NO_FIGURE).join(', '),
            balls.map(({ ballId }) => ballName(ballId)).join(', ')
        ),
        dotted(opening && `Opened ${formatLine(opening)}`, closing && closing !== opening && `Closed ${formatLine(closing)}`),
        session.notes && `“${session.notes}”`,
    ];
    return (
        <View>
            <AppText variant="label">Last time here, {formatDayNear(session.date, today())}</AppText>
            <AppText variant="caption" numberOfLines={6}>
                {lines.filter(Boolean).join('\n') || 'Nothing was recorded.'}
            </AppText>
        </View>
    );
}
