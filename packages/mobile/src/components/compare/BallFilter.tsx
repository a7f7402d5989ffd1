import { MAX_COMPARED_BALLS, plural, toggle } from '@downlane/shared';
import { useState, type ReactElement } from 'react';
import { useBalls, useNotify } from '../../hooks';
import { AppButton, AppText, Choice, Sheet, TextAction } from '../common';
import { BallChoices } from '../forms';

interface BallFilterProps {
    ballIds: string[];
    onChange: (ballIds: string[]) => void;
}

export function BallFilter({ ballIds, onChange }: BallFilterProps): ReactElement {
    const { all } = useBalls();
    const notify = useNotify();
    const [open, setOpen] = useState(false);
    const picked = ballIds.length > 0;

    const handleToggle = (ballId: string): void => {
        const toggled = toggle(ballIds, ballId);
        if (toggled.length > MAX_COMPARED_BALLS) notify(`Up to ${MAX_COMPARED_BALLS} balls can be compared at once.`);
        else onChange(toggled);
    };

    return (
        <>
            <Choice
                kind="menu"
                text={picked ? plural(ballIds.length, 'ball') : 'Balls'}
                selected={picked}
                onPress={() => setOpen(true)}
            />
            {open && (
                <Sheet
                    title="Balls"
                    onClose={() => setOpen(false)}
                    action={<AppButton text="Done" onPress={() => setOpen(false)} />}
                >
                    <AppText variant="caption">
                        {all.length > 0
                            ? `Pick up to ${MAX_COMPARED_BALLS}. With none picked, every game counts.`
                            : 'Your arsenal has no balls yet.'}
                    </AppText>
                    <BallChoices balls={all} selected={ballIds} onToggle={handleToggle} />
                    <TextAction icon="filter-off-outline" text="Any ball" onPress={() => onChange([])} />
                </Sheet>
            )}
        </>
    );
}
