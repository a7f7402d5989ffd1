import { newDrill, type DrillDetails } from '@downlane/shared';
import { useState, type ReactElement } from 'react';
import { AppButton, Awaited, CreateButton, Prompt } from '../../src/components/common';
import { DrillSheet, PracticeQueue } from '../../src/components/practice';
import { TabScreen } from '../../src/components/shell';
import { useKept, useWhileFocused } from '../../src/hooks';
import { useDrillsQuery } from '../../src/state';
import { newId } from '../../src/utils/newId';

export default function PracticeRoute(): ReactElement {
    const drills = useKept(useDrillsQuery(undefined, useWhileFocused()));
    const [editing, setEditing] = useState<{ drill: DrillDetails; saved: boolean } | null>(null);
    const handleAdd = (): void => setEditing({ drill: newDrill(newId()), saved: false });
    return (
        <TabScreen title="Practice">
            <Awaited read={drills}>
                {(data) =>
                    data.length > 0 ? (
                        <>
                            <PracticeQueue drills={data} onEdit={(drill) => setEditing({ drill, saved: true })} />
                            <CreateButton label="Add drill" onPress={handleAdd} />
                        </>
                    ) : (
                        <Prompt icon="bullseye-arrow" text="No drills yet. Queue your first one.">
                            <AppButton icon="plus" text="Add drill" onPress={handleAdd} />
                        </Prompt>
                    )
                }
            </Awaited>
            {editing && <DrillSheet {...editing} onClose={() => setEditing(null)} />}
        </TabScreen>
    );
}
