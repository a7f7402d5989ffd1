import { Mark } from '../../figures/ballFace';
import { BallSection, Diameter } from '../../figures/ballSection';
import { Comparison, INK, Label, shift } from '../../kit';
import type { PlateSource } from '../../plate';

const CORES = [
    { name: 'Symmetric', note: 'The same all the\nway around', side: 'symmetric', end: 'symmetricEnd' },
    { name: 'Asymmetric', note: 'Oblong, with a\npreferred spin\naxis (PSA)', side: 'asymmetric', end: 'asymmetricEnd' },
] as const;

export const plate: PlateSource = {
    title: 'Symmetric and Asymmetric Cores',
    body: `From the side almost any core looks irregular, so the telling view is from the pin end. There a symmetric core is
        round: its mass is spread equally in every direction about the pin axis, and twisting it changes nothing. An asymmetric
        core is oblong. One crosswise axis now has a higher RG than any other, and the ball favors spinning about it. That
        preferred spin axis is what the mass bias mark locates.

        A layout for an asymmetric ball therefore has two things to place in relation to the bowler's axis, where a symmetric
        one has mainly the pin. The terms describe mass and not outline, so a lumpy core can still be symmetric if its lumps
        balance. Neither type is made for a particular hand, and asymmetric does not automatically mean more hook.`,
    description: `Two cores, each from the side and from the pin end. The symmetric core is round in end view; the asymmetric
        core is oblong, with its preferred spin axis across the narrow way.`,
    related: ['intermediate-differential', 'ball-markings', 'drilling-angle', 'drilled-core'],
    figure: (
        <Comparison
            stacked
            cases={CORES}
            draw={({ side, end }, middle) => {
                const endOn = { centre: shift(middle, 58, -8), radius: 52 };
                return (
                    <>
                        <BallSection centre={shift(middle, -56, -8)} radius={52} core={side} />
                        <BallSection {...endOn} core={end} />
                        {side === 'asymmetric' && <Diameter {...endOn} degrees={90} color={INK.lilac} />}
                        {side === 'asymmetric' && (
                            <Label at={shift(endOn.centre, 20, -58)} text="PSA" size={12} color={INK.lilac} bold />
                        )}
                        <Mark kind="pin" at={endOn.centre} />
                        <Label at={shift(middle, -56, 63)} text="From the side" size={12} color={INK.muted} />
                        <Label at={shift(middle, 58, 63)} text="From the pin end" size={12} color={INK.muted} />
                    </>
                );
            }}
        />
    ),
};
