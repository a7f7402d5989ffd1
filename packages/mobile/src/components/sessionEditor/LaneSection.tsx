import { distinctBy, dotted, formatPattern, nameKey, sessionFormValues, type Session } from '@downlane/shared';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useWording } from '../../hooks';
import { AppText, Card, Choice, ChoiceStrip, TextAction } from '../common';
import { FieldRow, fill, TextField } from '../forms';
import type { SectionProps } from './sessionFields';

interface LaneSectionProps extends SectionProps {
    recent: Session[];
}

const FIELDS = ['lanePair', 'patternLabel', 'patternLengthFt'] as const;
const PATTERNS_OFFERED = 5;

export function LaneSection({ form, recent }: LaneSectionProps): ReactElement {
    const { control } = form;
    const unit = form.getValues('lengthUnit');
    const wording = useWording();
    const [, label, length] = useWatch({ control, name: FIELDS });
    const [unfolded, setUnfolded] = useState(() => form.getValues(FIELDS).some(Boolean));

    if (!unfolded) {
        const filled = dotted(label, length && `${length} ${unit}`);
        const verb = filled ? 'Edit' : 'Add';
        return (
            <Card
                title="Lanes and pattern"
                action={<TextAction text={verb} label={`${verb} lanes and pattern`} onPress={() => setUnfolded(true)} />}
            >
                {filled !== '' && <AppText>{filled}</AppText>}
            </Card>
        );
    }

    const handlePick = (earlier: Session): void => {
        const { patternLabel, patternLengthFt } = sessionFormValues(earlier, unit);
        fill(form, { patternLabel, patternLengthFt });
    };

    const withPattern = recent.filter(({ patternLabel }) => patternLabel !== null);
    const patterns = distinctBy(withPattern, (earlier) => nameKey(formatPattern(earlier, wording))).slice(0, PATTERNS_OFFERED);
    return (
        <Card title="Lanes and pattern">
            {patterns.length > 0 && (
                <ChoiceStrip>
                    {patterns.map((earlier) => (
                        <Choice
                            key={earlier.id}
                            icon="history"
                            text={formatPattern(earlier, wording)}
                            onPress={() => handlePick(earlier)}
                        />
                    ))}
                </ChoiceStrip>
            )}
            <TextField control={control} name="patternLabel" label="Oil pattern" kind="name" />
            <FieldRow>
                <TextField
                    control={control}
                    name="patternLengthFt"
                    label={`Length (${unit})`}
                    spokenLabel={`Pattern length (${unit})`}
                    kind="decimal"
                />
                <TextField control={control} name="lanePair" label="Lane pair" placeholder="23-24" kind="figures" />
            </FieldRow>
        </Card>
    );
}
