import { GAME_KEY_PREFIX } from '@/state/persistence/documents';
import type { Services } from '@/services/types';

import { createFakeEntitlement, type FakeBilling } from '../fakeBilling';
import { createSampleGame, createSampleRoster, YOUTH_DISTANCE_M } from './sampleData';
import { buildStoredDocuments, type StoredData } from './storedDocuments';

export function hasUserData(storageKeys: readonly string[]): boolean {
    return storageKeys.some((key) => key === 'pitchers' || key.startsWith(GAME_KEY_PREFIX));
}

/** Seeds a roster, `gameCount` finished games and bullpens, and Premium. Does nothing unless the store is empty. */
export async function seedSampleData({ storage, createId }: Services, billing: FakeBilling, gameCount: number): Promise<void> {
    if (hasUserData(await storage.getAllKeys())) return;

    async function storeData(data: StoredData): Promise<void> {
        for (const [key, value] of buildStoredDocuments(data)) await storage.setItem(key, value);
    }

    const now = new Date();
    await storeData({
        pitchers: createSampleRoster(now),
        settings: { defaultDistanceM: YOUTH_DISTANCE_M },
        entitlement: createFakeEntitlement(true),
    });
    for (let gameIndex = 0; gameIndex < gameCount; gameIndex += 1)
        await storeData({ games: [createSampleGame(gameIndex, now, createId)] });
    await billing.grantPurchase();
}
