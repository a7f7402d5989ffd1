import { CrossLine, Note, Tag } from '../../figures/lanePlan';
import { OilMap } from '../../figures/oilMap';
import type { PlateSource } from '../../plate';

export const plate: PlateSource = {
    title: 'Reading a Pattern Sheet',
    body: `A pattern sheet is mostly machine settings, but its overhead map and three headline figures carry the gist. In this
        example, deeper blue means heavier oil. Length, 40 ft, is measured from the foul line to the last of the oil. Volume, 22
        mL, is everything applied to the one lane. Ratio, 10:1, says the middle boards hold ten times as much as a band near the
        gutter.

        Each figure answers its own question, and none can be worked out from the other two. Two 40 ft patterns may play nothing
        alike if one is flat and the other is heaped in the middle. The sheet also describes only a freshly oiled lane. It leaves
        out the surface underneath and every shot rolled since.`,
    description: `An overhead map of a house pattern, darkest in the middle near the foul line, with callouts for its 40 ft
        length, 22 mL volume and 10 to 1 ratio.`,
    related: ['pattern-length', 'oil-volume', 'oil-ratio', 'loads-and-buff'],
    figure: (
        <OilMap distances={[0, 20, 40, 60]}>
            <Tag at={[20, 50]} text="No oil" tone="plain" />
            <CrossLine feet={40} />
            <Note at={[3, 40]} text="Length 40 ft" note="where the oil stops" />
            <Note at={[16, 23]} text="Volume 22 mL" note="all the oil on the lane" />
            <Note at={[20, 4]} text="Ratio 10:1" note="middle against edge" bare />
            <Tag at={[20, 4]} text={10} />
            <Tag at={[5, 4]} text={1} />
        </OilMap>
    ),
};
