import * as fc from 'fast-check';

import { assertBackupSize, serializeBackup } from '@/domain/storage/backupFormat';
import { actionSequenceArbitrary, applyActions, PROPERTY_OPTIONS } from '@test/actionSequences';
import { buildFinalGame, buildLiveGame, buildPitcher, START_TIME, TIMED_SPEED } from '@test/builders';
import {
    buildBackupText,
    createPickedFile,
    createStorage,
    dispatchScript,
    openStore,
    resolveWithTimers,
    saveBackup,
} from '@test/persistedStore';
import { CORRUPT_DOCUMENT, failWrites } from '@test/storageFaults';
import { PREMIUM } from '@test/testServices';

import { createBackupFile, readBackupFile } from '../backupThunks';

// A local time, because the file name uses the device's time zone.
jest.useFakeTimers({ now: new Date(2026, 5, 1, 9, 30) });

const DATA = {
    pitchers: [buildPitcher({ name: 'Zoë "Ace" O’Neil \\ 🥎' })],
    radar: [{ ...TIMED_SPEED, id: 'reading', at: START_TIME }],
    games: [buildFinalGame('strike inPlay run', { id: 'final', startingPitcherId: 'eli' }), buildLiveGame('ball', { id: 'live' })],
};

function readBackupText(text: string) {
    return readBackupFile(createPickedFile(text), jest.fn());
}

describe('saving a backup', () => {
    it('creates one JSON file, named by the local time', async () => {
        expect(await saveBackup(await openStore(createStorage(DATA)))).toMatchObject({
            file: { fileName: 'Moundside-2026-06-01-0930-backup.json', mimeType: 'application/json' },
            isComplete: true,
        });
    });

    it('leaves out Premium and the settings', async () => {
        const text = await buildBackupText({ ...DATA, ...PREMIUM, settings: { unit: 'kph' } });

        expect(Object.keys(JSON.parse(text))).toEqual(['type', 'formatVersion', 'createdAt', 'pitchers', 'radar', 'games']);
    });

    it('includes pitches that could not be saved', async () => {
        const storage = createStorage({ games: [buildLiveGame('ball', { id: 'live' })] });
        const store = await openStore(storage);
        failWrites(storage);
        dispatchScript(store, 'live', 'foul');
        const { records } = await readBackupText((await saveBackup(store)).file.content);

        expect(records[0].pitches.map((pitch) => pitch.result)).toEqual(['ball', 'foul']);
    });

    it.each([
        ['game:final', false, ['live']],
        ['game:live', false, ['final']],
        ['pitchers', false, ['final', 'live']],
        ['radar', false, ['final', 'live']],
        ['settings', true, ['final', 'live']],
    ])('with a corrupt %s has isComplete %s, and holds the readable games', async (key, expectedIsComplete, expectedGameIds) => {
        const storage = createStorage(DATA);
        storage.entries.set(key, CORRUPT_DOCUMENT);
        const { file, isComplete } = await saveBackup(await openStore(storage));

        expect(isComplete).toBe(expectedIsComplete);
        expect((await readBackupText(file.content)).records.map(({ game }) => game.id)).toEqual(expectedGameIds);
    });

    it('reports its progress', async () => {
        const store = await openStore(createStorage({ games: Array.from({ length: 100 }, () => buildFinalGame()) }));
        const onProgress = jest.fn();
        await resolveWithTimers(store.dispatch(createBackupFile(onProgress)));

        expect(onProgress.mock.calls.flat()).toEqual([0.25, 0.5, 0.75, 1]);
    });

    it('refuses to write a file that is too large to load, counting bytes and not characters', () => {
        const serializedGame = '⚾'.repeat(67_000_000);

        expect(() => serializeBackup({ createdAt: START_TIME, pitchers: [], radar: [] }, [serializedGame])).toThrow(
            'This file is too large: 202 MB, and a backup holds up to 200 MB.',
        );
    });
});

describe('reading a backup', () => {
    it('returns any game exactly as it was saved', async () => {
        const property = fc.asyncProperty(actionSequenceArbitrary, async (actionFactories) => {
            const games = [applyActions(buildLiveGame(), actionFactories)];

            expect((await readBackupText(await buildBackupText({ games }))).records).toEqual(games);
        });
        await fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 40 });
    });

    it('accepts the backup of an empty app', async () => {
        expect(await readBackupText(await buildBackupText({}))).toMatchObject({ pitchers: [], radar: [], records: [] });
    });

    it.each<[string, (text: string) => string]>([
        ['no change', (text) => text],
        ['a byte-order mark', (text) => `\ufeff${text}`],
        ['CRLF line ends', (text) => text.replaceAll('\n', '\r\n')],
        ['tab indentation', (text) => JSON.stringify(JSON.parse(text), null, '\t')],
        ['reordered keys', (text) => JSON.stringify(Object.fromEntries(Object.entries(JSON.parse(text)).reverse()))],
    ])('returns the same data from a file with %s', async (_description, transformText) => {
        const { pitchers, radar, records } = await readBackupText(transformText(await buildBackupText(DATA)));

        expect({ pitchers, radar, games: records }).toEqual(DATA);
    });

    it('keeps the newer copy of a game that the file lists twice', async () => {
        const newerGame = buildLiveGame('ball foul', { id: 'live', startedAt: '2026-05-10T15:00:00.000Z' });
        const backup = JSON.parse(await buildBackupText({ games: [newerGame] }));
        backup.games.push(...JSON.parse(await buildBackupText({ games: [DATA.games[1]] })).games);

        expect((await readBackupText(JSON.stringify(backup))).records).toEqual([newerGame]);
    });
});

describe('an invalid file', () => {
    it('is reported as cut short, wherever it is truncated', async () => {
        const text = (await buildBackupText(DATA)).trim();
        const messages = new Set<string>();
        for (let length = 1; length < text.length; length += 1) {
            messages.add(await readBackupText(text.slice(0, length)).catch((error) => error.message));
        }

        expect([...messages]).toEqual(['This backup is cut short or damaged. Copy it again from where you saved it.']);
    });

    it.each(['Pitcher,Pitches\nEli,41', '%PDF-1.7', '[]', 'null', '{"formatVersion":1,"games":[]}', '{"type":"other-app",'])(
        'is reported as foreign when it holds %j',
        async (text) => {
            await expect(readBackupText(text)).rejects.toThrow('This file is not a Moundside backup.');
        },
    );

    it('is reported as empty', async () => {
        await expect(readBackupText('')).rejects.toThrow('This file is empty.');
    });

    it('is reported as newer, whatever else it holds', async () => {
        await expect(readBackupText('{"type":"moundside-backup","formatVersion":999}')).rejects.toThrow(
            'This backup is from a newer version of Moundside. Update the app, then load it again.',
        );
    });

    it.each([
        ['"throws":"R"', '"throws":"X"', 'its “pitchers” part'],
        ['"speedKph":132.8', '"speedKph":"fast"', 'its “radar” part'],
        ['"balls":1', '"balls":4', 'game 2'],
        ['"pitcherIds":["eli"]', '"pitcherIds":[]', 'game 1'],
        ['"pitchRows":[[0,', '"pitchRows":[[null,', 'game 1'],
    ])('is reported as damaged when %s becomes %s', async (originalText, damagedText, expectedPart) => {
        const text = (await buildBackupText(DATA)).replace(originalText, damagedText);

        await expect(readBackupText(text)).rejects.toThrow(`This backup is damaged: ${expectedPart} cannot be read.`);
    });

    it('is reported as too large above 200 MB, without being read', async () => {
        const file = { sizeBytes: 200_000_001, readText: jest.fn() };

        await expect(readBackupFile(file, jest.fn())).rejects.toThrow(
            'This file is too large: 201 MB, and a backup holds up to 200 MB.',
        );
        expect(file.readText).not.toHaveBeenCalled();
    });

    it('is not too large at exactly 200 MB', () => {
        expect(() => assertBackupSize(200_000_000)).not.toThrow();
    });
});
