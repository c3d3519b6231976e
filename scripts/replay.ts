// Plays each fixture of a directory through the app's reducer. docs/testing.md describes the fixture format.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { parsePlayToken, splitPlayTokens } from '../dev/playTokens';
import { buildLineScore } from '../src/domain/lineScore';
import { buildPitchingLines } from '../src/domain/summary';
import type { GameRecord, GameSetup, Side } from '../src/domain/types';
import { gameEnded, gamesReducer, gameStarted, playScored, type GamesState } from '../src/state/games/gamesSlice';
import { getDefaultSetup } from '../src/state/games/setupDefaults';

interface ReplayFixture {
    gameId: string;
    inningsPlanned: number;
    awayName: string;
    homeName: string;
    actions: string[];
    expected: object;
}

function playFixture({ gameId, inningsPlanned, awayName, homeName, actions }: ReplayFixture): GameRecord {
    const at = new Date().toISOString();
    const setup: GameSetup = { ...getDefaultSetup('game', 'baseball'), inningsPlanned, awayName, homeName };

    function getRecord(games: GamesState): GameRecord {
        const record = games.records[gameId];
        if (!record) throw new Error(`No record for gameId "${gameId}"`);
        return record;
    }

    let games = gamesReducer(undefined, gameStarted({ gameId, setup, at }));
    for (const [index, token] of actions.flatMap(splitPlayTokens).entries()) {
        const play = parsePlayToken(token, getRecord(games).state);
        games = gamesReducer(games, playScored({ gameId, play, newPitchId: `pitch-${index}`, at }));
    }
    return getRecord(gamesReducer(games, gameEnded({ gameId, at })));
}

function buildActualResult(record: GameRecord): object {
    const { innings, awayRuns, homeRuns } = buildLineScore(record.game, record.state);
    const listRuns = (side: Side): (number | null)[] => innings.map(({ [side]: cell }) => (cell === 'X' ? null : cell));
    return {
        lineScore: { away: listRuns('away'), home: listRuns('home') },
        awayRuns,
        homeRuns,
        pitchers: Object.fromEntries(buildPitchingLines(record).map((line) => [line.key, line.totals])),
    };
}

/** Compares only the fields that `expected` holds. */
function listMismatches(expected: unknown, actual: unknown, path: string): string[] {
    if (typeof expected === 'object' && expected !== null && !Array.isArray(expected)) {
        const actualFields: Record<string, unknown> = Object(actual);
        return Object.entries(expected).flatMap(([key, value]) => listMismatches(value, actualFields[key], `${path}.${key}`));
    }
    const [expectedJson, actualJson] = [JSON.stringify(expected), JSON.stringify(actual)];
    return expectedJson === actualJson ? [] : [`${path} is ${expectedJson}, but the app has ${actualJson}`];
}

function checkFixture(filePath: string): string[] {
    try {
        const fixture: ReplayFixture = JSON.parse(readFileSync(filePath, 'utf8').trim());
        return listMismatches(fixture.expected, buildActualResult(playFixture(fixture)), 'expected');
    } catch (error) {
        return [String(error)];
    }
}

const directory = process.argv[2];
if (!directory) throw new Error('Missing argument. Usage: npm run replay -- <directory>');

const fileNames = readdirSync(directory).filter((fileName) => fileName.endsWith('.json'));
if (fileNames.length === 0) throw new Error(`No .json fixture in directory "${directory}"`);

let failedCount = 0;
for (const fileName of fileNames) {
    const mismatches = checkFixture(join(directory, fileName));
    if (mismatches.length === 0) continue;
    failedCount += 1;
    console.log(`FAIL ${fileName}\n${mismatches.map((mismatch) => `    ${mismatch}`).join('\n')}`);
}
console.log(`${fileNames.length - failedCount} passed, ${failedCount} failed`);
process.exitCode = failedCount === 0 ? 0 : 1;
