import { createSlice } from '@reduxjs/toolkit';

import type { RootState } from '../store';

interface StorageStatus {
    isSaveFailing: boolean;
}

const initialState: StorageStatus = { isSaveFailing: false };

const storageStatusSlice = createSlice({
    name: 'storageStatus',
    initialState,
    reducers: {
        saveFailed(state) {
            state.isSaveFailing = true;
        },
        saveRecovered(state) {
            state.isSaveFailing = false;
        },
    },
});

export const { saveFailed, saveRecovered } = storageStatusSlice.actions;
export const storageStatusReducer = storageStatusSlice.reducer;

export const selectIsSaveFailing = (state: RootState): boolean => state.storageStatus.isSaveFailing;
