import { launchApp, pressControls, screen } from '@test/app';
import { openLiveGame } from '@test/liveGame';

function isBackSwipeEnabled() {
    return screen.UNSAFE_root.findAll((node) => String(node.type) === 'RNSScreen' && 'gestureEnabled' in node.props).at(-1)!.props
        .gestureEnabled;
}

describe('the iOS back swipe', () => {
    it('is on for New Game', async () => {
        await launchApp({}, '/game/new');

        expect(isBackSwipeEnabled()).toBe(true);
    });

    it('is off while a sheet is open', async () => {
        await launchApp({}, '/game/new');
        await pressControls('Add pitcher');

        expect(isBackSwipeEnabled()).toBe(false);
    });

    it('is off for Live Game', async () => {
        await openLiveGame();

        expect(isBackSwipeEnabled()).toBe(false);
    });
});
