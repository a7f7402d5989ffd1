import type { Size } from '@downlane/shared';
import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** A view's size, from the `onLayout` handler that comes with it. A hidden screen keeps the size it had. */
export function useMeasured(): [Size | null, (event: LayoutChangeEvent) => void] {
    const [size, setSize] = useState<Size | null>(null);
    const handleLayout = ({ nativeEvent }: LayoutChangeEvent): void => {
        const { width, height } = nativeEvent.layout;
        if (width > 0 && (width !== size?.width || height !== size.height)) setSize({ width, height });
    };
    return [size, handleLayout];
}
