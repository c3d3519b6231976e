import { useEffect, useRef } from 'react';

import type { MoundStatus } from '@/domain/moundStatus';
import { useAppDispatch } from '@/state/hooks';
import { playHaptic } from '@/state/settings/playHaptic';

/** Plays a haptic on the pitch that turns the strip amber, and on each pitch at or over the limit. */
export function useLimitAlert({ lineKey, limitLevel, totals: { pitchCount } }: MoundStatus, isEnabled = true): void {
    const dispatch = useAppDispatch();
    const previousRef = useRef({ lineKey, limitLevel, pitchCount });

    useEffect(() => {
        const previous = previousRef.current;
        previousRef.current = { lineKey, limitLevel, pitchCount };
        if (!isEnabled || lineKey !== previous.lineKey || pitchCount <= previous.pitchCount) return;
        if (limitLevel === 'reached') dispatch(playHaptic('alert'));
        else if (limitLevel === 'warning' && previous.limitLevel === 'normal') dispatch(playHaptic('warning'));
    }, [dispatch, isEnabled, lineKey, limitLevel, pitchCount]);
}
