import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { Fill } from './Row';

interface CardPlaceholderProps {
    message: string;
    icon?: IconName;
}

/** Fills a card that has no content yet. */
export function CardPlaceholder({ message, icon }: CardPlaceholderProps): ReactElement {
    return (
        <Fill style={styles.placeholder}>
            {icon && <AppIcon name={icon} size={40} tone="chartMark" />}
            <AppText variant="caption" tone="muted" isCentered>
                {message}
            </AppText>
        </Fill>
    );
}

const styles = StyleSheet.create({
    placeholder: { alignItems: 'center', justifyContent: 'center', gap: 8 },
});
