import { buildPitcher } from '@test/builders';

import type { ExternalOuting } from '../../types';
import { mergeRosters } from '../merge';

const outing: ExternalOuting = { id: 'outing', date: '2026-05-09', sport: 'baseball', pitchCount: 70, inningCount: 0 };
const older = buildPitcher({ externalOutings: [outing] });
const newer = buildPitcher({ throws: 'L', updatedAt: '2026-05-10T15:00:00.000Z' });

describe('mergeRosters', () => {
    it.each([
        ['device', older, newer],
        ['backup', newer, older],
    ])('keeps an external outing that only the older copy on the %s has', (_location, current, incoming) => {
        expect(mergeRosters([current], [incoming])).toMatchObject([{ throws: 'L', externalOutings: [outing] }]);
    });

    it('changes nothing when the same roster is merged again', () => {
        const merged = mergeRosters([newer], [older]);

        expect(mergeRosters(merged, [older])).toBe(merged);
    });
});
