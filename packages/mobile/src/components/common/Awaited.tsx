import type { ReactNode } from 'react';
import type { Read } from '../../hooks';
import { AppButton } from './AppButton';
import { Prompt } from './Prompt';
import { Waiting } from './Waiting';

interface AwaitedProps<Data> {
    read: Read<Data>;
    children: (data: Data) => ReactNode;
}

export function Awaited<Data>({ read: { data, isError, refetch }, children }: AwaitedProps<Data>): ReactNode {
    if (isError) {
        return (
            <Prompt icon="alert-circle-outline" text="This couldn't be read from your notebook.">
                <AppButton text="Try again" onPress={refetch} />
            </Prompt>
        );
    }
    return data === undefined ? <Waiting /> : children(data);
}
