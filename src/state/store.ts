import {
    combineReducers,
    configureStore,
    type Store,
    type ThunkAction,
    type ThunkDispatch,
    type UnknownAction,
} from '@reduxjs/toolkit';

import type { Services } from '@/services/types';

import { entitlementReducer } from './entitlement/entitlementSlice';
import { gamesReducer } from './games/gamesSlice';
import { noticeReducer } from './notice/noticeSlice';
import type { Persistence } from './persistence/autosave';
import { storageStatusReducer } from './persistence/storageStatusSlice';
import { pitchersReducer } from './pitchers/pitchersSlice';
import { radarReducer } from './radar/radarSlice';
import { settingsReducer } from './settings/settingsSlice';

const rootReducer = combineReducers({
    entitlement: entitlementReducer,
    games: gamesReducer,
    notice: noticeReducer,
    pitchers: pitchersReducer,
    radar: radarReducer,
    settings: settingsReducer,
    storageStatus: storageStatusReducer,
});

export type ThunkDependencies = Services & Persistence;
export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkDependencies, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkDependencies, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createAppStore(dependencies: ThunkDependencies, preloadedState: Partial<RootState>): AppStore {
    return configureStore({
        reducer: rootReducer,
        preloadedState,
        // Both checks walk the whole state on every action, which would make a tap cost more as the history grows.
        middleware: (getDefaultMiddleware) =>
            getDefaultMiddleware({ thunk: { extraArgument: dependencies }, immutableCheck: false, serializableCheck: false }),
    });
}
