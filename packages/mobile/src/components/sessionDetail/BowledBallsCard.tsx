import { dotted, plural, type BowledBall } from '@downlane/shared';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useBalls } from '../../hooks';
import { ballHref } from '../../utils/navigation';
import { Card, ListRow } from '../common';
import { BallIcon } from '../drawings';

interface BowledBallsCardProps {
    balls: BowledBall[];
}

export function BowledBallsCard({ balls }: BowledBallsCardProps): ReactElement | null {
    const { tag } = useBalls();
    if (balls.length === 0) return null;
    return (
        <Card title="Balls, as bowled">
            {balls.map(({ ballId, listed, games, surface }) => (
                <ListRow
                    key={ballId}
                    picture={<BallIcon color={tag(ballId).color} size={32} />}
                    title={tag(ballId).name}
                    caption={dotted(
                        !listed && 'Spares only',
                        surface && `${surface.grit} grit${surface.polished ? ', polished' : ''}`,
                        surface && plural(games, 'game'),
                        surface && listed && `${surface.gamesSinceResurface} since resurface`
                    )}
                    onPress={surface ? () => router.navigate(ballHref(ballId)) : undefined}
                />
            ))}
        </Card>
    );
}
