import { useState, type ReactElement } from 'react';

import { ActionButton } from '@/components/common/ActionButton';
import { AppText } from '@/components/common/AppText';
import { ChipGroup, ChoiceChip } from '@/components/common/ChoiceChip';
import { Section } from '@/components/common/Section';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { BottomSheet } from '@/components/overlays/BottomSheet';
import { getLineName, PITCH_RESULT_LABELS, PITCH_RESULTS } from '@/domain/labels';
import { getActiveLineKey } from '@/domain/lineKeys';
import { getMissedPitchTargets, getTargetAfterPitch } from '@/domain/missedPitch';
import { getFollowedSide } from '@/domain/moundStatus';
import type { PitchLogRow } from '@/domain/report/reportModel';
import type { GameRecord, PitchResult } from '@/domain/types';
import { useSingleCall } from '@/hooks/useSingleCall';
import { correctPitchLog } from '@/state/games/gameThunks';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { selectPitchersById } from '@/state/pitchers/pitchersSlice';

interface MissedPitchSheetProps {
    record: GameRecord;
    /** The pitch that the missed one followed. Without it, the user chooses a pitcher. */
    previousRow?: PitchLogRow;
    initialLineKey?: string | null;
    onClose: () => void;
}

export function MissedPitchSheet({ record, previousRow, initialLineKey, onClose }: MissedPitchSheetProps): ReactElement {
    const { game, state } = record;
    const dispatch = useAppDispatch();
    const pitchersById = useAppSelector(selectPitchersById);
    const [lineKey, setLineKey] = useState(initialLineKey ?? getActiveLineKey(state, getFollowedSide(record)));
    const [result, setResult] = useState<PitchResult>('ball');
    const targets = getMissedPitchTargets(record);
    const resultOptions = PITCH_RESULTS[game.kind].map((value) => ({ value, label: PITCH_RESULT_LABELS[value] }));

    const insertPitch = useSingleCall(() => {
        const target = previousRow ? getTargetAfterPitch(previousRow.pitch) : targets.get(lineKey);
        if (target) dispatch(correctPitchLog(game.id, { type: 'insertPitch', result, ...target }));
        onClose();
    });

    return (
        <BottomSheet title="Add a missed pitch" onClose={onClose} footer={<ActionButton label="Add pitch" onPress={insertPitch} />}>
            {!previousRow && (
                <Section title="Thrown by">
                    <ChipGroup>
                        {[...targets.keys()].map((key) => (
                            <ChoiceChip
                                key={key}
                                label={getLineName(key, game, pitchersById)}
                                isSelected={key === lineKey}
                                onPress={() => setLineKey(key)}
                            />
                        ))}
                    </ChipGroup>
                </Section>
            )}
            <Section title="Result">
                <SegmentedControl label="Result" options={resultOptions} value={result} onChange={setResult} />
            </Section>
            <AppText variant="caption" tone="muted">
                {previousRow
                    ? `It becomes pitch ${previousRow.linePitchNumber + 1} for ${previousRow.lineName}.`
                    : 'It goes among their latest pitches. To put it in an exact spot, tap the pitch before it in the log.'}
            </AppText>
        </BottomSheet>
    );
}
