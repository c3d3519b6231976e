import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { palette } from '@/styles/palette';
import { useColors } from '@/styles/theme';

interface FieldIllustrationProps {
    width: number;
}

const BASE_CENTERS = ['100 132', '138 94', '100 56', '62 94'];

export function FieldIllustration({ width }: FieldIllustrationProps): ReactElement {
    const colors = useColors();
    return (
        <Svg aria-hidden width={width} height={width * 0.7} viewBox="0 0 200 140">
            <Path d="M100 136 L2 40 A140 140 0 0 1 198 40 Z" fill={colors.tonal} />
            <Path d="M100 136 L41 78 A69 69 0 0 1 159 78 Z" fill={colors.chartMark} opacity={0.25} />
            <Path d={`M${BASE_CENTERS.join(' L')} Z`} fill={colors.tonal} stroke={palette.white} strokeWidth={3} />
            {BASE_CENTERS.map((center) => (
                <Path key={center} d={`M${center} m0 -7 l7 7 l-7 7 l-7 -7 Z`} fill={colors.chartMark} />
            ))}
            <Circle cx={100} cy={94} r={8} fill={palette.amber} />
        </Svg>
    );
}
