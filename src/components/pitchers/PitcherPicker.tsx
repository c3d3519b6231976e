import { useState, type ReactElement } from 'react';

import type { RestContext } from '@/domain/armCare/eligibility';
import type { Pitcher, Sport } from '@/domain/types';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { selectPitchers } from '@/state/pitchers/pitchersSlice';
import { createPitcher } from '@/state/pitchers/pitcherThunks';

import { ChipGroup, ChoiceChip } from '../common/ChoiceChip';
import { PitcherFormSheet } from './PitcherFormSheet';
import { RestNote } from './RestNote';
import { useRestWarnings } from './RestWarning';

interface PitcherPickerProps {
    sport: Sport;
    selectedId: string | null;
    onSelect: (pitcher: Pitcher | null) => void;
    /** Adds a "No named pitcher" chip. Without it, a tap on the selected pitcher clears the selection. */
    hasNoPitcherOption?: boolean;
    /** The game that the pitcher would throw in. Without it, rest is not shown. */
    restContext?: RestContext;
    isPitcherLocked?: (pitcherId: string) => boolean;
    /** A count above 0 follows the pitcher's name. */
    getPitchCount?: (pitcherId: string) => number;
}

export function PitcherPicker({
    sport,
    selectedId,
    onSelect,
    hasNoPitcherOption,
    restContext,
    isPitcherLocked,
    getPitchCount,
}: PitcherPickerProps): ReactElement {
    const dispatch = useAppDispatch();
    const pitchers = useAppSelector(selectPitchers);
    const getRestWarning = useRestWarnings(restContext);
    const [isAdding, setIsAdding] = useState(false);
    const selectedPitcher = pitchers.find(({ id }) => id === selectedId);

    function renderChip(pitcher: Pitcher): ReactElement {
        const isResting = getRestWarning(pitcher) !== null;
        const isSelected = pitcher.id === selectedId;
        const isLocked = isPitcherLocked?.(pitcher.id);
        const pitchCount = getPitchCount?.(pitcher.id) ?? 0;
        const label = [pitcher.name, pitchCount > 0 && pitchCount, isResting && 'resting'].filter(Boolean).join(' · ');
        const restIcon = isResting ? 'sleep' : undefined;
        return (
            <ChoiceChip
                key={pitcher.id}
                label={label}
                accessibilityLabel={isLocked ? `${label}, Premium` : label}
                icon={isLocked ? 'lock' : restIcon}
                variant={isResting ? 'warning' : 'tonal'}
                isSelected={isSelected}
                onPress={() => onSelect(isSelected && !hasNoPitcherOption ? null : pitcher)}
            />
        );
    }

    return (
        <>
            <ChipGroup>
                {pitchers.map(renderChip)}
                {hasNoPitcherOption && (
                    <ChoiceChip label="No named pitcher" isSelected={selectedId === null} onPress={() => onSelect(null)} />
                )}
                <ChoiceChip label="Add pitcher" icon="plus" variant="outlined" onPress={() => setIsAdding(true)} />
            </ChipGroup>
            {restContext && selectedPitcher && <RestNote pitcher={selectedPitcher} restContext={restContext} />}
            {isAdding && (
                <PitcherFormSheet
                    sport={sport}
                    onSave={(details) => onSelect(dispatch(createPitcher(details)))}
                    onClose={() => setIsAdding(false)}
                />
            )}
        </>
    );
}
