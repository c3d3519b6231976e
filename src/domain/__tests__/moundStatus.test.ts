import { buildLiveGame } from '@test/builders';

import { getMoundStatus } from '../moundStatus';

describe('getMoundStatus with no rest rule', () => {
    it.each([
        [16, 20, 'normal', '4 left'],
        [17, 20, 'warning', '3 left'],
        [20, 20, 'reached', 'Pitch limit reached'],
        [21, 20, 'reached', '1 over the limit'],
        [72, 85, 'normal', '13 left'],
        [73, 85, 'warning', '12 left'],
        [0, 1, 'normal', '1 left'],
        [100, null, 'normal', ''],
    ])('at %i pitches with a limit of %s is %s and says %j', (pitchCount, pitchLimit, limitLevel, limitText) => {
        const record = buildLiveGame('foul '.repeat(pitchCount), { pitchLimit });

        expect(getMoundStatus(record, 'home', {}, null)).toMatchObject({ limitLevel, limitText, thresholdPitchNumbers: [] });
    });

    it('does not limit the team line opposite a named pitcher', () => {
        const record = buildLiveGame('', { pitchLimit: 20, startingPitcherId: 'eli' });

        expect(getMoundStatus(record, 'away', {}, null).pitchLimit).toBeNull();
    });
});
