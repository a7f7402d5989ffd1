import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../../styles';

interface FieldRowProps {
    children: ReactNode;
}

/** Fields side by side, in equal widths. */
export function FieldRow({ children }: FieldRowProps): ReactElement {
    return (
        <View style={layout.topRow}>{Children.map(children, (field) => field && <View style={layout.fill}>{field}</View>)}</View>
    );
}
