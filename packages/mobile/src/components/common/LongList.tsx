import type { ReactElement, Ref } from 'react';
import { FlatList, type FlatListProps } from 'react-native';

interface LongListProps<Item> extends FlatListProps<Item> {
    ref?: Ref<FlatList<Item>>;
}

/**
 * Mounts only the rows within two screens of the one in view. It is not a FlashList, which measures
 * its rows as empty while their screen is hidden, and then mounts all of them.
 */
export function LongList<Item>(props: LongListProps<Item>): ReactElement {
    return (
        <FlatList windowSize={5} initialNumToRender={8} maxToRenderPerBatch={5} keyboardShouldPersistTaps="handled" {...props} />
    );
}
