import type { HapticPattern } from '@/services/types';

import type { AppThunk } from '../store';
import { selectSettings } from './settingsSlice';

/** Does nothing while haptics are off in Settings. */
export function playHaptic(pattern: HapticPattern): AppThunk {
    return (_dispatch, getState, { haptics }) => {
        if (selectSettings(getState()).haptics) haptics.playPattern(pattern);
    };
}
