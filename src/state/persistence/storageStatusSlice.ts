import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { gameDeleted, gameLoaded, gamesImported } from '../games/gamesSlice';
import type { RootState } from '../store';
import { getGameKey } from './documents';
import type { ReadError } from './DocumentStore';

export type ReadErrorsByKey = Partial<Record<string, ReadError>>;

interface StorageStatus {
    isSaveFailing: boolean;
    readErrors: ReadErrorsByKey;
}

const initialState: StorageStatus = { isSaveFailing: false, readErrors: {} };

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
    },
    extraReducers: (builder) => {
        builder
            .addCase(gameLoaded, (state, { payload: record }) => {
                delete state.readErrors[getGameKey(record.game.id)];
            })
            .addCase(gameDeleted, (state, { payload: gameId }) => {
                delete state.readErrors[getGameKey(gameId)];
            })
            .addCase(gamesImported, (state, { payload: records }) => {
                for (const { game } of records) delete state.readErrors[getGameKey(game.id)];
            });
    },
});

export const { saveStatusChanged, gameReadFailed } = storageStatusSlice.actions;
export const storageStatusReducer = storageStatusSlice.reducer;

export const selectIsSaveFailing = (state: RootState): boolean => state.storageStatus.isSaveFailing;
export const selectReadErrors = (state: RootState): ReadErrorsByKey => state.storageStatus.readErrors;
export const selectGameReadError = (state: RootState, gameId: string): ReadError | undefined =>
    state.storageStatus.readErrors[getGameKey(gameId)];
