import type { ReactElement } from 'react';
import { Caption, TONES } from '../../kit';
import type { NoteProps } from './Note';
import { useLane } from './view';

type LaneCaptionProps = Pick<NoteProps, 'text' | 'note' | 'tone' | 'drop'>;

/** Names a whole lane, underneath it. */
export function LaneCaption({ tone = 'subject', drop = 0, ...words }: LaneCaptionProps): ReactElement {
    const { box } = useLane();
    return <Caption at={[box.x + box.width / 2, box.y + box.height + 14 + drop]} color={TONES[tone].onGround} {...words} />;
}
