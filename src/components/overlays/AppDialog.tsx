import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { useLayout } from '@/hooks/useLayout';
import { RADII } from '@/styles/metrics';
import { useColors } from '@/styles/theme';

import { AppText } from '../common/AppText';
import { useOverlay } from './OverlayHost';

interface AppDialogProps {
    title: string;
    message?: string;
    /** Without one, the dialog cannot be dismissed. */
    onDismiss?: () => void;
    children: ReactNode;
}

const MAX_DIALOG_WIDTH = 420;

/** Open while mounted. */
export function AppDialog({ title, message, onDismiss, children }: AppDialogProps): ReactElement {
    const colors = useColors();
    const { width, height } = useLayout();
    // In points, because on iOS Paper divides these styles between two views, where percentages resolve wrongly.
    const size = { width: Math.min(MAX_DIALOG_WIDTH, width * 0.9), maxHeight: height * 0.88 };
    useOverlay();
    return (
        <Portal>
            <Dialog
                visible
                dismissable={onDismiss !== undefined}
                onDismiss={onDismiss}
                style={[styles.dialog, size, { backgroundColor: colors.surface, borderColor: colors.outline }]}
            >
                <ScrollView contentContainerStyle={styles.content}>
                    <AppText role="heading" variant="title" size={26}>
                        {title}
                    </AppText>
                    {message !== undefined && <AppText tone="muted">{message}</AppText>}
                    {children}
                </ScrollView>
            </Dialog>
        </Portal>
    );
}

const styles = StyleSheet.create({
    dialog: {
        alignSelf: 'center',
        marginHorizontal: 0,
        marginVertical: 0,
        borderRadius: RADII.sheet,
        borderWidth: 1,
    },
    content: { gap: 16, paddingHorizontal: 20, paddingBottom: 20 },
});
