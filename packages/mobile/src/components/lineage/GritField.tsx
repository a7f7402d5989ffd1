import { COMMON_PADS, POLISHED_GRIT } from '@downlane/shared';
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { layout } from '../../styles';
import { Choice } from '../common';
import { TextField, type FieldProps } from '../forms';

export function GritField<Values extends FieldValues>(props: FieldProps<Values>): ReactElement {
    const { field } = useController(props);
    return (
        <>
            <TextField {...props} kind="whole" />
            <View style={layout.wrap}>
                {[...COMMON_PADS, POLISHED_GRIT].map((grit) => (
                    <Choice
                        key={grit}
                        text={grit === POLISHED_GRIT ? 'Polished' : String(grit)}
                        selected={field.value === String(grit)}
                        onPress={() => field.onChange(String(grit))}
                    />
                ))}
            </View>
        </>
    );
}
