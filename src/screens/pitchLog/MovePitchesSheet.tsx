import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { ActionButton } from '@/components/common/ActionButton';
import { AppText } from '@/components/common/AppText';
import { Callout } from '@/components/common/Callout';
import { RowGroup } from '@/components/common/RowGroup';
import { Section } from '@/components/common/Section';
import { StepperField } from '@/components/forms/StepperField';
import { BottomSheet } from '@/components/overlays/BottomSheet';
import { PitcherPicker } from '@/components/pitchers/PitcherPicker';
import { getReassignablePitches, isLateSubstitution } from '@/domain/corrections';
import type { FeatureRequest } from '@/domain/freeTier';
import { formatPitchCount } from '@/domain/labels';
import { getPitchLineKey } from '@/domain/lineKeys';
import type { PitchLogRow } from '@/domain/report/reportModel';
import { getFieldingSide, getTeamName } from '@/domain/sides';
import { parseInteger } from '@/domain/textInput';
import type { GameRecord } from '@/domain/types';
import { usePremiumGate } from '@/hooks/usePremiumGate';
import { correctPitchLog } from '@/state/games/gameThunks';
import { useAppDispatch } from '@/state/hooks';

interface MovePitchesSheetProps {
    record: GameRecord;
    firstRow: PitchLogRow;
    onClose: () => void;
}

export function MovePitchesSheet({ record, firstRow, onClose }: MovePitchesSheetProps): ReactElement {
    const { pitch: firstPitch, lineName, linePitchNumber } = firstRow;
    const dispatch = useAppDispatch();
    const { isLocked, requestFeature } = usePremiumGate();
    const [pitcherId, setPitcherId] = useState(firstPitch.pitcherId);
    const candidates = getReassignablePitches(record.pitches, firstPitch);
    const range = { min: 1, max: candidates.length };
    const { control, handleSubmit } = useForm({ defaultValues: { countText: String(candidates.length) } });
    const pitchCount = parseInteger(useWatch({ control, name: 'countText' }), range) ?? candidates.length;
    const lastPitch = candidates[pitchCount - 1] ?? firstPitch;
    const isSubstitution = record.game.status === 'live' && isLateSubstitution(record, lastPitch, pitcherId);
    const otherSidePitch = record.pitches
        .slice(firstPitch.seq)
        .find((pitch) => pitch.half !== firstPitch.half && getPitchLineKey(pitch) === getPitchLineKey(firstPitch));

    function createRequest(candidateId: string | null): FeatureRequest {
        return { feature: 'multiplePitchers', record, pitcherId: candidateId, pitchingFor: null };
    }

    function movePitches(): void {
        dispatch(
            correctPitchLog(record.game.id, {
                type: 'reassignPitches',
                firstPitchId: firstPitch.id,
                lastPitchId: lastPitch.id,
                pitcherId,
            }),
        );
        onClose();
    }

    const request = createRequest(pitcherId);
    const footer = (
        <ActionButton
            label={`Move ${formatPitchCount(pitchCount)}`}
            icon={isLocked(request) ? 'lock' : undefined}
            isDisabled={pitcherId === firstPitch.pitcherId}
            onPress={handleSubmit(() => requestFeature(request, movePitches))}
        />
    );
    return (
        <BottomSheet title={`Move from ${lineName}`} onClose={onClose} footer={footer}>
            <RowGroup>
                <StepperField
                    control={control}
                    name="countText"
                    label="Pitches to move"
                    description={`From pitch ${linePitchNumber}`}
                    range={range}
                />
            </RowGroup>
            <Section title="Move to">
                <PitcherPicker
                    sport={record.game.sport}
                    selectedId={pitcherId}
                    onSelect={(pitcher) => setPitcherId(pitcher?.id ?? null)}
                    hasNoPitcherOption
                    isPitcherLocked={(candidateId) => isLocked(createRequest(candidateId))}
                />
            </Section>
            {isSubstitution && (
                <AppText variant="caption" tone="muted">
                    The next pitches also count for the pitcher you choose.
                </AppText>
            )}
            {otherSidePitch && (
                <Callout
                    message={`${lineName} also pitched for ${getTeamName(record.game, getFieldingSide(otherSidePitch.half))} after this. Move those pitches separately.`}
                />
            )}
        </BottomSheet>
    );
}
