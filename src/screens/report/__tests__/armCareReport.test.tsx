import { launchApp, pressControls, screen } from '@test/app';
import {
    buildFinalOuting,
    buildPitchScript,
    getLocalInstant,
    LITTLE_LEAGUE_PITCHER,
    MONDAY,
    PITCH_SMART_PITCHER,
    THURSDAY,
    WEDNESDAY,
} from '@test/armCare';
import { buildPitcher } from '@test/builders';

import type { Pitcher } from '@/domain/types';

const REST_WARNING = /^Current rest for Eli Navarro depends on this game/;

/** The game is on Monday. The default `script` is 34 pitches and then a six-pitch batter. */
function openReport(pitcher: Pitcher, today = MONDAY, script = `${buildPitchScript(34)} ${'foul '.repeat(5)} inPlay`) {
    jest.useFakeTimers({ now: new Date(getLocalInstant(today, '18:00')) });
    return launchApp({ pitchers: [pitcher], games: [buildFinalOuting(script, MONDAY, { id: 'final' })] }, '/report/final');
}

describe('rest in a Report', () => {
    it('gives the eligible date, and no charged count when all pitches are charged', async () => {
        await openReport(PITCH_SMART_PITCHER);

        expect(screen.getByText('Can pitch Thu, May 14')).toBeVisible();
        expect(screen.queryByText(/charged/)).toBeNull();
    });

    it('gives the charged count where it differs', async () => {
        await openReport(LITTLE_LEAGUE_PITCHER);

        expect(screen.getByText('Can pitch Wed, May 13')).toBeVisible();
        expect(screen.getByText('35 charged')).toBeVisible();
    });

    it('is in the shared text', async () => {
        const { sharing } = await openReport(LITTLE_LEAGUE_PITCHER);
        await pressControls('Share');

        expect(sharing.shareTextFile.mock.calls[0][0].content).toContain('Can pitch Wed, May 13 (35 charged)');
    });

    it('is in the PDF', async () => {
        const { sharing } = await openReport(LITTLE_LEAGUE_PITCHER);
        await pressControls('More actions', 'Share as PDF');

        expect(sharing.sharePdf.mock.calls[0][0].html).toContain('Can pitch Wed, May 13 (35 charged)');
    });

    it('is absent for a pitcher with no age group', async () => {
        await openReport(buildPitcher());

        expect(screen.getByTestId('report-share')).toBeVisible();
        expect(screen.queryByText(/Can pitch|rest|charged/)).toBeNull();
    });

    it('follows a correction from 36 pitches to 35', async () => {
        await openReport(PITCH_SMART_PITCHER, MONDAY, buildPitchScript(36));
        await pressControls(/^Pitch log/, /^Pitch 36,/, 'Delete pitch', 'Delete', 'Back');

        expect(screen.getByText('Can pitch Wed, May 13')).toBeVisible();
    });
});

describe('the confirmation to delete a game', () => {
    it('says that current rest depends on it', async () => {
        await openReport(PITCH_SMART_PITCHER, WEDNESDAY);
        await pressControls('Delete');

        expect(screen.getByText(REST_WARNING)).toBeOnTheScreen();
    });

    it('does not mention rest that has ended', async () => {
        await openReport(PITCH_SMART_PITCHER, THURSDAY);
        await pressControls('Delete');

        expect(screen.getByText('Delete this game?')).toBeOnTheScreen();
        expect(screen.queryByText(REST_WARNING)).toBeNull();
    });
});
