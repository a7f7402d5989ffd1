import {
    byFrame,
    dotted,
    firstLine,
    formatLine,
    formatMoment,
    isOpening,
    moveAfter,
    nameKey,
    type Move,
    type Session,
} from '@downlane/shared';
import { useState, type ReactElement } from 'react';
import { useWording } from '../../hooks';
import { Card, TextAction } from '../common';
import { fill } from '../forms';
import { MoveSheet } from '../sessions';
import { EntryRow } from './EntryRow';
import type { SectionProps } from './sessionFields';
import { useEntryList } from './useEntryList';

interface MovesSectionProps extends SectionProps {
    recent: Session[];
}

export function MovesSection({ form, recent }: MovesSectionProps): ReactElement {
    const { ballName } = useWording();
    const { entries: moves, put, remove } = useEntryList(form, 'moves');
    const [editing, setEditing] = useState<{ index: number; move: Move } | null>(null);

    const handleAdd = (): void => {
        const { ballIds, games, venue } = form.getValues();
        const openings = recent
            .filter((earlier) => nameKey(earlier.venue) === nameKey(venue))
            .flatMap((earlier) => earlier.moves.filter(isOpening));
        const last = moves.at(-1);
        setEditing({
            index: moves.length,
            move: last ? moveAfter(last, games.length) : firstLine(ballIds[0] ?? null, openings[0]),
        });
    };

    const handleSave = (index: number, move: Move): void => {
        put(index, move);
        fill(form, { moves: [...form.getValues('moves')].sort(byFrame) });
    };

    return (
        <Card title="Moves" action={<TextAction text={moves.length === 0 ? 'Add opening line' : 'Add move'} onPress={handleAdd} />}>
            {moves.map((move, index) => (
                <EntryRow
                    key={index}
                    title={formatLine(move)}
                    caption={dotted(formatMoment(move), move.ballId && ballName(move.ballId), move.result)}
                    onPress={() => setEditing({ index, move })}
                    onRemove={() => remove(index)}
                />
            ))}
            {editing && (
                <MoveSheet
                    move={editing.move}
                    games={form.getValues('games').length}
                    onSave={(move) => handleSave(editing.index, move)}
                    onClose={() => setEditing(null)}
                />
            )}
        </Card>
    );
}
