import type { NativeTransaction, StoreBillingModule } from '../../../modules/store-billing';
import { PREMIUM_PRODUCT_ID } from './premiumProduct';

export function hasState(transactions: NativeTransaction[], state: NativeTransaction['state']): boolean {
    return transactions.some((transaction) => transaction.state === state);
}

export function filterPremiumTransactions(transactions: NativeTransaction[]): NativeTransaction[] {
    return transactions.filter(({ productId }) => productId === PREMIUM_PRODUCT_ID);
}

/** Google refunds a purchase that stays unacknowledged for three days, and StoreKit redelivers unfinished transactions. */
export function finishTransactions(nativeModule: StoreBillingModule, transactions: NativeTransaction[]): void {
    for (const { id, state, isAcknowledged } of transactions) {
        if ((state === 'purchased' || state === 'revoked') && !isAcknowledged) {
            nativeModule.finishTransaction(id).catch(() => {
                // The user has paid, so the purchase must not fail. The next query retries.
            });
        }
    }
}
