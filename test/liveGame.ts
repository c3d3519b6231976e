import type { GameSetup } from '@/domain/types';

import type { StoredData } from '../dev/sample/storedDocuments';
import { launchApp } from './app';
import { buildLiveGame, buildPitcher } from './builders';

export const TWO_PITCHERS = [buildPitcher(), buildPitcher({ id: 'theo', name: 'Theo Park' })];

/** Launches the app on Live Game, after the plays of `script`. */
export function openLiveGame(script = '', setup: Partial<GameSetup> = {}, data: StoredData = {}) {
    return launchApp({ pitchers: TWO_PITCHERS, games: [buildLiveGame(script, { id: 'live', ...setup })], ...data }, '/game/live');
}
