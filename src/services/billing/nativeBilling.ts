import type { Entitlement } from '@/domain/types';

import type { NativeTransaction, StoreBillingModule } from '../../../modules/store-billing';
import type { Billing, PurchaseResult, RestoreResult } from '../types';
import { PREMIUM_PRODUCT_ID } from './premiumProduct';
import { queryPremiumProduct, resolveOwnership } from './storeQueries';
import { withStoreTimeout } from './storeTimeout';
import { filterPremiumTransactions, finishTransactions, hasState } from './transactions';

export function createNativeBilling(nativeModule: StoreBillingModule): Billing {
    const listeners = new Set<(entitlement: Entitlement) => void>();
    let grantCount = 0;
    let latestEntitlement: Entitlement | null = null;
    let activePurchase: Promise<PurchaseResult> | null = null;

    function publishEntitlement(premium: boolean): Entitlement {
        const entitlement = { premium, productId: PREMIUM_PRODUCT_ID, verifiedAt: new Date().toISOString() };
        latestEntitlement = entitlement;
        listeners.forEach((listener) => listener(entitlement));
        return entitlement;
    }

    function grantPremium(): PurchaseResult {
        grantCount += 1;
        return { status: 'entitled', entitlement: publishEntitlement(true) };
    }

    /**
     * Publishes its own result, so that an answer that arrives after the caller's timeout still applies.
     * `updatedTransactions` replace the queried transactions with the same ID, which may come from a cache.
     */
    async function reconcileEntitlement(updatedTransactions: NativeTransaction[] = []): Promise<RestoreResult> {
        const initialGrantCount = grantCount;
        const queriedTransactions = await nativeModule.queryTransactions(PREMIUM_PRODUCT_ID);
        const transactions = filterPremiumTransactions([
            ...updatedTransactions,
            ...queriedTransactions.filter(({ id }) => !updatedTransactions.some((updated) => updated.id === id)),
        ]);
        finishTransactions(nativeModule, transactions);
        const ownership = await resolveOwnership(nativeModule, transactions);

        // A query that started before the latest grant may predate the purchase.
        if (grantCount !== initialGrantCount) {
            return latestEntitlement?.premium ? { status: 'entitled', entitlement: latestEntitlement } : { status: 'notFound' };
        }
        switch (ownership) {
            case 'owned':
                return grantPremium();
            case 'pending':
                return { status: 'pending' };
            case 'notOwned':
                publishEntitlement(false);
                return { status: 'notFound' };
            case 'noRecord':
                return { status: 'notFound' };
        }
    }

    function completePurchase(transactions: NativeTransaction[]): PurchaseResult {
        if (hasState(transactions, 'purchased')) {
            finishTransactions(nativeModule, transactions);
            return grantPremium();
        }
        if (hasState(transactions, 'pending')) {
            return { status: 'pending' };
        }
        throw new Error(`The purchase returned no verified transaction for ${PREMIUM_PRODUCT_ID}.`);
    }

    /** Never revokes: the store has just reported ownership, so an empty result is a stale cache. */
    async function recoverOwnedPurchase(): Promise<PurchaseResult> {
        const transactions = await nativeModule.queryTransactions(PREMIUM_PRODUCT_ID);
        return completePurchase(filterPremiumTransactions(transactions));
    }

    async function purchasePremium(): Promise<PurchaseResult> {
        // Play rejects stale product details. A separate query also keeps the payment sheet outside the timeout.
        await withStoreTimeout(queryPremiumProduct(nativeModule));
        const result = await nativeModule.launchPurchase(PREMIUM_PRODUCT_ID);
        switch (result.code) {
            case 'ok':
                return completePurchase(filterPremiumTransactions(result.transactions));
            case 'userCancelled':
                return { status: 'cancelled' };
            case 'pending':
                return { status: 'pending' };
            case 'itemAlreadyOwned':
                return withStoreTimeout(recoverOwnedPurchase());
        }
    }

    nativeModule.addListener('onTransactionsUpdated', (event) => {
        const transactions = filterPremiumTransactions(event.transactions);
        if (hasState(transactions, 'purchased')) {
            completePurchase(transactions);
        } else if (hasState(transactions, 'revoked')) {
            // Another transaction, such as one from Family Sharing, may still entitle the user.
            reconcileEntitlement(transactions).catch(() => {
                // The cached entitlement stands until the next refresh.
            });
        }
    });

    return {
        getProduct: () => withStoreTimeout(queryPremiumProduct(nativeModule)),
        purchase: () => {
            activePurchase ??= purchasePremium().finally(() => {
                activePurchase = null;
            });
            return activePurchase;
        },
        restore: async () => {
            if (nativeModule.store === 'appStore' && (await nativeModule.syncTransactions()) === 'userCancelled') {
                return { status: 'cancelled' };
            }
            return withStoreTimeout(reconcileEntitlement());
        },
        refreshEntitlement: async () => {
            await withStoreTimeout(reconcileEntitlement());
        },
        onEntitlementChange: (listener) => {
            listeners.add(listener);
            return () => {
                listeners.delete(listener);
            };
        },
    };
}
