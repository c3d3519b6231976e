import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { ActionButton } from '@/components/common/ActionButton';
import { ListRow } from '@/components/common/ListRow';
import { RowGroup } from '@/components/common/RowGroup';
import { Section } from '@/components/common/Section';
import { AppDialog } from '@/components/overlays/AppDialog';
import { ConfirmDialog } from '@/components/overlays/ConfirmDialog';

import { useBackupFlow } from './useBackupFlow';

export function BackupSection(): ReactElement {
    const { step, saveBackup, chooseBackup, loadBackup, closeDialog } = useBackupFlow();
    return (
        <Section title="Your data stays on this device">
            <RowGroup>
                <ListRow icon="tray-arrow-up" title="Save a backup" onPress={saveBackup} />
                <ListRow icon="tray-arrow-down" title="Load a backup" onPress={chooseBackup} />
            </RowGroup>
            {step?.type === 'progress' && (
                <AppDialog title={step.title} message={`${Math.round(step.fraction * 100)}% done`}>
                    <View style={styles.progress}>
                        <ProgressBar animatedValue={step.fraction} style={styles.progress} />
                    </View>
                </AppDialog>
            )}
            {step?.type === 'confirm' && (
                <ConfirmDialog
                    title="Load this backup?"
                    message={step.message}
                    confirmLabel="Load"
                    onConfirm={() => loadBackup(step.backup)}
                    onCancel={closeDialog}
                />
            )}
            {step?.type === 'result' && (
                <AppDialog title={step.title} message={step.message} onDismiss={closeDialog}>
                    <ActionButton label="OK" onPress={closeDialog} />
                </AppDialog>
            )}
        </Section>
    );
}

const styles = StyleSheet.create({
    progress: { height: 8, borderRadius: 4 },
});
