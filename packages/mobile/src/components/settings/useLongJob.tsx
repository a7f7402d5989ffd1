import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAppDispatch, type AppThunk } from '../../state';
import { AppDialog, AppText, Meter } from '../common';

type RunJob = <Result>(title: string, job: (onProgress: (share: number) => void) => AppThunk<Result>) => Promise<Result>;

const STEPS = 20;

/** Runs a job behind a dialog, which appears with its first word of progress and blocks the screen until it ends. */
export function useLongJob(): [run: RunJob, dialog: ReactElement | null] {
    const dispatch = useAppDispatch();
    const [title, setTitle] = useState('');
    const [percent, setPercent] = useState<number | null>(null);

    const run: RunJob = (jobTitle, job) => {
        setTitle(jobTitle);
        return dispatch(job((share) => setPercent((Math.floor(share * STEPS) * 100) / STEPS))).finally(() => setPercent(null));
    };

    if (percent === null) return [run, null];
    return [
        run,
        <AppDialog key="progress" title={title}>
            <View accessible role="progressbar" aria-label={title} aria-valuemin={0} aria-valuemax={100} aria-valuenow={percent}>
                <Meter share={percent / 100} />
            </View>
            <AppText ink="muted">{percent}%</AppText>
        </AppDialog>,
    ];
}
