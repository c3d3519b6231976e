import { router, useGlobalSearchParams, usePathname } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useRef } from 'react';

import { getGamePath } from '@/components/layout/navigation';
import type { Game } from '@/domain/types';
import { selectGame } from '@/state/games/gameSelectors';
import { useAppStore } from '@/state/hooks';
import { openGameChanged, selectSettings } from '@/state/settings/settingsSlice';

/** Remembers which game is on screen. At launch, opens it again if it is still live, and then hides the splash screen. */
export function useLaunchRoute(): void {
    const store = useAppStore();
    const pathname = usePathname();
    const { gameId } = useGlobalSearchParams<{ gameId?: string }>();
    const isLaunchRef = useRef(true);

    useEffect(() => {
        function findLiveGame(candidateId: string | null | undefined): Game | undefined {
            const game = candidateId ? selectGame(store.getState(), candidateId) : undefined;
            return game?.status === 'live' ? game : undefined;
        }

        const gameToResume = isLaunchRef.current && pathname === '/' && findLiveGame(selectSettings(store.getState()).openGameId);
        isLaunchRef.current = false;
        if (gameToResume) return router.push(getGamePath(gameToResume));

        // The Paywall opens over a game, which is still the one to come back to.
        if (pathname !== '/paywall') store.dispatch(openGameChanged(findLiveGame(gameId)?.id ?? null));
        hideSplashScreen();
    }, [store, pathname, gameId]);
}
