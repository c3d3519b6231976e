import type { AppStoreModule, GooglePlayModule, NativeTransaction, StoreBillingModule } from '../../../../modules/store-billing';
import { createStoreBilling } from '../storeBilling';

export const NOW = new Date('2027-05-01T18:00:00.000Z');

export function buildTransaction(state: NativeTransaction['state'], overrides: Partial<NativeTransaction> = {}): NativeTransaction {
    return { id: 'transaction-1', productId: 'com.moundside.app.premium', state, ...overrides };
}

export function resolveAfter<T>(delayMs: number, value: T): Promise<T> {
    return new Promise((resolve) => setTimeout(() => resolve(value), delayMs));
}

/** By default the account owns nothing and a purchase succeeds. */
function createCommonMethods() {
    return {
        queryProduct: jest.fn().mockResolvedValue({ productId: 'com.moundside.app.premium', price: '$4.99' }),
        launchPurchase: jest.fn().mockResolvedValue({ code: 'ok', transactions: [buildTransaction('purchased')] }),
        queryTransactions: jest.fn().mockResolvedValue([]),
        finishTransaction: jest.fn().mockResolvedValue(undefined),
        addListener: jest.fn().mockReturnValue({ remove: jest.fn() }),
    };
}

function setUpBilling<Module extends StoreBillingModule>(nativeModule: Module) {
    const billing = createStoreBilling(nativeModule);
    const premiumEvents: boolean[] = [];
    billing.onEntitlementChange(({ premium }) => premiumEvents.push(premium));

    async function emitTransactions(transactions: NativeTransaction[]): Promise<void> {
        for (const [, listener] of jest.mocked<StoreBillingModule>(nativeModule).addListener.mock.calls) {
            listener({ transactions });
        }
        await jest.advanceTimersByTimeAsync(0);
    }

    return { billing, nativeModule, premiumEvents, emitTransactions };
}

export function setUpAppStore() {
    return setUpBilling<jest.Mocked<AppStoreModule>>({
        ...createCommonMethods(),
        store: 'appStore',
        syncTransactions: jest.fn().mockResolvedValue('ok'),
    });
}

export function setUpGooglePlay() {
    return setUpBilling<jest.Mocked<GooglePlayModule>>({
        ...createCommonMethods(),
        store: 'googlePlay',
        isNetworkValidated: jest.fn().mockResolvedValue(true),
    });
}

export const STORES = [
    { storeName: 'App Store', setUpStore: setUpAppStore },
    { storeName: 'Google Play', setUpStore: setUpGooglePlay },
];
