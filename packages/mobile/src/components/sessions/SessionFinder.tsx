import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKept, useWhileFocused } from '../../hooks';
import { useSessionMonthsQuery, type SessionSearch } from '../../state';
import { layout, SPACE } from '../../styles';
import { AppButton, Awaited, Prompt, SearchField } from '../common';
import { SessionList } from './SessionList';

interface SessionFinderProps {
    search: SessionSearch;
    onSearch: (text: string) => void;
    onOpen: (id: string) => void;
    /** Takes the whole place when there is nothing to search. */
    empty: ReactNode;
    /** Sits beside the search field. */
    action?: ReactNode;
    /** Floats over the list. */
    children?: ReactNode;
}

export function SessionFinder({ search, onSearch, onOpen, empty, action, children }: SessionFinderProps): ReactElement {
    const found = useKept(useSessionMonthsQuery(search, useWhileFocused()));
    return (
        <Awaited read={found}>
            {({ months, searched }) =>
                months.length === 0 && !searched ? (
                    empty
                ) : (
                    <>
                        <View style={[layout.narrow, layout.row, styles.bar]}>
                            <SearchField label="Search sessions" value={search.text} onChange={onSearch} />
                            {action}
                        </View>
                        {months.length > 0 ? (
                            <SessionList months={months} onOpen={onOpen} />
                        ) : (
                            <Prompt
                                icon="magnify-close"
                                text="No sessions match that search."
                                detail="It looks at venues, leagues, patterns and notes."
                            >
                                <AppButton text="Clear search" onPress={() => onSearch('')} />
                            </Prompt>
                        )}
                        {children}
                    </>
                )
            }
        </Awaited>
    );
}

const styles = StyleSheet.create({
    bar: { padding: SPACE.lg, paddingBottom: SPACE.sm },
});
