import { parseLocalTime } from '@test/reports';

import { buildFileName } from '../fileName';

const LATE_EVENING = parseLocalTime('2026-05-09T23:30');

it('names a file by its local date, its time and its title', () => {
    expect(buildFileName('Otters at Comets', LATE_EVENING, 'pdf')).toBe('Moundside-2026-05-09-2330-Otters-at-Comets.pdf');
});

it.each([
    ['<b>Ann</b>', 'b-Ann-b'],
    ['=1+1', '1-1'],
    ["O'Neil, Jr.", 'ONeil-Jr'],
    ['A/B', 'A-B'],
    ['../..\\A', 'A'],
    ['50% #1?', '50-1'],
    ['Ann\u202efdp', 'Ann-fdp'],
    ['José Peña', 'José-Peña'],
    ['大谷 翔平', '大谷-翔平'],
])('writes %j as %s', (title, expectedWords) => {
    expect(buildFileName(title, LATE_EVENING, 'csv')).toBe(`Moundside-2026-05-09-2330-${expectedWords}.csv`);
});

it('stays within 255 bytes for the longest names', () => {
    const teamName = '𠮷'.repeat(20);

    expect(Buffer.byteLength(buildFileName(`${teamName} at ${teamName}`, LATE_EVENING, 'txt'))).toBeLessThanOrEqual(255);
});
