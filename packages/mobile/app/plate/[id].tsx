import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { MissingScreen } from '../../src/components/common';
import { findPlate, PlateDetail } from '../../src/components/reference';

export default function PlateRoute(): ReactElement {
    const plate = findPlate(useLocalSearchParams<{ id: string }>().id);
    return plate ? <PlateDetail plate={plate} /> : <MissingScreen subject="Plate" parent="/reference" />;
}
