import { applyScript, buildLiveGame, START_TIME } from '@test/builders';

import { applyCorrection } from '../corrections';
import { splitIntoOutings } from '../outings';

describe('the first pitch to the last batter', () => {
    it('follows a ball in play that was added as a correction', () => {
        const record = buildLiveGame('ball strike', { startingPitcherId: 'eli' });
        const position = { afterPitchId: record.pitches[0].id };

        const { pitches } = applyCorrection(
            record,
            { type: 'insertPitch', result: 'inPlay', pitcherId: 'eli', position },
            { newPitchId: 'missed', at: START_TIME },
        );

        expect(splitIntoOutings(pitches)[0].lastBatterPitchNumber).toBe(3);
    });

    it('follows an edit that resets the count', () => {
        const { pitches } = applyScript(buildLiveGame(), 'ball ball setCount:0-0 strike');

        expect(splitIntoOutings(pitches)[0].lastBatterPitchNumber).toBe(3);
    });
});
