import type { Entitlement } from '@/domain/types';
import type { Billing, RestoreResult } from '@/services/types';

import { noticeShown } from '../notice/noticeSlice';
import type { AppThunk } from '../store';
import { entitlementVerified, selectIsPremium } from './entitlementSlice';

export type StoreOutcome = RestoreResult['status'] | 'unavailable';

/** What the user is told about each outcome. A cancellation is silent. */
export const STORE_OUTCOME_MESSAGES = {
    entitled: 'Premium is active.',
    cancelled: null,
    pending: 'Waiting for approval. Premium unlocks as soon as the purchase goes through.',
    notFound: 'Nothing to restore: this store account has no Premium purchase.',
    unavailable: 'Store unavailable, try later',
} as const satisfies Record<StoreOutcome, string | null>;

function requestEntitlement(callStore: (billing: Billing) => Promise<RestoreResult>): AppThunk<Promise<StoreOutcome>> {
    return async (dispatch, _getState, { billing }) => {
        const result = await callStore(billing).catch(() => ({ status: 'unavailable' }) as const);
        if (result.status === 'entitled') dispatch(entitlementVerified(result.entitlement));
        return result.status;
    };
}

export function purchasePremium(): AppThunk<Promise<StoreOutcome>> {
    return requestEntitlement((billing) => billing.purchase());
}

export function restorePremium(): AppThunk<Promise<StoreOutcome>> {
    return requestEntitlement((billing) => billing.restore());
}

/** An answer arrives through `Billing.onEntitlementChange`. Without one, the cached entitlement stands. */
export function refreshEntitlement(): AppThunk<Promise<void>> {
    return (_dispatch, _getState, { billing }) => billing.refreshEntitlement().catch(() => undefined);
}

export function applyEntitlementChange(entitlement: Entitlement): AppThunk {
    return (dispatch, getState) => {
        const isRevoked = selectIsPremium(getState()) && !entitlement.premium;
        dispatch(entitlementVerified(entitlement));
        if (isRevoked) dispatch(noticeShown('Premium has ended. All your games are still here.'));
    };
}
