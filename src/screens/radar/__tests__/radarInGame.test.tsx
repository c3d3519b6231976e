import { pressControls, pressKeys, relaunchApp, screen, timePitch, typeText } from '@test/app';
import { openLiveGame } from '@test/liveGame';
import type { TestServices } from '@test/testServices';

async function saveReadingInGame() {
    const services = await openLiveGame();
    await pressKeys('radar');
    await timePitch(500);
    await pressControls('Save');
    return services;
}

function getStoredPitches({ storage }: TestServices) {
    return JSON.parse(storage.entries.get('game:live')!).data.pitches;
}

describe('a reading saved in a game', () => {
    it('waits visibly for the next pitch', async () => {
        await saveReadingInGame();
        await pressKeys('run out');

        expect(screen.getByText('Next pitch: ~82.5 mph')).toBeVisible();
    });

    it('attaches to the next pitch only', async () => {
        const services = await saveReadingInGame();
        await pressKeys('strike ball');

        expect(getStoredPitches(services)).toMatchObject([
            { speedKph: 132.8, speedSource: 'timed', elapsedMs: 500, distanceM: 18.44 },
            { speedKph: null },
        ]);
    });

    it('can be removed', async () => {
        const services = await saveReadingInGame();
        await pressControls('Remove speed for the next pitch, about 82.5 mph');
        await pressKeys('strike');

        expect(getStoredPitches(services)).toMatchObject([{ speedKph: null }]);
    });

    it('survives a relaunch', async () => {
        await relaunchApp(await saveReadingInGame());

        expect(screen.getByText('Next pitch: ~82.5 mph')).toBeVisible();
    });

    it('is kept when Ball is corrected to Strike', async () => {
        const services = await saveReadingInGame();
        await pressKeys('ball undo strike');

        expect(getStoredPitches(services)).toMatchObject([{ result: 'strike', speedKph: 132.8 }]);
    });

    it('follows a corrected distance', async () => {
        await saveReadingInGame();
        await pressKeys('radar');
        await pressControls(/^Pitching distance/, '46 ft', 'Close');

        expect(screen.getByText('Next pitch: ~62.7 mph')).toBeVisible();
    });

    it('does not join the standalone session', async () => {
        const { storage } = await saveReadingInGame();

        expect(storage.entries.has('radar')).toBe(false);
    });

    it('has no estimate mark when typed', async () => {
        await openLiveGame();
        await pressKeys('radar');
        await pressControls('Manual');
        await typeText('Speed, in mph', '62,5');
        await pressControls('Save');

        expect(screen.getByText('Next pitch: 62.5 mph')).toBeVisible();
    });
});
