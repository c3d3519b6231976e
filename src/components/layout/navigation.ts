import { router } from 'expo-router';

import type { Game } from '@/domain/types';

/** Returns the live screen of a game in progress, and the Report of a final one. */
export function getGamePath({ id, kind, status }: Pick<Game, 'id' | 'kind' | 'status'>): string {
    return status === 'live' ? `/${kind}/${id}` : `/report/${id}`;
}

/** Goes to Home when a link opened the current screen, which leaves nothing to go back to. */
export function goBack(): void {
    if (router.canGoBack()) router.back();
    else router.replace('/');
}
