import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from '../common/AppText';

interface FieldErrorProps {
    message: string | undefined;
}

export function FieldError({ message }: FieldErrorProps): ReactElement | null {
    useAnnouncement(message ?? null);
    if (message === undefined) return null;
    return (
        <AppText role="alert" variant="caption" tone="danger" style={styles.message}>
            {message}
        </AppText>
    );
}

const styles = StyleSheet.create({
    message: { paddingVertical: 4 },
});
