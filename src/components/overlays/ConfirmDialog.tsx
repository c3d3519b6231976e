import type { ReactElement } from 'react';

import { ActionButton } from '../common/ActionButton';
import { ButtonRow } from '../common/ButtonRow';
import { Callout } from '../common/Callout';
import { AppDialog } from './AppDialog';

interface ConfirmDialogProps {
    title: string;
    message: string;
    warning?: string;
    confirmLabel: string;
    cancelLabel?: string;
    isDestructive?: boolean;
    onConfirm: () => void;
    onCancel: () => void;
}

export function ConfirmDialog({
    title,
    message,
    warning,
    confirmLabel,
    cancelLabel = 'Cancel',
    isDestructive,
    onConfirm,
    onCancel,
}: ConfirmDialogProps): ReactElement {
    return (
        <AppDialog title={title} message={message} onDismiss={onCancel}>
            {warning !== undefined && <Callout message={warning} />}
            <ButtonRow>
                <ActionButton label={cancelLabel} variant="secondary" flex={1} onPress={onCancel} />
                <ActionButton label={confirmLabel} variant={isDestructive ? 'danger' : 'primary'} flex={1} onPress={onConfirm} />
            </ButtonRow>
        </AppDialog>
    );
}

export function DiscardDialog(props: Pick<ConfirmDialogProps, 'onConfirm' | 'onCancel'>): ReactElement {
    return (
        <ConfirmDialog
            title="Discard changes?"
            message="What you entered has not been saved."
            confirmLabel="Discard"
            cancelLabel="Keep editing"
            isDestructive
            {...props}
        />
    );
}
