import { useIsFocused } from 'expo-router';
import { useState } from 'react';

export interface Read<Data> {
    data?: Data;
    isError: boolean;
    refetch: () => unknown;
}

/**
 * Options for a query hook that rest it while its screen is out of sight, so that a save never waits behind the reads
 * of screens that nobody is looking at. Pass the result through `useKept`.
 */
export function useWhileFocused(): { skip: boolean } {
    return { skip: !useIsFocused() };
}

/** Holds the last data while a query rests or reads again, so the screen keeps its rows and its scroll position. */
export function useKept<Data>({ data, isError, refetch }: Read<Data>): Read<Data> {
    const [kept, setKept] = useState(data);
    if (data !== undefined && data !== kept) setKept(data);
    return { data: data === undefined ? kept : data, isError, refetch };
}
