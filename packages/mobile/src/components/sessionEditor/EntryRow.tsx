import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, SPACE } from '../../styles';
import { IconAction, ListRow, type ListRowProps } from '../common';

interface EntryRowProps extends ListRowProps {
    onRemove: () => void;
}

export function EntryRow({ onRemove, ...row }: EntryRowProps): ReactElement {
    return (
        <View style={[layout.row, styles.row]}>
            <View style={layout.fill}>
                <ListRow {...row} />
            </View>
            <IconAction icon="delete-outline" label={`Remove ${row.title}`} ink="muted" onPress={onRemove} />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { marginRight: -SPACE.sm },
});
