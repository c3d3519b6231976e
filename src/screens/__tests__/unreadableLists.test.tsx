import { renderApp, screen } from '@test/app';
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
