import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '@/styles/metrics';
import { useColors } from '@/styles/theme';

import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';

const FOREGROUND_TONES = { success: 'onSuccess', warning: 'onWarning', selected: 'onSelected', tonal: 'text' } as const;

interface BadgeProps {
    label: string;
    tone: keyof typeof FOREGROUND_TONES;
    icon?: IconName;
}

export function Badge({ label, tone, icon }: BadgeProps): ReactElement {
    const colors = useColors();
    return (
        <View style={[styles.badge, { backgroundColor: colors[tone] }]}>
            {icon && <AppIcon name={icon} size={16} tone={FOREGROUND_TONES[tone]} />}
            <AppText variant="strong" size={13} tone={FOREGROUND_TONES[tone]}>
                {label}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    badge: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 4,
        paddingHorizontal: 10,
        paddingVertical: 4,
        borderRadius: RADII.pill,
    },
});
