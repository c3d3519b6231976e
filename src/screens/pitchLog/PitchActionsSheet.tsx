import { useState, type ReactElement } from 'react';

import { ListRow } from '@/components/common/ListRow';
import { RowGroup } from '@/components/common/RowGroup';
import { PitchRow } from '@/components/games/PitchRow';
import { BottomSheet } from '@/components/overlays/BottomSheet';
import { ConfirmDialog } from '@/components/overlays/ConfirmDialog';
import type { PitchLogRow } from '@/domain/report/reportModel';
import type { GameRecord } from '@/domain/types';
import { correctPitchLog } from '@/state/games/gameThunks';
import { useAppDispatch } from '@/state/hooks';

import { MissedPitchSheet } from './MissedPitchSheet';
import { MovePitchesSheet } from './MovePitchesSheet';

interface PitchActionsSheetProps {
    record: GameRecord;
    row: PitchLogRow;
    onClose: () => void;
}

const REMOVAL_TEXTS = {
    deletePitch: { title: 'Delete this pitch?', confirmLabel: 'Delete' },
    clearSpeed: { title: 'Remove this speed?', confirmLabel: 'Remove' },
};

type Removal = keyof typeof REMOVAL_TEXTS;

export function PitchActionsSheet({ record, row, onClose }: PitchActionsSheetProps): ReactElement {
    const { pitch, lineName, linePitchNumber } = row;
    const dispatch = useAppDispatch();
    const [step, setStep] = useState<'actions' | 'insert' | 'move' | Removal>('actions');

    function applyRemoval(type: Removal): void {
        dispatch(correctPitchLog(record.game.id, { type, pitchId: pitch.id }));
        onClose();
    }

    // Only a live game has Undo, so a final one asks first.
    const requestRemoval = record.game.status === 'live' ? applyRemoval : setStep;

    if (step === 'insert') return <MissedPitchSheet record={record} previousRow={row} onClose={onClose} />;
    if (step === 'move') return <MovePitchesSheet record={record} firstRow={row} onClose={onClose} />;
    if (step !== 'actions') {
        const message = `Pitch ${linePitchNumber} for ${lineName}. This can’t be undone.`;
        return (
            <ConfirmDialog
                {...REMOVAL_TEXTS[step]}
                message={message}
                isDestructive
                onConfirm={() => applyRemoval(step)}
                onCancel={onClose}
            />
        );
    }
    return (
        <BottomSheet title="Correct this pitch" onClose={onClose}>
            <PitchRow pitch={pitch} pitchNumber={linePitchNumber} description={lineName} />
            <RowGroup>
                <ListRow icon="playlist-plus" title="Add a missed pitch after it" onPress={() => setStep('insert')} />
                <ListRow icon="account-switch" title="Move to another pitcher" onPress={() => setStep('move')} />
                {pitch.speedKph !== null && (
                    <ListRow icon="speedometer" title="Remove speed" onPress={() => requestRemoval('clearSpeed')} />
                )}
                <ListRow
                    icon="trash-can-outline"
                    title="Delete pitch"
                    isDestructive
                    onPress={() => requestRemoval('deletePitch')}
                />
            </RowGroup>
        </BottomSheet>
    );
}
