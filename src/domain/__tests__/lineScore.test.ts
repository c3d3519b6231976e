import { buildFinalGame, buildLiveGame } from '@test/builders';

import { buildLineScore } from '../lineScore';
import type { GameRecord } from '../types';

function getRows({ game, state }: GameRecord) {
    const { innings } = buildLineScore(game, state);
    return { away: innings.map(({ away }) => away), home: innings.map(({ home }) => home) };
}

describe('buildLineScore', () => {
    it('lists every planned inning of a live game', () => {
        expect(getRows(buildLiveGame('run endHalf', { inningsPlanned: 3 }))).toEqual({
            away: [1, null, null],
            home: [0, null, null],
        });
    });

    it('marks a bottom half that the leading home team did not need with X', () => {
        expect(getRows(buildFinalGame('endHalf run endHalf endHalf'))).toEqual({ away: [0, 0], home: [1, 'X'] });
    });

    it('leaves the bottom half blank when a game is called with the home team behind', () => {
        expect(getRows(buildFinalGame('run endHalf'))).toEqual({ away: [1], home: [null] });
    });

    it('omits an inning in which nothing happened', () => {
        expect(getRows(buildFinalGame('run endHalf endHalf'))).toEqual({ away: [1], home: [0] });
    });

    it('shows 0 for a half that ended after one pitch', () => {
        expect(getRows(buildFinalGame('endHalf endHalf ball'))).toEqual({ away: [0, 0], home: [0, null] });
    });
});
