import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PRIMARY_BUTTON_HEIGHT } from '@/styles/metrics';
import type { ColorName } from '@/styles/palette';

import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ListRowProps {
    title: string;
    description?: string;
    icon?: IconName;
    iconTone?: ColorName;
    value?: string;
    onPress?: () => void;
    isDestructive?: boolean;
    /** A control at the end of the row. */
    children?: ReactNode;
}

export function ListRow({
    title,
    description,
    icon,
    iconTone = 'muted',
    value,
    onPress,
    isDestructive,
    children,
}: ListRowProps): ReactElement {
    const content = (
        <>
            {icon && <AppIcon name={icon} tone={isDestructive ? 'danger' : iconTone} />}
            <View style={styles.text}>
                <AppText variant="strong" tone={isDestructive ? 'danger' : 'text'}>
                    {title}
                </AppText>
                {description !== undefined && (
                    <AppText variant="caption" tone="muted">
                        {description}
                    </AppText>
                )}
            </View>
            {value !== undefined && <AppText tone="muted">{value}</AppText>}
            {children}
        </>
    );
    if (!onPress) return <View style={styles.row}>{content}</View>;
    return (
        <Touchable aria-label={[title, value, description].filter(Boolean).join(', ')} onPress={() => onPress()} style={styles.row}>
            {content}
            <AppIcon name="chevron-right" tone="muted" />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: { minHeight: PRIMARY_BUTTON_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 6 },
    text: { flex: 1 },
});
