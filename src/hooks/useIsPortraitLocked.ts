import { useAppSelector } from '@/state/hooks';
import { selectSettings } from '@/state/settings/settingsSlice';

import { useLayout } from './useLayout';

/** Until the user sets it, the lock is on for phones and off for tablets. */
export function useIsPortraitLocked(): boolean {
    const { isTablet } = useLayout();
    return useAppSelector((state) => selectSettings(state).portraitLock) ?? !isTablet;
}
