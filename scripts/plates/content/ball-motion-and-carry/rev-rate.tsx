import { FilmStrip } from '../../figures/ballAxis';
import { Caption, INK, Stroke } from '../../kit';
import type { PlateSource } from '../../plate';

const FRAMES = 12;
const FRAMES_PER_SECOND = 60;
const seconds = FRAMES / FRAMES_PER_SECOND;

export const plate: PlateSource = {
    title: 'Counting Rev Rate',
    body: `Rev rate is how fast the ball is turning as it leaves the hand, in revolutions per minute. A strip of tape running
        out from the axis makes the turns visible on video, where it sweeps around like a clock hand: counterclockwise from
        behind a right-hander, clockwise from behind a left-hander.

        In the example the tape advances a quarter turn every three frames and is back at the top after 12. At 60 frames a
        second the turn has taken 0.2 second, which makes 300 rpm. The count is coarse, since 11 frames would give 327 and 13
        would give 277. Only the first moments tell you about the release. Friction speeds up the spin farther down the lane, so
        total turns on the way to the pins measure something else.`,
    description: `A film strip of five balls whose tape advances by quarter turns through a full circle in 12 frames. One turn
        in 0.2 second works out to 300 rpm.`,
    related: ['speed-rev-balance', 'ball-speed', 'positive-axis-point'],
    figure: (
        <>
            <FilmStrip top={20} frames={FRAMES} />
            <Caption
                at={[92, 246]}
                size={28}
                text={`${seconds} s`}
                note={`${FRAMES} frames at\n${FRAMES_PER_SECOND} per second`}
                color={INK.sky}
            />
            <Stroke
                points={[
                    [150, 247],
                    [186, 247],
                ]}
                width={2}
                arrow="end"
            />
            <Caption at={[262, 246]} size={28} text={`${60 / seconds} rpm`} note={`60 × 1 turn ÷ ${seconds} s`} />
        </>
    ),
};
