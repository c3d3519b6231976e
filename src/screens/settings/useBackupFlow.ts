import { useState } from 'react';

import { formatQuantity } from '@/domain/labels';
import { BackupError } from '@/domain/storage/backupFormat';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import { useServices } from '@/hooks/useServices';
import {
    createBackupFile,
    importBackup,
    previewImport,
    readBackupFile,
    type Backup,
    type ImportPreview,
} from '@/state/backup/backupThunks';
import type { ProgressListener } from '@/state/backup/batches';
import { useAppDispatch } from '@/state/hooks';
import { flushWrites } from '@/state/persistence/autosave';

type BackupStep =
    | { type: 'progress'; title: string; fraction: number }
    | { type: 'confirm'; backup: Backup; message: string }
    | { type: 'result'; title: string; message: string };

interface BackupFlow {
    /** The dialog to show, if any. */
    step: BackupStep | null;
    saveBackup: () => void;
    chooseBackup: () => void;
    loadBackup: (backup: Backup) => void;
    closeDialog: () => void;
}

const SAVE_FAILURE_MESSAGE = 'The file couldn’t be written. Check the free space on this device and try again.';
const LOAD_FAILURE_MESSAGE = 'The file couldn’t be read. Download it to this device and try again.';
const STORAGE_FAILURE_MESSAGE = 'This device can’t save right now. Free some space, then load the backup again.';

function listQuantities(countsByNoun: Record<string, number>): string {
    const entries = Object.entries(countsByNoun).filter(([, count]) => count > 0);
    return entries.map(([noun, count]) => formatQuantity(count, noun)).join(', ');
}

/** Returns null when the import would change nothing. */
function describeImport(preview: ImportPreview): string | null {
    const added = listQuantities({
        game: preview.newGameCount,
        pitcher: preview.newPitcherCount,
        'radar speed': preview.newRadarEntryCount,
    });
    const updated = listQuantities({ game: preview.updatedGameCount, pitcher: preview.updatedPitcherCount });
    const sentences = [added && `It adds ${added}.`, updated && `It updates ${updated} to a newer copy.`].filter(Boolean);
    return sentences.length === 0 ? null : `${sentences.join(' ')} Nothing else changes.`;
}

export function useBackupFlow(): BackupFlow {
    const dispatch = useAppDispatch();
    const { sharing, filePicker } = useServices();
    const { runTask } = useExclusiveTask();
    const [step, setStep] = useState<BackupStep | null>(null);

    function startProgress(title: string): ProgressListener {
        const showProgress: ProgressListener = (fraction) => setStep({ type: 'progress', title, fraction });
        showProgress(0);
        return showProgress;
    }

    function runStep(failureTitle: string, failureMessage: string, getNextStep: () => Promise<BackupStep | null>): void {
        runTask(async () => {
            try {
                setStep(await getNextStep());
            } catch (error) {
                const message = error instanceof BackupError ? error.message : failureMessage;
                setStep({ type: 'result', title: failureTitle, message });
            }
        });
    }

    async function shareBackupFile(): Promise<BackupStep | null> {
        const { file, isComplete } = await dispatch(createBackupFile(startProgress('Preparing your backup')));
        setStep(null);
        await sharing.shareTextFile(file);
        if (isComplete) return null;
        return {
            type: 'result',
            title: 'The backup is incomplete',
            message: 'Some saved data can’t be opened, so the backup leaves it out. Home says which.',
        };
    }

    async function inspectBackupFile(): Promise<BackupStep | null> {
        const file = await filePicker.pickFile();
        if (!file) return null;
        const backup = await readBackupFile(file, startProgress('Checking the backup'));
        const message = describeImport(await dispatch(previewImport(backup, startProgress('Comparing with your games'))));
        if (message !== null) return { type: 'confirm', backup, message };
        // An earlier load that could not be saved is still in memory, so the preview finds nothing new.
        if (!(await dispatch(flushWrites()))) throw new BackupError(STORAGE_FAILURE_MESSAGE);
        return { type: 'result', title: 'Nothing new to load', message: 'This device already has everything in that backup.' };
    }

    async function mergeBackup(backup: Backup): Promise<BackupStep> {
        await dispatch(importBackup(backup, startProgress('Loading the backup')));
        return { type: 'result', title: 'Backup loaded', message: 'Its games are in History, and its pitchers are in Pitchers.' };
    }

    return {
        step,
        saveBackup: () => runStep('Couldn’t save the backup', SAVE_FAILURE_MESSAGE, shareBackupFile),
        chooseBackup: () => runStep('Nothing was loaded', LOAD_FAILURE_MESSAGE, inspectBackupFile),
        loadBackup: (backup) => runStep('Couldn’t finish loading', STORAGE_FAILURE_MESSAGE, () => mergeBackup(backup)),
        closeDialog: () => setStep(null),
    };
}
