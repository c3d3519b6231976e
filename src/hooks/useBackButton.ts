import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from './useServices';

/** Replaces Android's back action with `handler` while the calling component's screen is focused. */
export function useBackButton(handler: () => void, isEnabled: boolean): void {
    const { backButton } = useServices();
    const isActive = useIsFocused() && isEnabled;
    const handlePress = useEffectEvent(handler);
    useEffect(() => (isActive ? backButton.interceptPress(() => handlePress()) : undefined), [backButton, isActive]);
}
