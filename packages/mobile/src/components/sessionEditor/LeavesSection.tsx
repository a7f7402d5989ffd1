import { dotted, isPinByPin, leaveName, type SpareLeave } from '@downlane/shared';
import { useState, type ReactElement } from 'react';
import { useWording } from '../../hooks';
import { AppText, Card, TextAction } from '../common';
import { PinRack } from '../drawings';
import { EntryRow } from './EntryRow';
import { LeaveSheet } from './LeaveSheet';
import type { SectionProps } from './sessionFields';
import { useEntryList } from './useEntryList';

export function LeavesSection({ form }: SectionProps): ReactElement {
    const { ballName } = useWording();
    const { entries: leaves, put, remove } = useEntryList(form, 'leaves');
    const [editing, setEditing] = useState<{ index: number; leave: SpareLeave } | null>(null);
    const games = form.getValues('games');
    const typedGames = games.flatMap((game, index) => (isPinByPin(game) ? [] : [index + 1]));

    const handleAdd = (): void => {
        const { game, ballId } = leaves.at(-1) ?? { game: null, ballId: form.getValues('ballIds')[0] ?? null };
        setEditing({ index: leaves.length, leave: { game, ballId, pins: [], converted: false } });
    };

    return (
        <Card title="Spare leaves" action={<TextAction text="Add leave" onPress={handleAdd} />}>
            {games.some(isPinByPin) && <AppText variant="caption">The leaves of a pin-by-pin game come from its pins.</AppText>}
            {leaves.map((leave, index) => (
                <EntryRow
                    key={index}
                    picture={<PinRack pins={leave.pins} />}
                    title={leaveName(leave.pins)}
                    caption={dotted(
                        leave.converted ? 'Converted' : 'Missed',
                        leave.game !== null && `Game ${leave.game}`,
                        leave.ballId && ballName(leave.ballId)
                    )}
                    onPress={() => setEditing({ index, leave })}
                    onRemove={() => remove(index)}
                />
            ))}
            {editing && (
                <LeaveSheet
                    leave={editing.leave}
                    games={typedGames}
                    onSave={(leave) => put(editing.index, leave)}
                    onClose={() => setEditing(null)}
                />
            )}
        </Card>
    );
}
