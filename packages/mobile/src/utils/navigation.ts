import { router, type Href } from 'expo-router';

/** A screen that was opened by a link has nothing behind it. */
export function goBack(otherwise: Href = '/'): void {
    if (router.canGoBack()) router.back();
    else router.replace(otherwise);
}

export function ballHref(id: string): Href {
    return { pathname: '/ball/[id]', params: { id } };
}

export function sessionHref(id: string): Href {
    return { pathname: '/session/[id]', params: { id } };
}

export function liveHref(id: string): Href {
    return { pathname: '/session/[id]/live', params: { id } };
}

export function plateHref(id: string): Href {
    return { pathname: '/plate/[id]', params: { id } };
}

/** Leaves an editor for the detail screen of what it saved. An edited record's is already underneath. */
export function showSaved(detail: Href, isNew: boolean): void {
    if (isNew) router.replace(detail);
    else goBack(detail);
}
