import { LaneBlock } from '../../figures/sideView';
import { Callout, Caption, Card, INK } from '../../kit';
import type { PlateSource } from '../../plate';

export const plate: PlateSource = {
    title: 'Wood and Synthetic Lanes',
    body: `On a wood lane the boards are real: narrow strips stood on edge and sealed under a coat of finish. Hard maple takes
        the beating at the front and on the pin deck, with pine in between. A synthetic lane is made of laminate panels laid on
        a base. Its boards are a printed picture, which is why the stripes in the lower block stop at the surface.

        Both are the same size and are counted the same way, but the ball feels what lies under the oil. Wood is softer and
        tends to make a ball hook earlier, so one pattern can play quite differently in two centers. Material is only part of
        the story. Age, wear and the state of the finish all change friction, and two synthetic lanes need not match each other.`,
    description: `Two blocks cut from lanes. The wood block has boards on edge under a thin finish coat; the synthetic block has
        printed boards on a laminate panel over a solid base.`,
    related: ['lane-topography', 'lane-zones', 'comparing-like-with-like'],
    figure: (
        <>
            <Card box={{ x: 6, y: 6, width: 348, height: 151 }} />
            <LaneBlock
                at={[26, 68]}
                layers={[
                    { height: 4, fill: INK.amber },
                    { height: 64, fill: INK.mapleSeam, boards: true },
                ]}
            />
            <Caption at={[225, 32]} align="start" size={18} text="Wood" note="tends to hook earlier" />
            <Callout from={[136, 70]} to={[220, 88]} text="Finish coat" color={INK.text} />
            <Callout from={[130, 118]} to={[220, 118]} text="Boards on edge" color={INK.text} />
            <Card box={{ x: 6, y: 163, width: 348, height: 151 }} />
            <LaneBlock
                at={[26, 225]}
                layers={[
                    { height: 16, fill: INK.sky },
                    { height: 52, fill: INK.rule },
                ]}
            />
            <Caption at={[225, 185]} align="start" size={18} text="Synthetic" note="tends to hook later" color={INK.sky} />
            <Callout from={[136, 208]} to={[220, 234]} text="Printed boards" color={INK.text} />
            <Callout from={[130, 233]} to={[220, 260]} text="Laminate panel" color={INK.text} />
            <Callout from={[126, 272]} to={[220, 286]} text="Base" color={INK.text} />
        </>
    ),
};
