import type { PickedFile } from '@/services/types';
import { getControl, launchApp, pressControls, relaunchApp, renderApp, screen } from '@test/app';
import { buildFinalGame, buildPitcher, START_TIME, TIMED_SPEED } from '@test/builders';
import { buildBackupText, createPickedFile } from '@test/persistedStore';
import { CORRUPT_DOCUMENT, failWrites, interceptWrites, recordWrites } from '@test/storageFaults';
import { createTestServices, PREMIUM } from '@test/testServices';

import type { StoredData } from '../../../../dev/sample/storedDocuments';

jest.useFakeTimers();

const BACKUP_DATA = {
    ...PREMIUM,
    pitchers: [buildPitcher()],
    radar: [{ ...TIMED_SPEED, id: 'reading', at: START_TIME }],
    games: [
        buildFinalGame('run strike', { id: 'oldest', awayName: 'Otters', startedAt: '2026-04-04T15:00:00.000Z' }),
        ...['a', 'b', 'c', 'd'].map((id) => buildFinalGame('ball', { id })),
    ],
};

let backupText: string;
beforeAll(async () => {
    backupText = await buildBackupText(BACKUP_DATA);
});

async function openSettings(data: StoredData = {}, pickedFile: PickedFile | null = createPickedFile(backupText)) {
    const services = await launchApp(data, '/settings');
    services.filePicker.pickFile.mockResolvedValue(pickedFile);
    return services;
}

describe('Save a backup', () => {
    it('shares one JSON file that another device loads', async () => {
        const { sharing } = await openSettings(BACKUP_DATA);
        await pressControls('Save a backup');
        expect(sharing.shareTextFile.mock.calls).toMatchObject([[{ mimeType: 'application/json' }]]);

        screen.unmount();
        await openSettings({}, createPickedFile(sharing.shareTextFile.mock.calls[0][0].content));
        await pressControls('Load a backup', 'Load', 'OK', 'Pitchers');

        expect(screen.getByText('Eli Navarro')).toBeVisible();
    });

    it('says when it leaves out an unreadable game', async () => {
        const { storage } = await openSettings(BACKUP_DATA);
        storage.entries.set('game:a', CORRUPT_DOCUMENT);
        await pressControls('Save a backup');

        expect(screen.getByText('The backup is incomplete')).toBeOnTheScreen();
    });

    it('says when the file cannot be written', async () => {
        const { sharing } = await openSettings();
        sharing.shareTextFile.mockRejectedValue(new Error('Injected failure'));
        await pressControls('Save a backup');

        expect(screen.getByText(/^The file couldn’t be written\. Check the free space/)).toBeOnTheScreen();
    });
});

describe('Load a backup', () => {
    it('says what it will add and update', async () => {
        await openSettings({ games: [buildFinalGame('', { id: 'a', startedAt: '2026-05-01T15:00:00.000Z' })] });
        await pressControls('Load a backup');

        expect(
            screen.getByText('It adds 4 games, 1 pitcher, 1 radar speed. It updates 1 game to a newer copy. Nothing else changes.'),
        ).toBeOnTheScreen();
    });

    it('changes nothing on Cancel', async () => {
        const writes = recordWrites((await openSettings()).storage);
        await pressControls('Load a backup', 'Cancel');

        expect(writes).toEqual([]);
    });

    it('shows no dialog when no file is picked', async () => {
        await openSettings({}, null);
        await pressControls('Load a backup');

        expect(getControl('Save a backup')).toBeVisible();
    });

    it('finds nothing new the second time', async () => {
        await openSettings();
        await pressControls('Load a backup', 'Load', 'OK', 'Load a backup');

        expect(screen.getByText('Nothing new to load')).toBeOnTheScreen();
    });

    it('shows progress while the storage is busy', async () => {
        const { storage } = await openSettings();
        interceptWrites(storage, () => new Promise(() => undefined));
        await pressControls('Load a backup', 'Load');

        expect(screen.getByText('0% done')).toBeOnTheScreen();
    });

    it('does not grant the Premium of the device that saved it', async () => {
        await openSettings();
        await pressControls('Load a backup', 'Load', 'OK');

        expect(getControl('Get Premium')).toBeVisible();
    });

    it('leaves a fifth game viewable on the free tier, after a relaunch', async () => {
        const services = await openSettings();
        await pressControls('Load a backup', 'Load');
        await relaunchApp(services);
        await pressControls(/Otters 1, Home 0/);

        expect(screen.getByTestId('report-share')).toBeVisible();
    });

    it('restores a damaged roster, and Home stops warning of it', async () => {
        const services = createTestServices();
        services.storage.entries.set('pitchers', CORRUPT_DOCUMENT);
        services.filePicker.pickFile.mockResolvedValue(createPickedFile(backupText));
        await renderApp(services);
        expect(screen.getByText(/^Couldn’t open your pitchers/)).toBeVisible();

        await pressControls('Settings', 'Load a backup', 'Load', 'OK', 'Home');

        expect(screen.queryByText(/^Couldn’t open your pitchers/)).toBeNull();
    });

    it('says when the storage is full', async () => {
        failWrites((await openSettings()).storage, 'game:');
        await pressControls('Load a backup', 'Load');

        expect(screen.getByText(/^Only part of the backup could be saved\. Free some space/)).toBeOnTheScreen();
    });

    it('does not claim to have everything while an earlier load is unsaved', async () => {
        failWrites((await openSettings()).storage, 'game:');
        await pressControls('Load a backup', 'Load', 'OK', 'Load a backup');

        expect(screen.getByText(/^This device can’t save right now\./)).toBeOnTheScreen();
    });

    it.each<[string, () => PickedFile, RegExp]>([
        ['truncated', () => createPickedFile(backupText.slice(0, -100)), /^This backup is cut short/],
        ['foreign', () => createPickedFile('{"teams":[]}'), /^This file is not a Moundside backup/],
        ['newer', () => createPickedFile(backupText.replace(/"formatVersion":\d+/, '"formatVersion":999')), /from a newer version/],
        ['oversized', () => ({ ...createPickedFile(backupText), sizeBytes: 350_000_000 }), /^This file is too large: 350 MB/],
        ['damaged in its last game', () => createPickedFile(backupText.replace('"id":"d"', '"id":4')), /game 5 cannot be read/],
        [
            'unreadable',
            () => ({ sizeBytes: 1, readText: () => Promise.reject(new Error('Injected')) }),
            /^The file couldn’t be read/,
        ],
    ])('names the cause and changes nothing when the file is %s', async (_description, createFile, expectedMessage) => {
        const writes = recordWrites((await openSettings({}, createFile())).storage);
        await pressControls('Load a backup');

        expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
        expect(writes).toEqual([]);
    });
});
