import { advanceTime, changeAppState, getControl, launchApp, pressControls, pressKeys, screen } from '@test/app';
import {
    buildBaseballOuting,
    buildLiveOuting,
    buildPitchScript,
    buildSoftballOuting,
    getLocalInstant,
    MONDAY,
    PITCH_SMART_PITCHER,
    THURSDAY,
    WEDNESDAY,
} from '@test/armCare';
import { buildPitcher } from '@test/builders';

function openPitchers(now: string, pitcher = PITCH_SMART_PITCHER) {
    jest.useFakeTimers({ now: new Date(now) });
    return launchApp({ pitchers: [pitcher], games: [buildBaseballOuting(50, MONDAY)] }, '/pitchers');
}

describe('the pitcher form in Pitchers', () => {
    it('defaults to the softball rule set after a softball game', async () => {
        await launchApp({ games: [buildSoftballOuting(1, MONDAY)] }, '/pitchers');
        await pressControls('Add pitcher', '9–10');

        expect(getControl('Little League softball')).toBeChecked();
    });
});

describe('the rest status in Pitchers', () => {
    it('turns Ready at midnight', async () => {
        await openPitchers(getLocalInstant(WEDNESDAY, '23:59:58'));

        await advanceTime(1000);
        expect(screen.getByText('Ready Thu')).toBeVisible();

        await advanceTime(1000);
        expect(screen.getByText('Ready')).toBeVisible();
    });

    it('turns Ready on return to the foreground, before any timer fires', async () => {
        await openPitchers(getLocalInstant(WEDNESDAY));
        await changeAppState('background');

        jest.setSystemTime(new Date(getLocalInstant(THURSDAY)));
        await changeAppState('active');

        expect(screen.getByText('Ready')).toBeVisible();
    });

    it('is absent for a pitcher with no age group', async () => {
        await openPitchers(getLocalInstant(WEDNESDAY), buildPitcher());

        expect(getControl(/^Eli Navarro/)).toHaveAccessibleName('Eli Navarro, RHP · 50 on Mon');
    });

    it('includes the latest pitch of a live game', async () => {
        jest.useFakeTimers({ now: new Date(getLocalInstant(MONDAY, '11:00')) });
        await launchApp({ pitchers: [PITCH_SMART_PITCHER], games: [buildLiveOuting(buildPitchScript(35), MONDAY)] }, '/game/live');

        await pressKeys('ball');
        await pressControls('Back', 'Pitchers');

        expect(screen.getByText('Ready Thu')).toBeVisible();
    });
});
