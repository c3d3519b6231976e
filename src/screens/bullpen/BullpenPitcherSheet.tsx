import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { BottomSheet } from '@/components/overlays/BottomSheet';
import { PitcherPicker } from '@/components/pitchers/PitcherPicker';
import type { FeatureRequest } from '@/domain/freeTier';
import type { GameRecord } from '@/domain/types';
import { usePremiumGate } from '@/hooks/usePremiumGate';
import { scorePlay } from '@/state/games/gameThunks';
import { useAppDispatch } from '@/state/hooks';

interface BullpenPitcherSheetProps {
    record: GameRecord;
    onClose: () => void;
}

/** A bullpen has no side to choose and no rest warning to read, so a choice applies without confirmation. */
export function BullpenPitcherSheet({ record, onClose }: BullpenPitcherSheetProps): ReactElement {
    const dispatch = useAppDispatch();
    const { isLocked, requestFeature } = usePremiumGate();
    const activePitcherId = record.state.activePitcherIds.home;

    function createRequest(pitcherId: string | null): FeatureRequest {
        return { feature: 'multiplePitchers', record, pitcherId, pitchingFor: 'home' };
    }

    function changePitcher(pitcherId: string | null): void {
        requestFeature(createRequest(pitcherId), () => {
            if (pitcherId !== activePitcherId)
                dispatch(scorePlay(record.game.id, { type: 'changePitcher', pitchingFor: 'home', pitcherId }));
            onClose();
        });
    }

    return (
        <BottomSheet title="Change pitcher" onClose={onClose}>
            <AppText variant="caption" tone="muted">
                Each has their own count, and the report compares them.
            </AppText>
            <PitcherPicker
                sport={record.game.sport}
                selectedId={activePitcherId}
                onSelect={(pitcher) => changePitcher(pitcher?.id ?? null)}
                hasNoPitcherOption
                isPitcherLocked={(pitcherId) => isLocked(createRequest(pitcherId))}
                getPitchCount={(pitcherId) => record.pitches.filter((pitch) => pitch.pitcherId === pitcherId).length}
            />
        </BottomSheet>
    );
}
