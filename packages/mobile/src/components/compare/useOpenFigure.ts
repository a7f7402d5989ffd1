import type { FigureScope } from '@downlane/shared';
import { router } from 'expo-router';
import { compareViewChanged, useAppDispatch } from '../../state';

/** Opens the list of the sessions behind a figure. */
export function useOpenFigure(): (title: string, summary: string, scope: FigureScope) => void {
    const dispatch = useAppDispatch();
    return (title, summary, scope) => {
        dispatch(compareViewChanged({ opened: { title, summary, scope } }));
        router.navigate('/figure');
    };
}
