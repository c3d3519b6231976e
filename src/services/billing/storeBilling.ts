import { loadStoreBillingModule, type StoreBillingModule } from '../../../modules/store-billing';
import type { Billing } from '../types';
import { createNativeBilling } from './nativeBilling';

function rejectAsUnavailable(): Promise<never> {
    return Promise.reject(new Error('The StoreBilling native module is not linked into this build.'));
}

const UNAVAILABLE_BILLING: Billing = {
    getProduct: rejectAsUnavailable,
    purchase: rejectAsUnavailable,
    restore: rejectAsUnavailable,
    refreshEntitlement: rejectAsUnavailable,
    onEntitlementChange: () => () => {},
};

/** Call once: the result listens to the store for the lifetime of the process. */
export function createStoreBilling(nativeModule: StoreBillingModule | null = loadStoreBillingModule()): Billing {
    return nativeModule ? createNativeBilling(nativeModule) : UNAVAILABLE_BILLING;
}
