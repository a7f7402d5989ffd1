import type { ReactElement } from 'react';
import { Card, Dimension, INK, Stroke, type Point } from '../../kit';
import { Ball } from './Ball';
import { Footer } from './Footer';
import { mirrored } from './geometry';
import type { DeckBall, DeckNote, DeckPath, DeckTag } from './marks';
import { Rack, type RackProps } from './Rack';
import { Surface, type SurfaceProps } from './Surface';
import { Tag } from './Tag';
import { Trail } from './Trail';
import { project } from './view';

export interface PinDeckProps extends SurfaceProps, RackProps {
    balls?: readonly DeckBall[];
    paths?: readonly DeckPath[];
    /** Where pins travel. */
    flights?: readonly (readonly Point[])[];
    /** Thin construction lines, under everything else. */
    guides?: readonly (readonly Point[])[];
    spans?: readonly { from: Point; to: Point }[];
    tags?: readonly DeckTag[];
    notes?: readonly DeckNote[];
    /** What to call the mirror image of the leave, which is then shown beside the note. */
    twin?: 'left-hander' | 'mirror';
}

/** The deck from above, at true scale. */
export function PinDeck(props: PinDeckProps): ReactElement {
    const { view, standing, balls, paths, flights, guides, spans, tags, notes = [], twin } = props;
    const place = (point: Point): Point => project(view, point);
    return (
        <>
            <Card box={view.box}>
                <>
                    <Surface {...props} />
                    {guides?.map((points, index) => (
                        <Stroke key={index} points={points.map(place)} color={INK.marking} width={1} dashed />
                    ))}
                    {balls?.map((ball, index) => (
                        <Ball key={index} view={view} {...ball} />
                    ))}
                    {paths?.map((path, index) => (
                        <Trail key={index} view={view} {...path} />
                    ))}
                    <Rack {...props} />
                    {flights?.map((points, index) => (
                        <Trail key={index} view={view} points={points} tone="blue" />
                    ))}
                    {spans?.map(({ from, to }, index) => (
                        <Dimension key={index} from={place(from)} to={place(to)} color={INK.deep} />
                    ))}
                    {tags?.map((tag, index) => (
                        <Tag key={index} view={view} {...tag} />
                    ))}
                </>
            </Card>
            <Footer under={view.box} notes={notes} twin={twin && standing && { pins: mirrored(standing), name: twin }} />
        </>
    );
}
