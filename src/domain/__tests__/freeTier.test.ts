import { buildLiveGame } from '@test/builders';

import { isFeatureLocked } from '../freeTier';
import type { PitchingFor } from '../types';

function isPitcherLocked(script: string, pitchingFor: PitchingFor | null, pitcherId: string | null) {
    const record = buildLiveGame(script, { startingPitcherId: 'eli' });
    return isFeatureLocked({ feature: 'multiplePitchers', record, pitcherId, pitchingFor }, false);
}

describe('saved games on the free tier', () => {
    it.each([
        [2, false],
        [3, true],
    ])('with %i saved, a new one is locked: %s', (savedGameCount, isLocked) => {
        expect(isFeatureLocked({ feature: 'unlimitedGames', savedGameCount }, false)).toBe(isLocked);
    });
});

describe('pitchers on the free tier', () => {
    it.each([
        ['a reliever', 'ball', 'home'],
        ['a pitcher for the other side', '', 'away'],
        ['a reliever after the starter was taken out', 'ball pitcher:home', 'home'],
        ['a second pitcher in a pitch log correction', 'ball', null],
    ] as const)('locks naming %s', (_situation, script, pitchingFor) => {
        expect(isPitcherLocked(script, pitchingFor, 'theo')).toBe(true);
    });

    it('allows taking the pitcher out', () => {
        expect(isPitcherLocked('ball', 'home', null)).toBe(false);
    });

    it('allows moving the pitcher to the other side', () => {
        expect(isPitcherLocked('ball', 'away', 'eli')).toBe(false);
    });

    it('allows replacing a starter who has not thrown', () => {
        expect(isPitcherLocked('', 'home', 'theo')).toBe(false);
    });

    it('allows a pitcher who is already in the game', () => {
        expect(isPitcherLocked('ball pitcher:home:theo ball', 'home', 'eli')).toBe(false);
    });
});
