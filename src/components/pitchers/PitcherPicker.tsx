import { useState, type ReactElement } from 'react';

import { getRestStatusForGame, type RestContext } from '@/domain/armCare/eligibility';
import { explainRestStatus } from '@/domain/armCare/restLabels';
import { getLocalDate } from '@/domain/localDates';
import type { Pitcher } from '@/domain/types';
import { useGameSummaries } from '@/hooks/useGameSummaries';
import { useNow } from '@/hooks/useNow';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { selectPitchers } from '@/state/pitchers/pitchersSlice';
import { createPitcher } from '@/state/pitchers/pitcherThunks';

import { Callout } from '../common/Callout';
import { ChipGroup, ChoiceChip } from '../common/ChoiceChip';
import { PitcherFormSheet } from './PitcherFormSheet';

interface PitcherPickerProps {
    selectedId: string | null;
    onSelect: (pitcher: Pitcher | null) => void;
    /** Adds a "No named pitcher" chip. Without it, a tap on the selected pitcher clears the selection. */
    hasNoPitcherOption?: boolean;
    /** The game that the pitcher would throw in. Without it, rest is not shown. */
    restContext?: RestContext;
    isPitcherLocked?: (pitcherId: string) => boolean;
}

export function PitcherPicker({
    selectedId,
    onSelect,
    hasNoPitcherOption,
    restContext,
    isPitcherLocked,
}: PitcherPickerProps): ReactElement {
    const dispatch = useAppDispatch();
    const pitchers = useAppSelector(selectPitchers);
    const otherSummaries = useGameSummaries(restContext?.record?.game.id);
    const now = useNow();
    const [isAdding, setIsAdding] = useState(false);

    function getRestWarning(pitcher: Pitcher | undefined): string | null {
        const status = pitcher && restContext && getRestStatusForGame(pitcher, restContext, otherSummaries, now);
        return status && !status.isReady ? `${pitcher.name} is resting. ${explainRestStatus(status, getLocalDate(now))}` : null;
    }

    function renderChip(pitcher: Pitcher): ReactElement {
        const isResting = getRestWarning(pitcher) !== null;
        const isSelected = pitcher.id === selectedId;
        const isLocked = isPitcherLocked?.(pitcher.id);
        const label = isResting ? `${pitcher.name} · resting` : pitcher.name;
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

    const restWarning = getRestWarning(pitchers.find((pitcher) => pitcher.id === selectedId));
    return (
        <>
            <ChipGroup>
                {pitchers.map(renderChip)}
                {hasNoPitcherOption && (
                    <ChoiceChip label="No named pitcher" isSelected={selectedId === null} onPress={() => onSelect(null)} />
                )}
                <ChoiceChip label="Add pitcher" icon="plus" variant="outlined" onPress={() => setIsAdding(true)} />
            </ChipGroup>
            {restWarning !== null && <Callout icon="sleep" message={restWarning} />}
            {isAdding && (
                <PitcherFormSheet
                    onSave={(details) => onSelect(dispatch(createPitcher(details)))}
                    onClose={() => setIsAdding(false)}
                />
            )}
        </>
    );
}
