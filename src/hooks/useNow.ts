import { useEffect, useState } from 'react';

import { getLocalDate } from '@/domain/localDates';
import type { IsoDateTime, LocalDate } from '@/domain/types';
import { getTimestamp } from '@/state/timestamp';

import { useAppStateChange } from './useAppStateChange';

const MINUTE_MS = 60_000;

function getToday(): LocalDate {
    return getLocalDate(new Date());
}

/** Reads the clock at the start of each minute, and on return to the foreground, because timers pause in the background. */
function useClock(readClock: () => string): string {
    const [value, setValue] = useState(readClock);
    useAppStateChange(() => setValue(readClock()));
    useEffect(() => {
        let timer: ReturnType<typeof setTimeout>;
        function scheduleTick(): void {
            timer = setTimeout(
                () => {
                    setValue(readClock());
                    scheduleTick();
                },
                MINUTE_MS - (Date.now() % MINUTE_MS),
            );
        }
        scheduleTick();
        return () => clearTimeout(timer);
    }, [readClock]);
    return value;
}

/** Accurate to the minute. */
export function useNow(): IsoDateTime {
    return useClock(getTimestamp);
}

export function useToday(): LocalDate {
    return useClock(getToday);
}
