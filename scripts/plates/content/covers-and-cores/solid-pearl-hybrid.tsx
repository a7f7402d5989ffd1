import { Bars } from '../../figures/bars';
import { Guide, Note } from '../../figures/graph';
import { INK } from '../../kit';
import type { PlateSource } from '../../plate';

export const plate: PlateSource = {
    title: 'Solid, Pearl and Hybrid',
    body: `These are three versions of reactive resin. A solid generally has the most friction and starts to hook earliest. A
        pearl has the least and tends to save its turn for farther down the lane. A hybrid combines the two materials and usually
        falls between them.

        Each is drawn as a range because the finish moves a ball a long way: sanded at the early end, polished at the late end.
        The ranges overlap far more than they differ. The dashed line passes through a polished solid and a sanded pearl that
        start to hook at the same place, and with a little more sanding the pearl would be the earlier of the two. The scale has
        no numbers, since the order is a tendency that holds best between similar covers with the same finish.`,
    description: `Three overlapping bars on a scale from earlier to later hook, for solid, hybrid and pearl. Each runs from sanded
        to polished, and a dashed line shows a polished solid level with a sanded pearl.`,
    related: ['reactive-covers', 'dull-and-shiny', 'polish-and-compound'],
    figure: (
        <Bars
            heading="Where each cover can start to hook"
            axis={{ domain: [0, 10], ends: ['earlier', 'later'] }}
            behind={<Guide from={[5, -0.45]} to={[5, 2.38]} color={INK.text} />}
            rows={['Solid', 'Hybrid', 'Pearl'].map((name, index) => {
                const middle = 3.8 + 1.2 * index;
                return {
                    name,
                    parts: [
                        { from: middle - 3.5, to: middle, text: 'sanded' },
                        { from: middle, to: middle + 3.5, text: 'polished', color: INK.sky },
                    ],
                };
            })}
        >
            <Note at={[5, 2.38]} side="below" text="All three overlap" note="the finish can decide the order" color={INK.text} />
        </Bars>
    ),
};
