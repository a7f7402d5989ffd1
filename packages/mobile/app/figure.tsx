import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { FigureSessions } from '../src/components/compare';
import { useAppSelector } from '../src/state';

export default function FigureRoute(): ReactElement {
    const opened = useAppSelector((state) => state.compare.opened);
    return opened ? <FigureSessions {...opened} /> : <Redirect href="/compare" />;
}
