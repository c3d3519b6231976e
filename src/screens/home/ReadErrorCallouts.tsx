import type { ReactElement } from 'react';

import { Callout } from '@/components/common/Callout';
import { READ_ERROR_ADVICE } from '@/components/games/readErrorAdvice';
import { formatQuantity } from '@/domain/labels';
import type { ReadErrorsByKey } from '@/state/persistence/storageStatusSlice';

interface ReadErrorCalloutsProps {
    readErrors: ReadErrorsByKey;
}

const DOCUMENT_NAMES: Partial<Record<string, string>> = {
    pitchers: 'your pitchers',
    settings: 'your settings',
    radar: 'your radar session',
    entitlement: 'your Premium status',
};

function describeDocuments(keys: string[]): string {
    const names = keys.flatMap((key) => DOCUMENT_NAMES[key] ?? []);
    const gameCount = keys.length - names.length;
    return [...(gameCount > 0 ? [formatQuantity(gameCount, 'saved game')] : []), ...names].join(' and ');
}

/** One callout for each cause. */
export function ReadErrorCallouts({ readErrors }: ReadErrorCalloutsProps): ReactElement[] {
    const errors = new Set(Object.values(readErrors).filter((error) => error !== undefined));
    return [...errors].map((error) => {
        const keys = Object.keys(readErrors).filter((key) => readErrors[key] === error);
        return <Callout key={error} message={`Couldn’t open ${describeDocuments(keys)}. ${READ_ERROR_ADVICE[error]}`} />;
    });
}
