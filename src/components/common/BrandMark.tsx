import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import {
    MARK_LAMP_RADIUS,
    MARK_LAMP_STROKE_WIDTH,
    MARK_LAMPS,
    MARK_PLATE_PATH,
    MARK_PLATE_STROKE_WIDTH,
    MARK_SIZE,
} from '@/styles/markGeometry';
import { palette } from '@/styles/palette';

interface BrandMarkProps {
    size: number;
}

export function BrandMark({ size }: BrandMarkProps): ReactElement {
    return (
        <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${MARK_SIZE} ${MARK_SIZE}`}>
            <Path
                d={MARK_PLATE_PATH}
                fill="none"
                stroke={palette.chalk}
                strokeWidth={MARK_PLATE_STROKE_WIDTH}
                strokeLinejoin="round"
            />
            {MARK_LAMPS.map(({ x, y, isLit }) => (
                <Circle
                    key={x}
                    cx={x}
                    cy={y}
                    r={MARK_LAMP_RADIUS}
                    fill={isLit ? palette.amber : 'none'}
                    stroke={palette.amber}
                    strokeWidth={MARK_LAMP_STROKE_WIDTH}
                />
            ))}
        </Svg>
    );
}
