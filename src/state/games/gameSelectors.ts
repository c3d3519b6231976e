import { createSelector } from '@reduxjs/toolkit';

import { compareNewestFirst, type GameSummary } from '@/domain/summary';
import type { Game, GameKind, GameRecord, Sport } from '@/domain/types';

import type { RootState } from '../store';

const selectRecords = (state: RootState): Record<string, GameRecord> => state.games.records;
const selectSummaries = (state: RootState): Record<string, GameSummary> => state.games.summaries;

/** Returns undefined for an unknown game, and for a final game that is not loaded. */
export const selectGameRecord = (state: RootState, gameId: string): GameRecord | undefined =>
    Object.hasOwn(state.games.records, gameId) ? state.games.records[gameId] : undefined;

export const selectFinalSummary = (state: RootState, gameId: string): GameSummary | undefined =>
    Object.hasOwn(state.games.summaries, gameId) ? state.games.summaries[gameId] : undefined;

export const selectGame = (state: RootState, gameId: string): Game | undefined =>
    (selectGameRecord(state, gameId) ?? selectFinalSummary(state, gameId))?.game;

export const selectGameIds = (state: RootState): string[] => Object.keys({ ...state.games.summaries, ...state.games.records });

/** Newest first. The result changes with every play. */
export const selectLiveRecords = createSelector([selectRecords], (records): GameRecord[] =>
    Object.values(records)
        .filter((record) => record.game.status === 'live')
        .sort(compareNewestFirst),
);

/** Newest first. A play in a live game does not change the result. */
export const selectFinalSummaries = createSelector([selectSummaries], (summaries): GameSummary[] =>
    Object.values(summaries).sort(compareNewestFirst),
);

/** Counts live and final games and bullpens. */
export const selectSavedGameCount = (state: RootState): number =>
    selectLiveRecords(state).length + selectFinalSummaries(state).length;

/** Returns the live or final game of `kind`, and of `sport` if given, that started last. */
export function selectLatestGame(state: RootState, kind: GameKind, sport?: Sport): Game | undefined {
    const isMatch = ({ game }: { game: Game }): boolean => game.kind === kind && (!sport || game.sport === sport);
    const candidates = [selectLiveRecords(state).find(isMatch), selectFinalSummaries(state).find(isMatch)];
    return candidates.filter((candidate) => candidate !== undefined).sort(compareNewestFirst)[0]?.game;
}
