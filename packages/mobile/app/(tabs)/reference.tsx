import type { ReactElement } from 'react';
import { PlateList } from '../../src/components/reference';
import { TabScreen } from '../../src/components/shell';

export default function ReferenceRoute(): ReactElement {
    return (
        <TabScreen title="Reference">
            <PlateList />
        </TabScreen>
    );
}
