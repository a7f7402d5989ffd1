import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { BallDetail } from '../../../src/components/ball';
import { MissingScreen } from '../../../src/components/common';
import { useBalls } from '../../../src/hooks';

export default function BallRoute(): ReactElement {
    const { id } = useLocalSearchParams<{ id: string }>();
    const ball = useBalls().find(id);
    return ball ? <BallDetail key={id} ball={ball} /> : <MissingScreen subject="Ball" parent="/" />;
}
