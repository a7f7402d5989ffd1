import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import type { Read } from '../../hooks';
import { Awaited } from './Awaited';
import { MissingScreen } from './MissingScreen';
import { Screen } from './Screen';

interface AwaitedScreenProps<Data> {
    /** What the screen is about: "Session". */
    subject: string;
    parent: Href;
    read: Read<Data | null>;
    children: (data: Data) => ReactNode;
}

/** Stands in for a screen about one record while that is being read, or when it is gone. */
export function AwaitedScreen<Data>({ subject, parent, read, children }: AwaitedScreenProps<Data>): ReactNode {
    if (read.data && !read.isError) return children(read.data);
    if (read.data === null) return <MissingScreen subject={subject} parent={parent} />;
    return (
        <Screen title={subject} parent={parent}>
            <Awaited read={read}>{() => null}</Awaited>
        </Screen>
    );
}
