import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '@/hooks/useServices';
import { RADII } from '@/styles/metrics';
import { useColors } from '@/styles/theme';

import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { Row } from './Row';

interface CalloutProps {
    message: string;
    icon?: IconName;
}

/** A warning that stays in the layout and blocks nothing. */
export function Callout({ message, icon = 'alert' }: CalloutProps): ReactElement {
    const colors = useColors();
    const { announceMessage } = useServices();
    useEffect(() => announceMessage(message), [announceMessage, message]);
    return (
        <Row accessible role="alert" style={[styles.callout, { backgroundColor: colors.warning }]}>
            <AppIcon name={icon} size={20} tone="onWarning" />
            <AppText variant="caption" tone="onWarning" style={styles.message}>
                {message}
            </AppText>
        </Row>
    );
}

const styles = StyleSheet.create({
    callout: { padding: 12, borderRadius: RADII.control },
    message: { flex: 1 },
});
