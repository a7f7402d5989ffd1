import { toggle } from '@downlane/shared';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useBalls } from '../../hooks';
import { AppText, Card } from '../common';
import { BallChoices, fill } from '../forms';
import type { SectionProps } from './sessionFields';

export function BallsSection({ form }: SectionProps): ReactElement {
    const ballIds = useWatch({ control: form.control, name: 'ballIds' });
    const [namedAtFirst] = useState(ballIds);
    const balls = useBalls().offer(namedAtFirst);

    // A ball that joins or leaves the session does so in the games that were narrowed by hand as well.
    const handleToggle = (ballId: string): void => {
        const joins = !ballIds.includes(ballId);
        form.getValues('games').forEach((game, index) => {
            if (game.ballIds && game.ballIds.includes(ballId) !== joins)
                form.setValue(`games.${index}.ballIds`, toggle(game.ballIds, ballId));
        });
        fill(form, { ballIds: toggle(ballIds, ballId) });
    };

    return (
        <Card title="Balls">
            <AppText variant="caption">
                {balls.length === 0
                    ? 'Balls that you add to your arsenal can be picked here.'
                    : 'Each gets every game, unless your moves or the games above narrow that. A spare ball is named at its leaves.'}
            </AppText>
            {balls.length > 0 && <BallChoices balls={balls} selected={ballIds} onToggle={handleToggle} />}
        </Card>
    );
}
