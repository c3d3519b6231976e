import { useState, type ReactElement } from 'react';

import type { FeatureRequest } from '@/domain/freeTier';
import { getFollowedSide } from '@/domain/moundStatus';
import type { GameRecord, PitchingFor } from '@/domain/types';
import { usePremiumGate } from '@/hooks/usePremiumGate';
import { scorePlay } from '@/state/games/gameThunks';
import { useAppDispatch } from '@/state/hooks';

import { ActionButton } from '../common/ActionButton';
import { Section } from '../common/Section';
import { BottomSheet } from '../overlays/BottomSheet';
import { PitcherPicker } from '../pitchers/PitcherPicker';
import { PitchingForControl } from '../pitchers/PitchingForControl';
import { RestWarning } from '../pitchers/RestWarning';

interface ChangePitcherSheetProps {
    record: GameRecord;
    onClose: () => void;
}

/** Prefers the user's own team, also while it bats, because that is when most changes are entered. */
function getInitialPitchingFor(record: GameRecord): PitchingFor {
    const { home, away } = record.state.activePitcherIds;
    if (home !== away) return getFollowedSide(record);
    return home === null ? record.game.pitchingFor : 'both';
}

export function ChangePitcherSheet({ record, onClose }: ChangePitcherSheetProps): ReactElement {
    const { game, state } = record;
    const dispatch = useAppDispatch();
    const { isLocked, requestFeature } = usePremiumGate();
    const [pitchingFor, setPitchingFor] = useState(() => getInitialPitchingFor(record));
    const [choice, setChoice] = useState<{ pitcherId: string | null }>();
    const pitcherId = choice
        ? choice.pitcherId
        : state.activePitcherIds[pitchingFor === 'both' ? getFollowedSide(record) : pitchingFor];

    function createRequest(candidateId: string | null): FeatureRequest {
        return { feature: 'multiplePitchers', record, pitcherId: candidateId, pitchingFor };
    }

    function changePitcher(): void {
        dispatch(scorePlay(game.id, { type: 'changePitcher', pitchingFor, pitcherId }));
        onClose();
    }

    const restContext = game.kind === 'game' ? { sport: game.sport, record } : undefined;
    const request = createRequest(pitcherId);
    return (
        <BottomSheet
            title="Change pitcher"
            onClose={onClose}
            footer={
                <>
                    <RestWarning pitcherId={pitcherId} restContext={restContext} />
                    <ActionButton
                        label="Confirm change"
                        icon={isLocked(request) ? 'lock' : undefined}
                        onPress={() => requestFeature(request, changePitcher)}
                    />
                </>
            }
        >
            {game.kind === 'game' && <PitchingForControl teams={game} value={pitchingFor} onChange={setPitchingFor} />}
            <Section title="Pitcher">
                <PitcherPicker
                    selectedId={pitcherId}
                    onSelect={(pitcher) => setChoice({ pitcherId: pitcher?.id ?? null })}
                    hasNoPitcherOption
                    restContext={restContext}
                    isPitcherLocked={(candidateId) => isLocked(createRequest(candidateId))}
                />
            </Section>
        </BottomSheet>
    );
}
