/** @jest-environment ./test/timeZoneEnvironment.js */
import {
    buildBaseballOuting,
    buildExternalOuting,
    buildLiveOuting,
    getLocalInstant,
    MONDAY,
    PITCH_SMART_PITCHER,
    THURSDAY,
    TUESDAY,
    WEDNESDAY,
} from '@test/armCare';
import { applyScript } from '@test/builders';

import { getLocalDate, listLastSevenDays } from '../../localDates';
import { splitIntoOutings } from '../../outings';
import { summarizeGame } from '../../summary';
import { getRestStatus } from '../eligibility';
import { explainRestStatus } from '../restLabels';

declare function setTimeZone(timeZone: string): void;

function getStatus(pitchCount: number, startTimes: string[], today: string) {
    const games = startTimes.map((time) => buildBaseballOuting(pitchCount, today, { startedAt: new Date(time).toISOString() }));
    return getRestStatus(PITCH_SMART_PITCHER, games.map(summarizeGame), today)!;
}

describe.each([
    ['Pacific/Honolulu', '-10:00'],
    ['America/Los_Angeles', '-07:00'],
    ['America/New_York', '-04:00'],
    ['Europe/Berlin', '+02:00'],
    ['Asia/Kolkata', '+05:30'],
    ['Asia/Tokyo', '+09:00'],
    ['Pacific/Kiritimati', '+14:00'],
])('rest dates in %s', (timeZone, offset) => {
    beforeAll(() => setTimeZone(timeZone));

    it(`runs at UTC${offset}`, () => {
        expect(new Date(`${MONDAY}T12:00`)).toEqual(new Date(`${MONDAY}T12:00${offset}`));
    });

    it.each(['00:00', '08:00', '19:30', '23:59'])('gives Thursday after 50 pitches on Monday at %s', (time) => {
        expect(explainRestStatus(getStatus(50, [`${MONDAY}T${time}${offset}`], WEDNESDAY), WEDNESDAY)).toBe(
            '50 pitches on Mon: 2 days’ rest. Can pitch Thu, May 14.',
        );
    });

    it('adds a morning game and an evening game to one day', () => {
        const { period } = getStatus(20, [`${MONDAY}T08:00${offset}`, `${MONDAY}T21:00${offset}`], MONDAY);

        expect(period).toMatchObject({ date: MONDAY, thrownCount: 40, eligibleDate: THURSDAY });
    });

    it('keeps the date of an external outing', () => {
        const pitcher = { ...PITCH_SMART_PITCHER, externalOutings: [buildExternalOuting({ date: MONDAY, pitchCount: 50 })] };

        expect(getRestStatus(pitcher, [], TUESDAY)?.period).toMatchObject({ date: MONDAY, eligibleDate: THURSDAY });
    });
});

describe.each([
    ['America/New_York', 23, ['2026-03-07', '2026-03-08', '2026-03-09', '2026-03-10']],
    ['America/New_York', 25, ['2026-10-31', '2026-11-01', '2026-11-02', '2026-11-03']],
    // Havana changes at midnight, so this Sunday has no 00:00.
    ['America/Havana', 23, ['2024-03-09', '2024-03-10', '2024-03-11', '2024-03-12']],
    ['Europe/Berlin', 23, ['2026-03-28', '2026-03-29', '2026-03-30', '2026-03-31']],
    ['Europe/Berlin', 25, ['2026-10-24', '2026-10-25', '2026-10-26', '2026-10-27']],
    ['Australia/Sydney', 23, ['2026-10-03', '2026-10-04', '2026-10-05', '2026-10-06']],
    ['Australia/Sydney', 25, ['2026-04-04', '2026-04-05', '2026-04-06', '2026-04-07']],
])('rest dates in %s across a Sunday of %i hours', (timeZone, hourCount, [saturday, sunday, monday, tuesday]) => {
    beforeAll(() => setTimeZone(timeZone));

    it('runs across the clock change', () => {
        expect((Date.parse(getLocalInstant(sunday)) - Date.parse(getLocalInstant(saturday))) / 3_600_000).toBe(hourCount);
    });

    it.each(['00:15', '23:45'])('still rests on Monday at 23:59 after 50 pitches on Saturday at %s', (time) => {
        expect(getStatus(50, [`${saturday}T${time}`], getLocalDate(getLocalInstant(monday, '23:59'))).isReady).toBe(false);
    });

    it.each(['00:15', '23:45'])('is ready on Tuesday at 00:00 after 50 pitches on Saturday at %s', (time) => {
        expect(getStatus(50, [`${saturday}T${time}`], getLocalDate(getLocalInstant(tuesday, '00:00'))).isReady).toBe(true);
    });

    it('counts Saturday and Sunday evening as consecutive days', () => {
        expect(getStatus(10, [`${saturday}T23:45`, `${sunday}T23:45`], sunday).period?.eligibleDate).toBe(tuesday);
    });

    it('lists each day of the workload once', () => {
        expect(listLastSevenDays(tuesday).slice(3)).toEqual([saturday, sunday, monday, tuesday]);
    });

    it('measures a suspension in elapsed hours, not by the wall clock', () => {
        const game = buildLiveOuting('ball', saturday, { startedAt: getLocalInstant(saturday, '23:00') });
        const { pitches } = applyScript(game, 'ball', getLocalInstant(sunday, hourCount === 23 ? '05:30' : '04:30'));

        expect(splitIntoOutings(pitches)).toHaveLength(hourCount === 23 ? 1 : 2);
    });
});
