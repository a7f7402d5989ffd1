import { useState, type ReactElement } from 'react';
import { useAction, useNotify, useWording } from '../../hooks';
import { exportBrief, useAppDispatch, type SessionReport } from '../../state';
import { AppButton } from '../common';

interface BriefButtonProps {
    report: SessionReport;
}

export function BriefButton({ report }: BriefButtonProps): ReactElement {
    const dispatch = useAppDispatch();
    const notify = useNotify();
    const wording = useWording();
    const [printing, setPrinting] = useState(false);

    const print = async (): Promise<void> => {
        setPrinting(true);
        await dispatch(exportBrief(report, wording)).catch(() =>
            notify("The brief couldn't be made.", { label: 'Retry', onPress: () => void print() })
        );
        setPrinting(false);
    };

    return <AppButton grow icon="file-pdf-box" text="Export brief" disabled={printing} onPress={useAction(print)} />;
}
