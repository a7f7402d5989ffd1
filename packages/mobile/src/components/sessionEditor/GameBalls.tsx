import { distinct, listedBalls, toggle } from '@downlane/shared';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useBalls, useNotify } from '../../hooks';
import { BallChoices } from '../forms';
import type { SectionProps } from './sessionFields';

interface GameBallsProps extends SectionProps {
    index: number;
}

/** Narrows the session's balls to those used in one game. */
export function GameBalls({ form, index }: GameBallsProps): ReactElement | null {
    const { control } = form;
    const { tag } = useBalls();
    const notify = useNotify();
    const { field } = useController({ control, name: `games.${index}.ballIds` });
    const [ballIds, moves] = useWatch({ control, name: ['ballIds', 'moves'] });

    const listed = listedBalls({ ballIds, moves, games: form.getValues('games') }, index + 1);
    const offered = distinct([...ballIds, ...moves.map(({ ballId }) => ballId), ...listed]);

    const handleToggle = (ballId: string): void => {
        const inMove = moves.some((move) => move.game === index + 1 && move.ballId === ballId);
        if (inMove) notify(`A move in this game names ${tag(ballId).name}, so it stays listed.`);
        else field.onChange(toggle(listed, ballId));
    };

    if (offered.length === 0) return null;
    return <BallChoices balls={offered.map(tag)} selected={listed} onToggle={handleToggle} />;
}
