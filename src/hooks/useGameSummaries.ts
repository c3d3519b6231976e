import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';

import { compareNewestFirst, summarizeGame, type GameSummary } from '@/domain/summary';
import type { GameRecord } from '@/domain/types';
import { selectFinalSummaries, selectLiveRecords } from '@/state/games/gameSelectors';
import { useAppSelector } from '@/state/hooks';

import { useFocusedSelector } from './useFocusedSelector';

/** Newest first. */
export function useLiveRecords(excludedGameId?: string): GameRecord[] {
    return useFocusedSelector((state) => selectLiveRecords(state).filter(({ game }) => game.id !== excludedGameId), shallowEqual);
}

/** Returns a summary of every live and final game except `excludedGameId`, newest first. */
export function useGameSummaries(excludedGameId?: string): GameSummary[] {
    const liveRecords = useLiveRecords(excludedGameId);
    const finalSummaries = useAppSelector(selectFinalSummaries);
    return useMemo(() => {
        const otherSummaries = finalSummaries.filter(({ game }) => game.id !== excludedGameId);
        return [...liveRecords.map(summarizeGame), ...otherSummaries].sort(compareNewestFirst);
    }, [liveRecords, finalSummaries, excludedGameId]);
}
