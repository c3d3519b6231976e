import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { DistanceContext, Settings, SpeedUnit } from '@/domain/types';

import { gameStarted } from '../games/gamesSlice';
import type { RootState } from '../store';

export const DEFAULT_SETTINGS: Settings = {
    unit: 'mph',
    defaultDistanceM: null,
    lastDistancesM: {},
    haptics: true,
    portraitLock: null,
    theme: 'system',
    openGameId: null,
};

type Preferences = Pick<Settings, 'unit' | 'haptics' | 'portraitLock' | 'theme'>;

const settingsSlice = createSlice({
    name: 'settings',
    initialState: DEFAULT_SETTINGS,
    reducers: {
        preferencesChanged(state, action: PayloadAction<Partial<Preferences>>) {
            Object.assign(state, action.payload);
        },
        defaultDistanceChanged(state, action: PayloadAction<number | null>) {
            state.defaultDistanceM = action.payload;
            state.lastDistancesM = {};
        },
        distanceUsed(state, action: PayloadAction<{ context: DistanceContext; distanceM: number }>) {
            state.lastDistancesM[action.payload.context] = action.payload.distanceM;
        },
        openGameChanged(state, action: PayloadAction<string | null>) {
            state.openGameId = action.payload;
        },
    },
    extraReducers: (builder) => {
        builder.addCase(gameStarted, (state, { payload: { gameId, setup } }) => {
            state.lastDistancesM[`${setup.kind}:${setup.sport}`] = setup.distanceM;
            state.openGameId = gameId;
        });
    },
});

export const { preferencesChanged, defaultDistanceChanged, distanceUsed, openGameChanged } = settingsSlice.actions;
export const settingsReducer = settingsSlice.reducer;

export const selectSettings = (state: RootState): Settings => state.settings;
export const selectUnit = (state: RootState): SpeedUnit => state.settings.unit;
