import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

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

/** Open while mounted. */
export function AppDialog({ title, message, onDismiss, children }: AppDialogProps): ReactElement {
    const colors = useColors();
    useOverlay();
    return (
        <Portal>
            <Dialog
                visible
                dismissable={onDismiss !== undefined}
                onDismiss={onDismiss}
                style={[styles.dialog, { backgroundColor: colors.surface, borderColor: colors.outline }]}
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
        width: '90%',
        maxWidth: 420,
        maxHeight: '94%',
        alignSelf: 'center',
        marginHorizontal: 0,
        marginVertical: 0,
        borderRadius: RADII.sheet,
        borderWidth: 1,
    },
    content: { gap: 16, paddingHorizontal: 20, paddingBottom: 20 },
});
