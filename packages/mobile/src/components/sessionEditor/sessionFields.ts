import type { Session, SessionFormValues } from '@downlane/shared';
import type { RuledForm } from '../../hooks';

/** Each section watches only its own fields, so a keystroke redraws one field and not the editor. */
export interface SectionProps {
    form: RuledForm<SessionFormValues, Session>;
}
