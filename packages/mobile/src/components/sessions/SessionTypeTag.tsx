import { SESSION_TYPE_LABELS, type SessionType } from '@downlane/shared';
import type { ReactElement } from 'react';
import type { Status } from '../../styles';
import { Tag } from '../common';

interface SessionTypeTagProps {
    type: SessionType;
}

const TYPE_COLORS: Record<SessionType, Status> = { league: 'info', tournament: 'warning', practice: 'success' };

export function SessionTypeTag({ type }: SessionTypeTagProps): ReactElement {
    return <Tag text={SESSION_TYPE_LABELS[type]} status={TYPE_COLORS[type]} />;
}
