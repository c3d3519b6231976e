import type { ReactElement } from 'react';

import { useAppSelector } from '@/state/hooks';
import { selectFirstGameReadError } from '@/state/persistence/storageStatusSlice';

import { Callout } from '../common/Callout';

/** Goes wherever a pitcher can appear ready, because the pitches of an unreadable game are not in their workload. */
export function UnreadableGameWarning(): ReactElement | null {
    const readError = useAppSelector(selectFirstGameReadError);
    return readError ? <Callout message="A saved game can’t be opened, so rest days may be too short." /> : null;
}
