import { buildFinalGame } from '@test/builders';
import { buildBullpen, buildTryout, OTTERS_AT_COMETS, ROSTER, TWO_INNING_SCRIPT } from '@test/reports';

import { describeGameCard } from '../gameCardText';
import { summarizeGame } from '../summary';
import type { GameRecord } from '../types';

function describeRecord(record: GameRecord) {
    return describeGameCard(summarizeGame(record), { eli: ROSTER[0], theo: ROSTER[1] }, 'mph');
}

it('gives a game its local start time, its status and each named pitcher’s count', () => {
    expect(describeRecord(buildFinalGame(TWO_INNING_SCRIPT, OTTERS_AT_COMETS))).toMatchObject({
        heading: 'Sat, May 9 · 10:00 AM',
        status: 'Final',
        detail: 'Eli Navarro 15 · Theo Park 3',
    });
});

it('gives the innings of a game that ended early', () => {
    expect(describeRecord(buildFinalGame('endHalf '.repeat(8))).status).toBe('Final / 4');
});

it('shows the team lines of a game that names no pitcher', () => {
    expect(describeRecord(buildFinalGame('ball ball endHalf ball')).detail).toBe('Home pitching 2 · Away pitching 1');
});

it('says so when a game has no pitches', () => {
    expect(describeRecord(buildFinalGame('run')).detail).toBe('No pitches counted');
});

it('gives a bullpen its pitcher, its strike % and its typical speed', () => {
    expect(describeRecord(buildBullpen([80, 90, 130]))).toMatchObject({
        title: 'Eli Navarro',
        pitchCount: 3,
        detail: '100% strikes · about 55.9 mph',
    });
});

it('counts the pitchers of a tryout', () => {
    expect(describeRecord(buildTryout())).toMatchObject({ title: '2 pitchers', pitchCount: 6 });
});
