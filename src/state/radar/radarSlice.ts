import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { mergeRadarSessions } from '@/domain/storage/merge';
import type { RadarEntry } from '@/domain/types';

import type { RootState } from '../store';

const initialState: RadarEntry[] = [];

const radarSlice = createSlice({
    name: 'radar',
    initialState,
    reducers: {
        radarEntrySaved(state, action: PayloadAction<RadarEntry>) {
            state.push(action.payload);
        },
        radarEntryDeleted: (state, action: PayloadAction<string>) => state.filter((entry) => entry.id !== action.payload),
        radarSessionCleared: () => initialState,
        radarSessionImported: (state, action: PayloadAction<RadarEntry[]>) => mergeRadarSessions(state, action.payload),
    },
});

export const { radarEntrySaved, radarEntryDeleted, radarSessionCleared, radarSessionImported } = radarSlice.actions;
export const radarReducer = radarSlice.reducer;

/** Oldest first. */
export const selectRadarEntries = (state: RootState): RadarEntry[] => state.radar;
