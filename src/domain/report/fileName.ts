import { format } from 'date-fns/format';

import type { IsoDateTime } from '../types';

// Every ASCII character but letters and digits, since file systems, file URIs and mail clients each reserve some of them.
// Also General Punctuation (U+2000 to U+206F), whose direction overrides would reverse the displayed extension.
const SEPARATOR_PATTERN = /[^A-Za-z0-9\u00c0-\u1fff\u2070-\uffff]+/g;

/** Builds a name such as "Moundside-2027-05-08-1000-Otters-at-Comets.pdf". The time tells a doubleheader's games apart. */
export function buildFileName(title: string, at: IsoDateTime, extension: 'txt' | 'pdf' | 'csv' | 'json'): string {
    const words = title.replace(/['’]/g, '').split(SEPARATOR_PATTERN).filter(Boolean);
    return `${['Moundside', format(at, 'yyyy-MM-dd-HHmm'), ...words].join('-')}.${extension}`;
}
