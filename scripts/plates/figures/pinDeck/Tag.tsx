import type { ReactElement } from 'react';
import { INK, Pill, Stroke, TONES } from '../../kit';
import type { DeckTag } from './marks';
import { project, type DeckView } from './view';

export interface TagProps extends DeckTag {
    view: DeckView;
}

export function Tag({ view, at, text, to, tone = 'subject' }: TagProps): ReactElement {
    const middle = project(view, at);
    return (
        <>
            {to && <Stroke points={[middle, project(view, to)]} color={INK.deep} width={1} />}
            <Pill at={middle} text={text} color={TONES[tone].onGround} fill={INK.deep} />
        </>
    );
}
