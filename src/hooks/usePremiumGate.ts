import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';
import { Keyboard } from 'react-native';

import { isFeatureLocked, type FeatureRequest } from '@/domain/freeTier';
import { selectIsPremium } from '@/state/entitlement/entitlementSlice';
import { useAppSelector, useAppStore } from '@/state/hooks';

interface PremiumGate {
    isLocked: (request: FeatureRequest) => boolean;
    /** Runs `action` now, or opens the Paywall and runs it when the user returns with Premium. */
    requestFeature: (request: FeatureRequest, action?: () => void) => void;
}

export function usePremiumGate(): PremiumGate {
    const store = useAppStore();
    const isPremium = useAppSelector(selectIsPremium);
    const pendingActionRef = useRef<() => void>(undefined);

    useFocusEffect(
        useCallback(() => {
            const pendingAction = pendingActionRef.current;
            pendingActionRef.current = undefined;
            if (selectIsPremium(store.getState())) pendingAction?.();
        }, [store]),
    );

    function isLocked(request: FeatureRequest): boolean {
        return isFeatureLocked(request, isPremium);
    }

    function requestFeature(request: FeatureRequest, action?: () => void): void {
        if (!isLocked(request)) return action?.();
        pendingActionRef.current = action;
        Keyboard.dismiss();
        router.navigate({ pathname: '/paywall', params: { feature: request.feature } });
    }

    return { isLocked, requestFeature };
}
