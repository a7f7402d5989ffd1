import type { ReactElement } from 'react';
import { MissingScreen } from '../src/components/common';

export default function NotFoundRoute(): ReactElement {
    return <MissingScreen subject="Page" parent="/" />;
}
