import type { ReactElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import { INK, Label, Stroke } from '../../kit';
import { measure } from '../../render';
import { TONES, type DeckTag } from './marks';
import { project, type DeckView } from './view';

export interface TagProps extends DeckTag {
    view: DeckView;
}

/** Words on a navy pill, which reads over maple, gutters and pins alike. */
export function Tag({ view, at, text, to, tone = 'ball' }: TagProps): ReactElement {
    const [x, y] = project(view, at);
    const label = <Label at={[x, y]} text={text} color={TONES[tone].light} bold />;
    const width = (measure(renderToStaticMarkup(label))?.width ?? 0) + 14;
    return (
        <>
            {to && <Stroke points={[[x, y], project(view, to)]} color={INK.deep} width={1} />}
            <rect x={x - width / 2} y={y - 10} width={width} height={20} rx={6} fill={INK.deep} />
            {label}
        </>
    );
}
