import { applyScript, buildLiveGame } from '@test/builders';

import { getEndOfferReason } from '../endOffer';

describe('the offer to end a 2-inning game', () => {
    it.each([
        ['before the last inning', 'endHalf run', null],
        ['during the top of the last inning', 'endHalf run endHalf out', null],
        ['while the home team trails in the last half', 'run run endHalf endHalf endHalf run', null],
        ['when the home team ties in the last half', 'run endHalf endHalf endHalf run', null],
        ['when the home team leads after the top half', 'endHalf run endHalf endHalf', 'homeLeads'],
        ['when the home team goes ahead in the last half', 'endHalf endHalf endHalf run', 'walkOff'],
        ['when the away team leads after the last half', 'run endHalf endHalf endHalf endHalf', 'inningsComplete'],
        ['when the last half ends level', 'endHalf endHalf endHalf endHalf', 'tied'],
        ['after a level extra inning', 'endHalf '.repeat(6), 'tied'],
        ['on a walk-off in extra innings', `${'endHalf '.repeat(5)} run`, 'walkOff'],
    ])('%s', (_situation, script, expectedReason) => {
        const { game, state } = buildLiveGame(script, { inningsPlanned: 2 });

        expect(getEndOfferReason(game, state)).toBe(expectedReason);
    });
});

describe('a declined offer', () => {
    const walkOff = buildLiveGame('endHalf run', { inningsPlanned: 1 });
    const declined = { ...walkOff, state: { ...walkOff.state, isEndOfferDeclined: true } };

    it('does not return in the same half', () => {
        expect(getEndOfferReason(declined.game, applyScript(declined, 'run out').state)).toBeNull();
    });

    it('returns when the half ends', () => {
        expect(getEndOfferReason(declined.game, applyScript(declined, 'endHalf').state)).toBe('inningsComplete');
    });
});
