import { StyleSheet, View } from 'react-native';

import { advanceTime, launchApp, pressControls, pressKeys, screen } from '@test/app';
import {
    buildBaseballOuting,
    buildLiveOuting,
    buildPitchScript,
    getLocalInstant,
    LITTLE_LEAGUE_PITCHER,
    PITCH_SMART_PITCHER,
    SATURDAY,
} from '@test/armCare';
import { buildPitcher } from '@test/builders';

import { LimitBar } from '@/components/live/LimitBar';
import type { GameRecord } from '@/domain/types';

function openGame(games: GameRecord[], pitcher = PITCH_SMART_PITCHER, time = '11:00') {
    jest.useFakeTimers({ now: new Date(getLocalInstant(SATURDAY, time)) });
    return launchApp({ pitchers: [pitcher], games }, '/game/live');
}

describe('arm care in the pitcher strip', () => {
    it('gives the next rest threshold', async () => {
        await openGame([buildLiveOuting(buildPitchScript(62), SATURDAY)]);

        expect(screen.getByText('23 left · stop at 65 for 3 days’ rest')).toBeVisible();
    });

    it('marks 20 and 35 on a bar of 50 pitches', async () => {
        await openGame([buildLiveOuting('', SATURDAY, { pitchLimit: 50 })]);

        const barViews = screen.UNSAFE_getByType(LimitBar).findAllByType(View);

        expect(barViews.flatMap((view) => StyleSheet.flatten(view.props.style).left ?? [])).toEqual(['40%', '70%']);
    });

    it('follows a pitch over a threshold, and its Undo', async () => {
        await openGame([buildLiveOuting(buildPitchScript(20), SATURDAY)]);

        await pressKeys('ball');
        expect(screen.getByText('64 left · stop at 35 for 1 day’s rest')).toBeVisible();

        await pressKeys('undo');
        expect(screen.getByText('65 left · stop now for no rest')).toBeVisible();
    });

    it('turns red with an alert at pitch 25 of a second game after 60', async () => {
        const secondGame = buildLiveOuting(buildPitchScript(24), SATURDAY, { pitchLimit: 85 });
        const { haptics } = await openGame([secondGame, buildBaseballOuting(60, SATURDAY)]);
        await pressKeys('ball');

        expect(screen.getByTestId('pitcher-strip')).toHaveStyle({ backgroundColor: '#b91c1c' });
        expect(haptics.playPattern).toHaveBeenLastCalledWith('alert');
    });

    it('counts an earlier game that was never ended', async () => {
        await openGame([buildLiveOuting('', SATURDAY), buildLiveOuting(buildPitchScript(60), SATURDAY, { id: 'earlier' })]);

        expect(screen.getByText(/^25 left/)).toBeVisible();
    });

    it('says when a Little League pitcher may finish the batter', async () => {
        await openGame([buildLiveOuting(buildPitchScript(34), SATURDAY)], LITTLE_LEAGUE_PITCHER);
        await pressKeys('ball ball');

        expect(screen.getByText('49 left · may finish this batter for 1 day’s rest')).toBeVisible();
    });

    it('does not restart the daily count when the game passes midnight', async () => {
        const lateGame = buildLiveOuting('ball', SATURDAY, { startedAt: getLocalInstant(SATURDAY, '23:50') });
        await openGame([lateGame, buildBaseballOuting(60, SATURDAY)], PITCH_SMART_PITCHER, '23:59:59');

        await advanceTime(2000);
        await pressKeys('ball');

        expect(screen.getByText(/^23 left/)).toBeVisible();
    });

    it.each([
        ['a pitcher with no age group', buildPitcher(), 'baseball'],
        ['baseball rules in a softball game', PITCH_SMART_PITCHER, 'softball'],
    ] as const)('is absent for %s', async (_description, pitcher, sport) => {
        await openGame([buildLiveOuting(buildPitchScript(90), SATURDAY, { sport })], pitcher);

        expect(screen.getByText('No pitch limit')).toBeVisible();
    });
});

describe('arm care in Change pitcher', () => {
    it('says why and until when a pitcher rests, and still makes the change', async () => {
        await openGame([buildLiveOuting('', SATURDAY, { startingPitcherId: null }), buildBaseballOuting(60, SATURDAY)]);

        await pressControls('Menu', 'Change pitcher', 'Eli Navarro · resting');
        expect(screen.getByText('Eli Navarro is resting. 60 pitches today: 3 days’ rest. Can pitch Wed, May 13.')).toBeVisible();

        await pressControls('Confirm change');
        expect(screen.getByText(/^25 left/)).toBeVisible();
    });

    it('does not call the pitcher on the mound resting', async () => {
        await openGame([buildLiveOuting(buildPitchScript(60), SATURDAY)]);
        await pressControls('Menu', 'Change pitcher', 'Eli Navarro');

        expect(screen.queryByText(/resting/)).toBeNull();
    });
});
