import type { ReactElement } from 'react';
import type { Tone } from '../../kit';
import { Rule, type Spot } from '../lanePlan';
import { Shoe } from './Shoe';

export interface FootstepsProps {
    stance: number;
    slide: number;
    tone: Tone;
}

const STANCE_FEET = -13.6;
const SLIDE_FEET = -1.8;
const BOARDS_WIDE = 3.2;

/** A right-hander's four steps, read at the inside edge of the sliding shoe. */
export function Footsteps({ stance, slide, tone }: FootstepsProps): ReactElement {
    const after = (step: number): Spot => [
        stance + ((slide - stance) * step) / 4,
        STANCE_FEET + ((SLIDE_FEET - STANCE_FEET) * step) / 4,
    ];
    return (
        <>
            <Rule from={[stance, -16]} to={[stance, 0]} width={1} dashed />
            {[0, 1, 2, 3, 4].map((step) => (
                <Shoe
                    key={step}
                    at={after(step)}
                    foot={step % 2 ? 'right' : 'left'}
                    tone={tone}
                    boardsWide={BOARDS_WIDE}
                    faint={step % 4 > 0}
                />
            ))}
        </>
    );
}
