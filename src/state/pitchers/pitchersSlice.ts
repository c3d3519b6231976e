import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PitchersById } from '@/domain/labels';
import { getNextUpdatedAt, mergeRosters } from '@/domain/storage/merge';
import type { ExternalOuting, IsoDateTime, Pitcher } from '@/domain/types';

import type { RootState } from '../store';

export type PitcherDetails = Pick<Pitcher, 'name' | 'throws' | 'armCare'>;

interface PitcherEvent {
    pitcherId: string;
    at: IsoDateTime;
}

const initialState: Pitcher[] = [];

function updatePitcher(roster: Pitcher[], { pitcherId, at }: PitcherEvent, update: (pitcher: Pitcher) => void): void {
    const pitcher = roster.find((candidate) => candidate.id === pitcherId);
    if (!pitcher) return;
    update(pitcher);
    pitcher.updatedAt = getNextUpdatedAt(pitcher.updatedAt, at);
}

const pitchersSlice = createSlice({
    name: 'pitchers',
    initialState,
    reducers: {
        pitcherAdded(state, action: PayloadAction<Pitcher>) {
            state.push(action.payload);
        },
        pitcherEdited(state, { payload }: PayloadAction<PitcherEvent & { details: PitcherDetails }>) {
            updatePitcher(state, payload, (pitcher) => Object.assign(pitcher, payload.details));
        },
        pitcherDeleted: (state, action: PayloadAction<string>) => state.filter((pitcher) => pitcher.id !== action.payload),
        externalOutingAdded(state, { payload }: PayloadAction<PitcherEvent & { outing: ExternalOuting }>) {
            updatePitcher(state, payload, (pitcher) => pitcher.externalOutings.push(payload.outing));
        },
        externalOutingDeleted(state, { payload }: PayloadAction<PitcherEvent & { outingId: string }>) {
            updatePitcher(state, payload, (pitcher) => {
                pitcher.externalOutings = pitcher.externalOutings.filter((outing) => outing.id !== payload.outingId);
            });
        },
        rosterImported: (state, action: PayloadAction<Pitcher[]>) => mergeRosters(state, action.payload),
    },
});

export const { pitcherAdded, pitcherEdited, pitcherDeleted, externalOutingAdded, externalOutingDeleted, rosterImported } =
    pitchersSlice.actions;
export const pitchersReducer = pitchersSlice.reducer;

const selectRoster = (state: RootState): Pitcher[] => state.pitchers;

export const selectPitcher = (state: RootState, pitcherId: string | null): Pitcher | undefined =>
    selectRoster(state).find(({ id }) => id === pitcherId);

/** Sorted by name. */
export const selectPitchers = createSelector([selectRoster], (pitchers): Pitcher[] =>
    [...pitchers].sort((a, b) => a.name.localeCompare(b.name)),
);

export const selectPitchersById = createSelector([selectRoster], (pitchers): PitchersById =>
    Object.fromEntries(pitchers.map((pitcher) => [pitcher.id, pitcher])),
);
