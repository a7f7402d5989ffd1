import { LANE } from '@downlane/shared';
import { BallPath, hooking, LanePlan, Note, on, pinAt, straight } from '../../figures/lanePlan';
import type { PlateSource } from '../../plate';

const SHOT = hooking({ laydown: 17, target: 15, bendFeet: 22, breakFeet: 39 });

export const plate: PlateSource = {
    title: 'The Focal Point at the Pins',
    body: `If a ball never hooked, its launch line would run all the way to the rack. The place where it would arrive is the
        focal point. In the example, a ball laid down on 17 and crossing 15 at the arrows is pointed at the 6 pin, as the dashed
        extension shows. The real path follows that line through the front of the lane, then peels away to the pocket. For a
        left-hander the same boards point at the 4 pin.

        Pins are easier to see than distant boards, so "15 toward the 6" is a compact way to record both a target and a
        direction. The focal point is not the breakpoint, which lies inside the dashed line. Steeper launches point past the
        corner pin and have no pin to name them.`,
    description: `A dashed straight line runs from laydown 17 through board 15 at the arrows to the 6 pin. The solid ball path
        follows it at first, then curves to the pocket.`,
    related: ['launch-angle', 'pin-boards', 'target-distance'],
    figure: (
        <LanePlan box={{ x: 24, y: 14, width: 184, height: 290 }} feet={[-4, LANE.pitFeet]} numberedPins={[6]}>
            <BallPath line={straight(17, 15)} to={pinAt(6)[1]} tone="blue" dashed />
            <BallPath line={SHOT} />
            <Note at={pinAt(6)} text="Focal point" note="aimed at the 6 pin" tone="blue" drop={8} bare />
            <Note at={on(SHOT, 49)} text="Real path" note="hooks to the pocket" />
            <Note at={on(SHOT, 15)} text="Target 15" tone="plain" />
            <Note at={on(SHOT, 0)} text="Laydown 17" tone="plain" drop={-10} />
        </LanePlan>
    ),
};
