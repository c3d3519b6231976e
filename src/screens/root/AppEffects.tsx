import { useEffect } from 'react';

import { useAppStateChange } from '@/hooks/useAppStateChange';
import { useIsPortraitLocked } from '@/hooks/useIsPortraitLocked';
import { useServices } from '@/hooks/useServices';
import { applyEntitlementChange, refreshEntitlement } from '@/state/entitlement/entitlementThunks';
import { useAppDispatch } from '@/state/hooks';
import { flushWrites } from '@/state/persistence/autosave';

import { useLaunchRoute } from './useLaunchRoute';

/** Connects the store to the device. It is a leaf of the tree, so that its subscriptions render nothing else. */
export function AppEffects(): null {
    const dispatch = useAppDispatch();
    const { billing, display } = useServices();
    const isPortraitLocked = useIsPortraitLocked();

    useLaunchRoute();

    useEffect(() => display.setPortraitLock(isPortraitLocked), [display, isPortraitLocked]);

    useEffect(() => {
        const unsubscribe = billing.onEntitlementChange((entitlement) => dispatch(applyEntitlementChange(entitlement)));
        dispatch(refreshEntitlement());
        return unsubscribe;
    }, [billing, dispatch]);

    useAppStateChange((isActive) => {
        dispatch(flushWrites());
        if (isActive) dispatch(refreshEntitlement());
    });

    return null;
}
