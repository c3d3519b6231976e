import type { ReactElement } from 'react';
import { View } from 'react-native';

import { computeContrastRatio } from '@/styles/contrast';
import { useColors } from '@/styles/theme';

interface TeamMarkerProps {
    color: string;
    height: number;
    width?: number;
}

const MIN_UNOUTLINED_CONTRAST = 2;

/** A swatch of a team's color, outlined when it has too little contrast with the card behind it. */
export function TeamMarker({ color, height, width = Math.max(6, height / 3) }: TeamMarkerProps): ReactElement {
    const colors = useColors();
    const borderWidth = computeContrastRatio(color, colors.surface) < MIN_UNOUTLINED_CONTRAST ? 1 : 0;
    return (
        <View style={{ width, height, borderRadius: width / 2, backgroundColor: color, borderWidth, borderColor: colors.muted }} />
    );
}
