import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { TextField } from '../forms';
import type { SectionProps } from './sessionFields';

interface ScoreFieldProps extends SectionProps {
    index: number;
    label: string;
    style?: StyleProp<ViewStyle>;
}

export function ScoreField({ form, index, ...look }: ScoreFieldProps): ReactElement {
    return (
        <TextField
            {...look}
            control={form.control}
            name={`games.${index}.score`}
            affects={`games.${index}.strikes`}
            spokenLabel={`Game ${index + 1} score`}
            kind="whole"
        />
    );
}
