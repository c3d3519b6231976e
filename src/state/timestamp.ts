import type { IsoDateTime } from '@/domain/types';

export function getTimestamp(): IsoDateTime {
    return new Date().toISOString();
}
