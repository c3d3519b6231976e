import { getEndOfferReason } from '@/domain/endOffer';
import { createGameRecord, finalizeGame } from '@/domain/gameLifecycle';
import { applyPlay, type Play } from '@/domain/plays';
import { measureTimedSpeed, parseManualSpeed } from '@/domain/radar';
import { getActivePitcherId, getFieldingSide } from '@/domain/sides';
import type { GameRecord, GameSetup, PitchResult } from '@/domain/types';

export interface Simulation {
    gameId: string;
    setup: GameSetup;
    startedAt: Date;
    seed: number;
    createId: () => string;
    /** Each takes over in turn once the pitcher before them has thrown `pitchesPerPitcher`. */
    relieverIds: string[];
    pitchesPerPitcher: number;
    typicalSpeedKph: number;
    /** Leaves the game live at this many pitches, playing extra innings if need be. */
    livePitchCount?: number;
}

const PITCH_INTERVAL_MS = 25_000;
const GAME_RESULTS: PitchResult[] = [
    'ball',
    'ball',
    'ball',
    'ball',
    'strike',
    'strike',
    'strike',
    'foul',
    'foul',
    'inPlay',
    'inPlay',
];
const BULLPEN_RESULTS: PitchResult[] = ['ball', 'strike', 'strike'];

/** Returns a Lehmer generator of numbers from 0 to 1. */
function createRandom(seed: number): () => number {
    const modulus = 2 ** 31 - 1;
    let state = ((seed + 1) * 7_919_311) % modulus;
    return () => (state = (state * 48_271) % modulus) / modulus;
}

/** Plays a plausible game or bullpen through the app's own rules. */
export function simulateGame(simulation: Simulation): GameRecord {
    const { gameId, setup, startedAt, createId, pitchesPerPitcher, typicalSpeedKph, livePitchCount } = simulation;
    const getRandom = createRandom(simulation.seed);
    const relieverIds = [...simulation.relieverIds];
    const isGame = setup.kind === 'game';
    const results = isGame ? GAME_RESULTS : BULLPEN_RESULTS;
    const hasRadarGun = simulation.seed % 5 === 4;
    let record = createGameRecord(gameId, setup, startedAt.toISOString());
    let stintPitchCount = 0;

    function getTime(): string {
        return new Date(startedAt.getTime() + record.pitches.length * PITCH_INTERVAL_MS).toISOString();
    }

    function enterPlay(play: Play): void {
        record = applyPlay(record, play, { newPitchId: createId(), at: getTime() });
    }

    function enterSpeed(): void {
        const speedKph = typicalSpeedKph + (getRandom() + getRandom() - 1) * (hasRadarGun ? 3 : 7);
        const { measurement } = hasRadarGun
            ? parseManualSpeed(speedKph.toFixed(1), 'kph')
            : measureTimedSpeed(setup.distanceM, (setup.distanceM * 3600) / speedKph, 'kph');
        if (measurement) enterPlay({ type: 'saveSpeed', measurement });
    }

    function isOver(): boolean {
        if (livePitchCount !== undefined) return record.pitches.length >= livePitchCount;
        if (!isGame) return stintPitchCount >= pitchesPerPitcher && relieverIds.length === 0;
        return (getEndOfferReason(record.game, record.state) ?? 'tied') !== 'tied';
    }

    while (!isOver()) {
        if (getActivePitcherId(record.state) !== null) {
            const relieverId = stintPitchCount >= pitchesPerPitcher ? relieverIds.shift() : undefined;
            if (relieverId)
                enterPlay({ type: 'changePitcher', pitchingFor: getFieldingSide(record.state.half), pitcherId: relieverId });
            stintPitchCount = relieverId ? 1 : stintPitchCount + 1;
            if (getRandom() < (isGame ? 0.2 : 0.8)) enterSpeed();
        }
        const input = results[Math.floor(getRandom() * results.length)] ?? 'ball';
        enterPlay({ type: 'pitch', input });
        const battedBallRoll = getRandom();
        if (input === 'inPlay' && battedBallRoll < 0.8) enterPlay({ type: battedBallRoll < 0.6 ? 'out' : 'run' });
    }

    if (livePitchCount === undefined) return finalizeGame(record, getTime());
    return { ...record, state: { ...record.state, isEndOfferDeclined: true } };
}
