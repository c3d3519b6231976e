import type { Entitlement } from '@/domain/types';
import { PREMIUM_PRODUCT_ID } from '@/services/billing/premiumProduct';
import { withStoreTimeout } from '@/services/billing/storeTimeout';
import type { Billing, KeyValueStorage } from '@/services/types';

export const FAKE_BILLING_MODES = ['succeed', 'cancel', 'pending', 'unreachable', 'slow'] as const;
export type FakeBillingMode = (typeof FAKE_BILLING_MODES)[number];

export interface FakeBilling extends Billing {
    setMode(mode: FakeBillingMode): void;
    /** Completes a purchase outside the app, as an Ask to Buy approval does. */
    grantPurchase(): Promise<void>;
    refundPurchase(): Promise<void>;
}

const FAKE_PURCHASE_KEY = 'dev:purchase';

export function createFakeEntitlement(premium: boolean): Entitlement {
    return { premium, productId: PREMIUM_PRODUCT_ID, verifiedAt: new Date().toISOString() };
}

/** `accountStorage` holds the purchase, so that it outlasts a reload as a store account's does. */
export function createFakeBilling(accountStorage: KeyValueStorage, paymentDelayMs = 0): FakeBilling {
    const listeners = new Set<(entitlement: Entitlement) => void>();
    let currentMode: FakeBillingMode = 'succeed';

    async function connectToStore(): Promise<void> {
        if (currentMode === 'unreachable') throw new Error('The fake store is in mode "unreachable"');
        if (currentMode === 'slow') await withStoreTimeout(new Promise(() => undefined));
    }

    function emitEntitlement(premium: boolean): Entitlement {
        const entitlement = createFakeEntitlement(premium);
        listeners.forEach((listener) => listener(entitlement));
        return entitlement;
    }

    async function setPurchaseStatus(status: 'purchased' | 'refunded'): Promise<void> {
        await accountStorage.setItem(FAKE_PURCHASE_KEY, status);
        emitEntitlement(status === 'purchased');
    }

    /** Returns null for an account that has never bought. */
    async function queryEntitlement(): Promise<Entitlement | null> {
        await connectToStore();
        const status = await accountStorage.getItem(FAKE_PURCHASE_KEY);
        return status === null ? null : emitEntitlement(status === 'purchased');
    }

    return {
        async getProduct() {
            await connectToStore();
            return { productId: PREMIUM_PRODUCT_ID, price: '$4.99' };
        },
        async purchase() {
            await connectToStore();
            await new Promise((resolve) => setTimeout(resolve, paymentDelayMs));
            if (currentMode === 'cancel') return { status: 'cancelled' };
            if (currentMode === 'pending') return { status: 'pending' };
            await setPurchaseStatus('purchased');
            return { status: 'entitled', entitlement: createFakeEntitlement(true) };
        },
        async restore() {
            const entitlement = await queryEntitlement();
            return entitlement?.premium ? { status: 'entitled', entitlement } : { status: 'notFound' };
        },
        async refreshEntitlement() {
            await queryEntitlement();
        },
        onEntitlementChange(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
        setMode(mode) {
            currentMode = mode;
        },
        grantPurchase: () => setPurchaseStatus('purchased'),
        refundPurchase: () => setPurchaseStatus('refunded'),
    };
}
