import { FULL_RACK, leaveName, type Pins } from '@downlane/shared';
import type { ReactElement } from 'react';
import { Caption, Disc, INK, TONES, type Box } from '../../kit';
import { spot } from './geometry';
import type { DeckNote } from './marks';

export interface FooterProps {
    under: Box;
    notes: readonly DeckNote[];
    /** The same leave from the other side, drawn small at the right. */
    twin?: { pins: Pins; name: string };
}

const TWIN_SCALE = 0.95;

export function Footer({ under, notes, twin }: FooterProps): ReactElement {
    const isSmall = under.height < 150;
    const y = under.y + under.height + (isSmall ? 12 : 20);
    const right = under.x + under.width;
    return (
        <>
            {notes.map(({ tone = 'subject', ...words }, index) => (
                <Caption
                    key={words.text}
                    at={[under.x + (twin ? 8 : ((index + 0.5) * under.width) / notes.length), y]}
                    align={twin ? 'start' : 'middle'}
                    size={isSmall ? 13 : 16}
                    color={TONES[tone].onGround}
                    {...words}
                />
            ))}
            {twin && (
                <Caption at={[right - 58, y]} align="end" size={16} color={INK.text} text={leaveName(twin.pins)} note={twin.name} />
            )}
            {twin &&
                FULL_RACK.map((pin) => {
                    const [dx, dy] = spot(pin);
                    const stands = twin.pins.includes(pin);
                    return (
                        <Disc
                            key={pin}
                            at={[right - 28 + dx * TWIN_SCALE, y + 24 + dy * TWIN_SCALE]}
                            r={stands ? 4.2 : 2.4}
                            fill={stands ? INK.text : INK.rule}
                        />
                    );
                })}
        </>
    );
}
