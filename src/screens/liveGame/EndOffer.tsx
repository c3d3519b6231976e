import { useEffect, useState, type ReactElement } from 'react';

import { ActionButton } from '@/components/common/ActionButton';
import { ButtonRow } from '@/components/common/ButtonRow';
import { UndoButton } from '@/components/games/UndoButton';
import { getEndOfferReason, type EndOfferReason } from '@/domain/endOffer';
import { formatQuantity } from '@/domain/labels';
import type { GameRecord } from '@/domain/types';
import { declineEndOffer, scorePlay } from '@/state/games/gameThunks';
import { useAppDispatch } from '@/state/hooks';

import { EndGameSheet } from './EndGameSheet';

interface EndOfferProps {
    record: GameRecord;
}

// The runs of a walk-off hit are entered as quick taps, and a sheet that opened after the first would intercept the rest.
const WALK_OFF_DELAY_MS = 600;

function getOfferTitle({ game, state }: GameRecord, reason: EndOfferReason): string {
    const innings = formatQuantity(state.inning - 1, 'inning');
    const titles: Record<EndOfferReason, string> = {
        inningsComplete: `That’s ${innings}`,
        tied: `Tied after ${innings}`,
        homeLeads: 'No bottom half needed',
        walkOff: `Walk-off for ${game.homeName}`,
    };
    return titles[reason];
}

function EndOfferSheet({ record, reason }: EndOfferProps & { reason: EndOfferReason }): ReactElement | null {
    const gameId = record.game.id;
    const dispatch = useAppDispatch();
    const [isDelayOver, setIsDelayOver] = useState(reason !== 'walkOff');
    useEffect(() => {
        const timer = setTimeout(() => setIsDelayOver(true), WALK_OFF_DELAY_MS);
        return () => clearTimeout(timer);
    }, [record.state.homeRuns]);

    if (!isDelayOver) return null;
    return (
        <EndGameSheet
            record={record}
            title={getOfferTitle(record, reason)}
            offersExtraInnings={reason === 'tied'}
            onContinue={() => dispatch(declineEndOffer(gameId))}
        >
            <ButtonRow>
                <UndoButton record={record} />
                {reason === 'walkOff' && (
                    <ActionButton
                        label="Run +1"
                        icon="run-fast"
                        variant="secondary"
                        flex={1}
                        onPress={() => dispatch(scorePlay(gameId, { type: 'run' }))}
                    />
                )}
            </ButtonRow>
        </EndGameSheet>
    );
}

/** Offers to end the game whenever the score and the inning allow it. */
export function EndOffer({ record }: EndOfferProps): ReactElement | null {
    const reason = getEndOfferReason(record.game, record.state);
    return reason && <EndOfferSheet record={record} reason={reason} />;
}
