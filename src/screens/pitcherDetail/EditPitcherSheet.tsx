import { useState, type ReactElement } from 'react';

import { goBack } from '@/components/layout/navigation';
import { ConfirmDialog } from '@/components/overlays/ConfirmDialog';
import { PitcherFormSheet } from '@/components/pitchers/PitcherFormSheet';
import { formatPitchCount } from '@/domain/labels';
import type { Pitcher } from '@/domain/types';
import { useAppDispatch } from '@/state/hooks';
import { pitcherDeleted } from '@/state/pitchers/pitchersSlice';
import { editPitcher } from '@/state/pitchers/pitcherThunks';

interface EditPitcherSheetProps {
    pitcher: Pitcher;
    pitchCount: number;
    onClose: () => void;
}

export function EditPitcherSheet({ pitcher, pitchCount, onClose }: EditPitcherSheetProps): ReactElement {
    const dispatch = useAppDispatch();
    const [isDeleting, setIsDeleting] = useState(false);
    const consequence =
        pitchCount > 0
            ? `Your reports keep their ${formatPitchCount(pitchCount)}, labeled “Deleted pitcher”.`
            : 'They have no pitches in this app.';

    function deletePitcher(): void {
        goBack();
        dispatch(pitcherDeleted(pitcher.id));
    }

    return (
        <>
            <PitcherFormSheet
                pitcher={pitcher}
                onSave={(details) => dispatch(editPitcher(pitcher.id, details))}
                onDelete={() => setIsDeleting(true)}
                onClose={onClose}
            />
            {isDeleting && (
                <ConfirmDialog
                    title={`Delete ${pitcher.name}?`}
                    message={consequence}
                    confirmLabel="Delete"
                    isDestructive
                    onConfirm={deletePitcher}
                    onCancel={() => setIsDeleting(false)}
                />
            )}
        </>
    );
}
