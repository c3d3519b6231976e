import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { entitlementVerified } from '../entitlement/entitlementSlice';
import { gameDeleted, gamesImported } from '../games/gamesSlice';
import { rosterImported } from '../pitchers/pitchersSlice';
import { radarSessionImported } from '../radar/radarSlice';
import type { RootState } from '../store';
import { extractGameIds, getGameKey } from './documents';
import type { ReadError } from './DocumentStore';

export type ReadErrorsByKey = Partial<Record<string, ReadError>>;

interface StorageStatus {
    isSaveFailing: boolean;
    readErrors: ReadErrorsByKey;
}

const initialState: StorageStatus = { isSaveFailing: false, readErrors: {} };

/** Any other error stays, because its document still holds data that a later launch may read. */
function clearCorruptError({ readErrors }: StorageStatus, key: string): void {
    if (readErrors[key] === 'corrupt') delete readErrors[key];
}

const storageStatusSlice = createSlice({
    name: 'storageStatus',
    initialState,
    reducers: {
        saveStatusChanged(state, action: PayloadAction<{ isSaveFailing: boolean }>) {
            state.isSaveFailing = action.payload.isSaveFailing;
        },
        gameReadFailed(state, action: PayloadAction<{ gameId: string; error: ReadError }>) {
            state.readErrors[getGameKey(action.payload.gameId)] = action.payload.error;
        },
        gameReadRecovered(state, { payload: gameId }: PayloadAction<string>) {
            delete state.readErrors[getGameKey(gameId)];
        },
    },
    extraReducers: (builder) => {
        builder
            .addCase(entitlementVerified, (state) => clearCorruptError(state, 'entitlement'))
            .addCase(rosterImported, (state, { payload: pitchers }) => {
                if (pitchers.length > 0) clearCorruptError(state, 'pitchers');
            })
            .addCase(radarSessionImported, (state, { payload: entries }) => {
                if (entries.length > 0) clearCorruptError(state, 'radar');
            })
            .addCase(gameDeleted, (state, { payload: gameId }) => {
                delete state.readErrors[getGameKey(gameId)];
            })
            .addCase(gamesImported, (state, { payload: records }) => {
                for (const { game } of records) delete state.readErrors[getGameKey(game.id)];
            });
    },
});

export const { saveStatusChanged, gameReadFailed, gameReadRecovered } = storageStatusSlice.actions;
export const storageStatusReducer = storageStatusSlice.reducer;

export const selectIsSaveFailing = (state: RootState): boolean => state.storageStatus.isSaveFailing;
export const selectReadErrors = (state: RootState): ReadErrorsByKey => state.storageStatus.readErrors;
export const selectGameReadError = (state: RootState, gameId: string): ReadError | undefined =>
    state.storageStatus.readErrors[getGameKey(gameId)];

export function selectFirstGameReadError(state: RootState): ReadError | undefined {
    const [gameId] = extractGameIds(Object.keys(selectReadErrors(state)));
    return gameId === undefined ? undefined : selectGameReadError(state, gameId);
}
