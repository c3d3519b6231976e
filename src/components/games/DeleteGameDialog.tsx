import type { ReactElement } from 'react';

import { isRestDependentOnGame } from '@/domain/armCare/eligibility';
import { GAME_KIND_NOUNS } from '@/domain/labels';
import type { GameSummary } from '@/domain/summary';
import { useGameSummaries } from '@/hooks/useGameSummaries';
import { useToday } from '@/hooks/useNow';
import { gameDeleted } from '@/state/games/gamesSlice';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { selectPitchers } from '@/state/pitchers/pitchersSlice';

import { goBack } from '../layout/navigation';
import { ConfirmDialog } from '../overlays/ConfirmDialog';

interface DeleteGameDialogProps {
    summary: GameSummary;
    onCancel: () => void;
}

/** Leaves the current screen after the deletion. */
export function DeleteGameDialog({ summary, onCancel }: DeleteGameDialogProps): ReactElement {
    const { game } = summary;
    const dispatch = useAppDispatch();
    const today = useToday();
    const otherSummaries = useGameSummaries(game.id);
    const dependentNames = useAppSelector(selectPitchers)
        .filter((pitcher) => isRestDependentOnGame(pitcher, summary, otherSummaries, today))
        .map((pitcher) => pitcher.name);
    const restWarning = `Current rest for ${dependentNames.join(' and ')} depends on this game. Without it, they may show as ready too soon.`;

    function deleteGame(): void {
        goBack();
        dispatch(gameDeleted(game.id));
    }

    return (
        <ConfirmDialog
            title={`Delete this ${GAME_KIND_NOUNS[game.kind]}?`}
            message="Its pitches come off each pitcher’s totals. This can’t be undone."
            warning={dependentNames.length > 0 ? restWarning : undefined}
            confirmLabel="Delete"
            isDestructive
            onConfirm={deleteGame}
            onCancel={onCancel}
        />
    );
}
