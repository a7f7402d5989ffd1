import { plural, type ReferencePlate } from '@downlane/shared';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type FlatList } from 'react-native';
import { layout, SPACE } from '../../styles';
import { AppButton, AppText, Choice, ChoiceStrip, LongList, Prompt, SearchField } from '../common';
import { CATEGORIES, searchPlates } from './handbook';
import { PlateRow } from './PlateRow';

interface PlateSearch {
    query: string;
    category: string | null;
}

const EVERYTHING: PlateSearch = { query: '', category: null };

function renderPlate({ item }: { item: ReferencePlate }): ReactElement {
    return (
        <View style={[layout.narrow, styles.row]}>
            <PlateRow plate={item} />
        </View>
    );
}

export function PlateList(): ReactElement {
    const list = useRef<FlatList<ReferencePlate>>(null);
    const [{ query, category }, setSearch] = useState(EVERYTHING);
    const plates = useMemo(
        () => searchPlates(query).filter((plate) => category === null || plate.category === category),
        [query, category]
    );

    const handleSearch = (change: Partial<PlateSearch>): void => {
        setSearch({ query, category, ...change });
        list.current?.scrollToOffset({ offset: 0, animated: false });
    };

    return (
        <>
            <View style={[layout.narrow, styles.controls]}>
                <View style={layout.row}>
                    <SearchField label="Search plates" value={query} onChange={(text) => handleSearch({ query: text })} />
                </View>
                <ChoiceStrip>
                    {[null, ...CATEGORIES].map((option) => (
                        <Choice
                            key={option}
                            kind="radio"
                            text={option ?? 'All'}
                            selected={option === category}
                            onPress={() => handleSearch({ category: option })}
                        />
                    ))}
                </ChoiceStrip>
                <View style={layout.row}>
                    <AppText variant="caption" style={layout.fill}>
                        Look up a lane, layout, leave or rule.
                    </AppText>
                    <AppText aria-live="polite" variant="label">
                        {plural(plates.length, 'plate')}
                    </AppText>
                </View>
            </View>
            {plates.length > 0 ? (
                <LongList ref={list} data={plates} keyExtractor={({ id }) => id} renderItem={renderPlate} />
            ) : (
                <Prompt icon="magnify-close" text="No plates match that search.">
                    <AppButton text="Clear search" onPress={() => handleSearch(EVERYTHING)} />
                </Prompt>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    controls: { gap: SPACE.xs, padding: SPACE.lg, paddingBottom: SPACE.sm },
    row: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
});
