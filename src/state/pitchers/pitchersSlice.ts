import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PitchersById } from '@/domain/labels';
import type { Pitcher } from '@/domain/types';

import type { RootState } from '../store';

const initialState: Pitcher[] = [];

const pitchersSlice = createSlice({
    name: 'pitchers',
    initialState,
    reducers: {
        pitcherAdded(state, action: PayloadAction<Pitcher>) {
            state.push(action.payload);
        },
        pitcherDeleted: (state, action: PayloadAction<string>) => state.filter((pitcher) => pitcher.id !== action.payload),
        /** The payload is the whole roster, merged with a backup's. */
        rosterImported: (_state, action: PayloadAction<Pitcher[]>) => action.payload,
    },
});

export const { pitcherAdded, pitcherDeleted, rosterImported } = pitchersSlice.actions;
export const pitchersReducer = pitchersSlice.reducer;

const selectRoster = (state: RootState): Pitcher[] => state.pitchers;

/** Sorted by name. */
export const selectPitchers = createSelector([selectRoster], (pitchers): Pitcher[] =>
    [...pitchers].sort((a, b) => a.name.localeCompare(b.name)),
);

export const selectPitchersById = createSelector([selectRoster], (pitchers): PitchersById =>
    Object.fromEntries(pitchers.map((pitcher) => [pitcher.id, pitcher])),
);
