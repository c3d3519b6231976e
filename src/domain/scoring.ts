import { getBattingSide, getOppositeSide, type Score } from './sides';
import type { GameState, InningRuns, PitchingFor, PitchInput, PitchOutcome, Side } from './types';

export const MAX_BALLS = 3;
export const MAX_STRIKES = 2;
export const MAX_OUTS = 2;

export type ScoreEdit = Pick<GameState, 'inning' | 'half' | 'balls' | 'strikes' | 'outs' | 'runsByInning'>;

export interface PitchEffect {
    state: GameState;
    outcome: PitchOutcome | null;
    outCount: number;
}

export function startNextBatter(state: GameState): GameState {
    return { ...state, balls: 0, strikes: 0, batterIndex: state.batterIndex + 1, isHalfStarted: true };
}

export function startNextHalf(state: GameState): GameState {
    return {
        ...startNextBatter(state),
        inning: state.half === 'top' ? state.inning : state.inning + 1,
        half: state.half === 'top' ? 'bottom' : 'top',
        outs: 0,
        isHalfStarted: false,
        isEndOfferDeclined: false,
    };
}

/** A first or second out keeps the count, because it can be a runner's. */
export function applyOut(state: GameState): GameState {
    return state.outs === MAX_OUTS ? startNextHalf(state) : { ...state, outs: state.outs + 1, isHalfStarted: true };
}

function continueAtBat(state: GameState, balls: number, strikes: number): PitchEffect {
    return { state: { ...state, balls, strikes, isHalfStarted: true }, outcome: null, outCount: 0 };
}

function finishAtBat(state: GameState, outcome: PitchOutcome | null): PitchEffect {
    return { state: startNextBatter(state), outcome, outCount: 0 };
}

export function applyPitch(state: GameState, input: PitchInput): PitchEffect {
    const { balls, strikes } = state;
    switch (input) {
        case 'ball':
            return balls < MAX_BALLS ? continueAtBat(state, balls + 1, strikes) : finishAtBat(state, 'walk');
        case 'strike':
            return strikes < MAX_STRIKES
                ? continueAtBat(state, balls, strikes + 1)
                : { state: applyOut(startNextBatter(state)), outcome: 'strikeout', outCount: 1 };
        case 'foul':
            return continueAtBat(state, balls, Math.min(strikes + 1, MAX_STRIKES));
        case 'inPlay':
            return finishAtBat(state, null);
        case 'hitByPitch':
            return finishAtBat(state, 'hitByPitch');
        case 'droppedThirdStrike':
            return finishAtBat(state, 'strikeout');
    }
}

export function getInningRuns(runsByInning: InningRuns[], inning: number): InningRuns {
    return runsByInning.find((entry) => entry.inning === inning) ?? { inning, home: 0, away: 0 };
}

function setInningRuns(runsByInning: InningRuns[], inning: number, side: Side, runCount: number): InningRuns[] {
    const otherInnings = runsByInning.filter((entry) => entry.inning !== inning);
    return [...otherInnings, { ...getInningRuns(runsByInning, inning), [side]: runCount }];
}

export function sumRuns(runsByInning: InningRuns[]): Score {
    return {
        homeRuns: runsByInning.reduce((sum, entry) => sum + entry.home, 0),
        awayRuns: runsByInning.reduce((sum, entry) => sum + entry.away, 0),
    };
}

/** The only writer of `homeRuns` and `awayRuns`, so that they always equal the line score. */
function replaceRuns(state: GameState, runsByInning: InningRuns[]): GameState {
    return {
        ...state,
        ...sumRuns(runsByInning),
        runsByInning: runsByInning.filter((entry) => entry.home + entry.away > 0).sort((a, b) => a.inning - b.inning),
    };
}

export function applyRun(state: GameState): GameState {
    const side = getBattingSide(state.half);
    const runCount = getInningRuns(state.runsByInning, state.inning)[side] + 1;
    return replaceRuns({ ...state, isHalfStarted: true }, setInningRuns(state.runsByInning, state.inning, side, runCount));
}

export function applyScoreEdit(state: GameState, { inning, half, balls, strikes, outs, runsByInning }: ScoreEdit): GameState {
    const isSameHalf = inning === state.inning && half === state.half;
    const isCountReset = balls + strikes === 0 && state.balls + state.strikes > 0;
    const editedState = {
        ...state,
        inning,
        half,
        balls,
        strikes,
        outs,
        batterIndex: isSameHalf && !isCountReset ? state.batterIndex : state.batterIndex + 1,
        isHalfStarted: (isSameHalf && state.isHalfStarted) || balls + strikes + outs > 0,
        isEndOfferDeclined: isSameHalf && state.isEndOfferDeclined,
    };
    return replaceRuns(editedState, runsByInning);
}

/** A pitcher assigned to one side leaves the other, so that they are not charged with both teams' pitches. */
export function assignPitcher(state: GameState, pitchingFor: PitchingFor, pitcherId: string | null): GameState {
    if (pitchingFor === 'both') return { ...state, activePitcherIds: { home: pitcherId, away: pitcherId } };

    const activePitcherIds = { ...state.activePitcherIds, [pitchingFor]: pitcherId };
    const oppositeSide = getOppositeSide(pitchingFor);
    if (activePitcherIds[oppositeSide] === pitcherId) activePitcherIds[oppositeSide] = null;
    return { ...state, activePitcherIds };
}
