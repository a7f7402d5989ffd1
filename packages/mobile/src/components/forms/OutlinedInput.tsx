import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { memo, useContext, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TextInput } from 'react-native-paper';
import { RADIUS } from '../../styles';
import { InSheetContext } from '../common';
import { FIELD_HEIGHT } from './field';

type InputProps = ComponentProps<typeof TextInput>;

export type InputKind = keyof typeof KINDS;

const KINDS = {
    name: { autoCapitalize: 'words' },
    sentence: {},
    notes: { multiline: true, style: { minHeight: 2 * FIELD_HEIGHT } },
    whole: { inputMode: 'numeric', selectTextOnFocus: true },
    decimal: { inputMode: 'decimal', selectTextOnFocus: true },
    figures: { keyboardType: 'numbers-and-punctuation', autoCorrect: false },
} satisfies Record<string, InputProps>;

const renderInSheet: InputProps['render'] = ({ ref, ...props }) => <BottomSheetTextInput {...props} ref={(input) => ref(input)} />;

/** Paper's input is costly to draw, and a session can have forty, so each is redrawn only when its own props change. */
export const OutlinedInput = memo(function OutlinedInput({ kind, ...props }: InputProps & { kind: InputKind }): ReactElement {
    const render = useContext(InSheetContext) ? renderInSheet : undefined;
    return (
        <TextInput mode="outlined" render={render} outlineStyle={styles.outline} style={styles.input} {...KINDS[kind]} {...props} />
    );
});

const styles = StyleSheet.create({
    // Paper draws the outline two points taller than this.
    input: { height: FIELD_HEIGHT - 2 },
    outline: { borderRadius: RADIUS.control },
});
