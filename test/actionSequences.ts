import { randomUUID } from 'node:crypto';

import * as fc from 'fast-check';

import { applyCorrection, getReassignablePitches, type Correction } from '@/domain/corrections';
import { applyPlay, type Play } from '@/domain/plays';
import type { GameRecord } from '@/domain/types';
import { revertLastChange } from '@/domain/undo';

import { TIMED_SPEED } from './builders';

export type ScorerAction = { play: Play } | { correction: Correction } | 'undo';
/** A correction names existing pitches, so an action is created from the record that it applies to. */
export type ActionFactory = (record: GameRecord) => ScorerAction;

export const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 100 };
export const PITCHER_IDS = ['eli', 'theo', 'june'];

const pitcherId = fc.constantFrom(null, ...PITCHER_IDS);
const inningRuns = fc.record({ inning: fc.integer({ min: 1, max: 14 }), home: fc.nat(9), away: fc.nat(9) });

const playArbitrary: fc.Arbitrary<Play> = fc.oneof(
    {
        weight: 10,
        arbitrary: fc.record({
            type: fc.constant('pitch'),
            input: fc.constantFrom(
                'ball',
                'ball',
                'ball',
                'strike',
                'strike',
                'strike',
                'foul',
                'inPlay',
                'hitByPitch',
                'droppedThirdStrike',
            ),
        }),
    },
    { weight: 4, arbitrary: fc.record({ type: fc.constantFrom('out', 'run', 'nextBatter', 'endHalf', 'removeSpeed') }) },
    fc.record({ type: fc.constant('changePitcher'), pitchingFor: fc.constantFrom('home', 'away', 'both'), pitcherId }),
    fc.constant({ type: 'saveSpeed', measurement: TIMED_SPEED }),
    fc.record({
        type: fc.constant('editScore'),
        edit: fc.record({
            inning: fc.integer({ min: 1, max: 14 }),
            half: fc.constantFrom('top', 'bottom'),
            balls: fc.nat(3),
            strikes: fc.nat(2),
            outs: fc.nat(2),
            runsByInning: fc.uniqueArray(inningRuns, { selector: (entry) => entry.inning }),
        }),
    }),
);

const correctionFactoryArbitrary = fc
    .record({
        type: fc.constantFrom('insertPitch', 'deletePitch', 'clearSpeed', 'reassignPitches'),
        firstIndex: fc.nat(),
        lastIndex: fc.nat(),
        pitcherId,
    })
    .map(({ type, firstIndex, lastIndex, pitcherId: targetId }): ActionFactory => ({ pitches }) => {
        const pitch = pitches[firstIndex % pitches.length];
        if (!pitch || type === 'insertPitch') {
            const position = pitch ? { afterPitchId: pitch.id } : ({ side: 'away' } as const);
            return { correction: { type: 'insertPitch', result: 'foul', pitcherId: targetId, position } };
        }
        if (type !== 'reassignPitches') return { correction: { type, pitchId: pitch.id } };
        const candidates = getReassignablePitches(pitches, pitch);
        return {
            correction: {
                type,
                firstPitchId: pitch.id,
                lastPitchId: candidates[lastIndex % candidates.length].id,
                pitcherId: targetId,
            },
        };
    });

/** Any action but Undo. */
export const changeArbitrary: fc.Arbitrary<ActionFactory> = fc.oneof(
    { weight: 5, arbitrary: playArbitrary.map((play) => () => ({ play })) },
    correctionFactoryArbitrary,
);

export const actionSequenceArbitrary: fc.Arbitrary<ActionFactory[]> = fc.array(
    fc.oneof(
        { weight: 7, arbitrary: changeArbitrary },
        fc.constant<ActionFactory>(() => 'undo'),
    ),
    { maxLength: 150, size: 'max' },
);

export function applyActions(record: GameRecord, factories: ActionFactory[]) {
    return factories.reduce((current, createAction) => {
        const action = createAction(current);
        const metadata = { newPitchId: randomUUID(), at: current.game.startedAt };
        if (action === 'undo') return revertLastChange(current);
        return 'play' in action ? applyPlay(current, action.play, metadata) : applyCorrection(current, action.correction, metadata);
    }, record);
}
