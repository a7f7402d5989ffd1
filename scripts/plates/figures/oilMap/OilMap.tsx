import type { ReactElement } from 'react';
import { LanePlan, type LanePlanProps } from '../lanePlan';
import { OilFilm, type OilFilmProps } from './OilFilm';

/** A lane plan shaded by oil. */
export function OilMap({ profile, length, surface, ...plan }: OilFilmProps & LanePlanProps): ReactElement {
    const oiled = (
        <>
            <OilFilm profile={profile} length={length} />
            {surface}
        </>
    );
    return <LanePlan {...plan} surface={oiled} />;
}
