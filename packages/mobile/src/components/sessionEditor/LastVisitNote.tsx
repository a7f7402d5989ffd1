import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useLastVisitQuery } from '../../state';
import { LastVisit } from '../sessions';
import type { SectionProps } from './sessionFields';

export function LastVisitNote({ form: { control } }: SectionProps): ReactElement | null {
    const [id, date, venue, league] = useWatch({ control, name: ['id', 'date', 'venue', 'league'] });
    const { data: session } = useLastVisitQuery({ id, date, venue, league });
    return session ? <LastVisit session={session} /> : null;
}
