import type { NativeTransaction, StoreBillingModule } from '../../../modules/store-billing';
import type { StoreProduct } from '../types';
import { PREMIUM_PRODUCT_ID } from './premiumProduct';
import { hasState } from './transactions';

/** `notOwned` is a definite answer, which revokes Premium. `noRecord` is not. */
export type Ownership = 'owned' | 'pending' | 'notOwned' | 'noRecord';

export async function queryPremiumProduct(nativeModule: StoreBillingModule): Promise<StoreProduct> {
    const product = await nativeModule.queryProduct(PREMIUM_PRODUCT_ID);
    if (!product) {
        throw new Error(`The store has no product with ID ${PREMIUM_PRODUCT_ID}.`);
    }
    return product;
}

/** Interprets the result of a transaction query. Rejects when that result cannot be trusted. */
export async function resolveOwnership(nativeModule: StoreBillingModule, transactions: NativeTransaction[]): Promise<Ownership> {
    if (hasState(transactions, 'purchased')) {
        return 'owned';
    }
    if (hasState(transactions, 'pending')) {
        return 'pending';
    }
    const untrustedTransaction = transactions.find(({ state }) => state !== 'revoked');
    if (untrustedTransaction) {
        throw new Error(`The store returned a transaction with state "${untrustedTransaction.state}".`);
    }

    if (nativeModule.store === 'appStore') {
        // StoreKit's cache can be empty for an owner, so only a revocation is definite.
        return hasState(transactions, 'revoked') ? 'notOwned' : 'noRecord';
    }

    // Play reports a refund only by omitting the purchase, which its cache can also do offline.
    // An omission is definite only if the network is up and Play answers a product query.
    if (!(await nativeModule.isNetworkValidated())) {
        throw new Error('Google Play returned no purchase while the device was offline.');
    }
    await queryPremiumProduct(nativeModule);
    return 'notOwned';
}
