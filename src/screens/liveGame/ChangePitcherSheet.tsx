import { useState, type ReactElement } from 'react';

import { ActionButton } from '@/components/common/ActionButton';
import { Section } from '@/components/common/Section';
import { BottomSheet } from '@/components/overlays/BottomSheet';
import { PitcherPicker } from '@/components/pitchers/PitcherPicker';
import { PitchingForControl } from '@/components/pitchers/PitchingForControl';
import { RestWarning } from '@/components/pitchers/RestWarning';
import type { FeatureRequest } from '@/domain/freeTier';
import { getFollowedSide } from '@/domain/moundStatus';
import type { GameRecord, PitchingFor } from '@/domain/types';
import { usePremiumGate } from '@/hooks/usePremiumGate';
import { scorePlay } from '@/state/games/gameThunks';
import { useAppDispatch } from '@/state/hooks';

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

    const restContext = { sport: game.sport, record };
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
            <PitchingForControl teams={game} value={pitchingFor} onChange={setPitchingFor} />
            <Section title="Pitcher">
                <PitcherPicker
                    sport={game.sport}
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
