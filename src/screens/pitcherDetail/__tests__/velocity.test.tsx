import { fireEvent } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';
import { LineChart, type lineDataItem } from 'react-native-gifted-charts';

import type { GameRecord, SpeedUnit } from '@/domain/types';
import { advanceTime, getControl, launchApp, pressControls, screen } from '@test/app';
import { buildFinalGame } from '@test/builders';
import { listLabels } from '@test/queries';
import { buildBullpen, OTTERS_AT_COMETS, parseLocalTime, ROSTER } from '@test/reports';
import { PREMIUM } from '@test/testServices';

const APRIL_10 = parseLocalTime('2026-04-10T17:00');
const MAY_8 = parseLocalTime('2026-05-08T17:00');
const SPEED_TILE_PATTERN = /^(Typical|Max|Max, tap-timed|Latest):/;

function openPitcher(games: GameRecord[], unit: SpeedUnit = 'kph') {
    return launchApp({ pitchers: ROSTER, games, settings: { unit }, ...PREMIUM }, '/pitcher/eli');
}

/** The chart renders only after a layout event, which Jest does not send. */
async function getChartProps() {
    fireEvent(screen.getByLabelText(/^Velocity graph/), 'layout', { nativeEvent: { layout: { width: 320, height: 200 } } });
    await advanceTime();
    return screen.UNSAFE_getByType(LineChart).props as { data: lineDataItem[]; data2: lineDataItem[]; yAxisOffset: number };
}

async function listPointValues() {
    return (await getChartProps()).data.map(({ value }) => value);
}

describe('speed tiles', () => {
    it('lead with the median, and say that the max was tap-timed', async () => {
        await openPitcher([buildBullpen([88, 132, 86])]);

        expect(listLabels(SPEED_TILE_PATTERN)).toEqual([
            'Typical: about 88.0',
            'Max, tap-timed: about 132.0',
            'Latest: about 86.0',
        ]);
    });

    it('show a typed max as exact', async () => {
        await openPitcher([buildBullpen([95], APRIL_10, 'manual'), buildBullpen([88], MAY_8)]);

        expect(screen.getByLabelText('Max: 95.0')).toBeVisible();
    });

    it('show a free user the latest speed, with Unlock in place of the graph', async () => {
        await launchApp({ pitchers: ROSTER, games: [buildBullpen([80, 100])] }, '/pitcher/eli');

        expect(screen.getByLabelText('Latest: about 62.1')).toBeVisible();
        expect(getControl('Unlock')).toBeVisible();
        expect(screen.queryByLabelText(/^Velocity graph/)).toBeNull();
    });
});

describe('the graph', () => {
    it('is replaced by advice when no pitch has a speed', async () => {
        await openPitcher([buildFinalGame('ball', OTTERS_AT_COMETS)]);

        expect(screen.getByText('No speeds yet. Time a pitch in a game or a bullpen.')).toBeVisible();
        expect(screen.queryByLabelText(/^Velocity graph/)).toBeNull();
    });

    it('plots a single speed in the chosen unit', async () => {
        await openPitcher([buildBullpen([100])], 'mph');

        expect(await listPointValues()).toEqual([expect.closeTo(62.1371)]);
        expect(screen.getByText('Velocity, mph')).toBeVisible();
    });

    it('plots one point for each speed, oldest first', async () => {
        await openPitcher([buildBullpen([90, 85], MAY_8), buildFinalGame('ball', OTTERS_AT_COMETS), buildBullpen([80], APRIL_10)]);

        expect(await listPointValues()).toEqual([80, 90, 85]);
    });

    it('draws a line through each outing’s median', async () => {
        await openPitcher([buildBullpen([80, 120, 78], APRIL_10), buildBullpen([86, 70, 90], MAY_8)]);

        expect((await getChartProps()).data2.map(({ value }) => value)).toEqual([80, 80, 82, 84, 86, 86]);
    });

    it('tells tap-timed and typed points apart by shape, with a legend', async () => {
        await openPitcher([buildBullpen([80], APRIL_10), buildBullpen([90], MAY_8, 'manual')]);

        expect((await getChartProps()).data).toMatchObject([{ dataPointShape: 'circular' }, { dataPointShape: 'rectangular' }]);
        expect(screen.getByText('Tap-timed estimate')).toBeVisible();
        expect(screen.getByText('Typed')).toBeVisible();
    });

    it('labels the dates of its first and last outing', async () => {
        await openPitcher([buildBullpen([80], APRIL_10), buildBullpen([90], MAY_8)]);

        expect(screen.getByText('Apr 10 ’26')).toBeVisible();
        expect(screen.getByText('May 8 ’26')).toBeVisible();
    });
});

describe('range chips', () => {
    function buildPastBullpen(speedKph: number, dayCount: number) {
        return buildBullpen([speedKph], subDays(new Date(), dayCount).toISOString());
    }

    function openThreeOutings() {
        return openPitcher([buildPastBullpen(70, 400), buildPastBullpen(80, 100), buildPastBullpen(90, 3)]);
    }

    it('start on All', async () => {
        await openThreeOutings();

        expect(getControl('All')).toBeChecked();
        expect(await listPointValues()).toEqual([70, 80, 90]);
    });

    it.each([
        ['Year', [80, 90], 'Typical: about 85.0'],
        ['30 days', [90], 'Typical: about 90.0'],
    ])('limit the points and the typical speed to %s', async (rangeName, expectedValues, expectedLabel) => {
        await openThreeOutings();
        await pressControls(rangeName);

        expect(await listPointValues()).toEqual(expectedValues);
        expect(screen.getByLabelText(expectedLabel)).toBeVisible();
    });

    it('stay available when a range has no speeds', async () => {
        await openPitcher([buildPastBullpen(70, 400)]);
        await pressControls('30 days');

        expect(screen.getByText('No speeds in this range.')).toBeVisible();
        expect(getControl('All')).toBeVisible();
    });
});

describe('past 500 points', () => {
    const games = [buildBullpen(Array(260).fill(70), APRIL_10), buildBullpen(Array(250).fill(90), MAY_8)];

    it('starts on the newest outings', async () => {
        await openPitcher(games);

        expect(screen.getByLabelText('Velocity graph: 250 pitches in 1 outing')).toBeVisible();
        expect(getControl('Newer outings')).toBeDisabled();
    });

    it('pages to every point of the older outings', async () => {
        await openPitcher(games);
        await pressControls('Older outings');

        expect(getControl('Older outings')).toBeDisabled();
        expect(await listPointValues()).toEqual(Array(260).fill(70));
    });

    it('starts the axis below the slowest speed of all pages', async () => {
        await openPitcher(games);

        expect((await getChartProps()).yAxisOffset).toBe(60);
    });
});
