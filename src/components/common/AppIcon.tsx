import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo, type ReactElement } from 'react';

import type { ColorName } from '@/styles/palette';
import { useColors } from '@/styles/theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface AppIconProps {
    name: IconName;
    size?: number;
    tone?: ColorName;
    /** Overrides `tone`. */
    color?: string;
}

/** Hidden from screen readers: the control or the text beside it carries the meaning. */
export const AppIcon = memo(function AppIcon({ name, size = 24, tone = 'text', color }: AppIconProps): ReactElement {
    const colors = useColors();
    return <MaterialCommunityIcons aria-hidden name={name} size={size} color={color ?? colors[tone]} />;
});
