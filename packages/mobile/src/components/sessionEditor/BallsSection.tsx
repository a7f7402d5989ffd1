import { isBallOnRecord, toggle } from '@downlane/shared';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useAction, useAsk, useBalls } from '../../hooks';
import { AppText, Card } from '../common';
import { BallChoices, fill } from '../forms';
import type { SectionProps } from './sessionFields';

export function BallsSection({ form }: SectionProps): ReactElement {
    const ballIds = useWatch({ control: form.control, name: 'ballIds' });
    const [namedAtFirst] = useState(ballIds);
    const ask = useAsk();
    const { offer, tag } = useBalls();
    const balls = offer(namedAtFirst);

    /** A ball that moves or pins name can leave only by handing them to another. */
    const handOver = async (ballId: string): Promise<boolean> => {
        const { games, moves, leaves } = form.getValues();
        const heir = ballIds.findLast((other) => other !== ballId);
        const named = `This session's moves or pins name ${tag(ballId).name}.`;
        if (!heir)
            return ask({
                title: 'Pick another ball first',
                message: `${named} Pick the ball that takes its place, then try again.`,
            });
        if (!(await ask({ title: `Replace it with ${tag(heir).name}?`, message: named, proceed: 'Replace' }))) return false;

        const swap = <T extends { ballId: string | null }>(item: T): T =>
            item.ballId === ballId ? { ...item, ballId: heir } : item;
        games.forEach(({ frames }, index) =>
            form.setValue(
                `games.${index}.frames`,
                frames.map((frame) => frame.map(swap))
            )
        );
        fill(form, { moves: moves.map(swap), leaves: leaves.map(swap) });
        return true;
    };

    // A ball that joins or leaves the session does so in the games that were narrowed by hand as well.
    const handleToggle = useAction(async (ballId: string) => {
        const joins = !ballIds.includes(ballId);
        if (!joins && isBallOnRecord(form.getValues(), ballId) && !(await handOver(ballId))) return;
        form.getValues('games').forEach((game, index) => {
            if (game.ballIds?.includes(ballId) === !joins) form.setValue(`games.${index}.ballIds`, toggle(game.ballIds, ballId));
        });
        fill(form, { ballIds: toggle(ballIds, ballId) });
    });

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
