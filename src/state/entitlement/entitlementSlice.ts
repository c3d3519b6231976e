import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Entitlement } from '@/domain/types';

import type { RootState } from '../store';

const entitlementSlice = createSlice({
    name: 'entitlement',
    // Null until the store has given a definite answer.
    initialState: null as Entitlement | null,
    reducers: {
        entitlementVerified: (_state, action: PayloadAction<Entitlement>) => action.payload,
    },
});

export const { entitlementVerified } = entitlementSlice.actions;
export const entitlementReducer = entitlementSlice.reducer;

export const selectIsPremium = (state: RootState): boolean => state.entitlement?.premium ?? false;
