import { renderApp, screen } from '@test/app';
import { PITCH_SMART_PITCHER } from '@test/armCare';
import { buildFinalGame } from '@test/builders';
import { createTestServices } from '@test/testServices';

describe('a list whose data cannot be read', () => {
    it.each([
        ['/pitchers', 'pitchers', 'Couldn’t open your pitchers'],
        ['/history', 'game:damaged', 'Couldn’t open a saved game'],
    ])('%s does not claim to be empty', async (url, key, expectedTitle) => {
        const services = createTestServices();
        services.storage.entries.set(key, '{');

        await renderApp(services, url);

        expect(screen.getByText(expectedTitle)).toBeVisible();
    });
});

describe('rest days while a game cannot be read', () => {
    it.each(['/pitchers', '/game/new'])('come with a warning on %s', async (url) => {
        const services = createTestServices({
            pitchers: [PITCH_SMART_PITCHER],
            games: [buildFinalGame('', { startingPitcherId: 'eli' })],
        });
        services.storage.entries.set('game:damaged', '{');

        await renderApp(services, url);

        expect(screen.getByText('A saved game can’t be opened, so rest days may be too short.')).toBeVisible();
    });
});
