import { withStoreTimeout } from '../storeTimeout';
import { buildTransaction, NOW, resolveAfter, setUpAppStore, setUpGooglePlay, STORES } from './billingFixtures';

beforeEach(() => {
    jest.useFakeTimers({ now: NOW });
});

describe('withStoreTimeout', () => {
    it('resolves to a result that arrives after 14,999 ms', async () => {
        const result = withStoreTimeout(resolveAfter(14_999, 'result'));

        await jest.advanceTimersByTimeAsync(14_999);

        await expect(result).resolves.toBe('result');
    });

    it('clears its timer when the promise rejects', async () => {
        await expect(withStoreTimeout(Promise.reject(new Error('network error')))).rejects.toThrow('network error');

        expect(jest.getTimerCount()).toBe(0);
    });
});

describe.each(STORES)('the timeout on $storeName', ({ setUpStore }) => {
    it('rejects getProduct after 15 s', async () => {
        const { billing, nativeModule } = setUpStore();
        nativeModule.queryProduct.mockReturnValueOnce(
            resolveAfter(20_000, { productId: 'com.moundside.app.premium', price: '$4.99' }),
        );
        const onError = jest.fn();

        billing.getProduct().catch(onError);
        await jest.advanceTimersByTimeAsync(15_000);

        expect(onError).toHaveBeenCalledWith(new Error('Store request timed out after 15000 ms.'));
    });

    it('rejects restore after 15 s', async () => {
        const { billing, nativeModule } = setUpStore();
        nativeModule.queryTransactions.mockReturnValueOnce(resolveAfter(20_000, []));
        const onError = jest.fn();

        billing.restore().catch(onError);
        await jest.advanceTimersByTimeAsync(15_000);

        expect(onError).toHaveBeenCalledWith(new Error('Store request timed out after 15000 ms.'));
    });

    it('rejects refreshEntitlement after 15 s without revoking', async () => {
        const { billing, nativeModule, premiumEvents } = setUpStore();
        nativeModule.queryTransactions.mockReturnValueOnce(resolveAfter(20_000, []));
        const onError = jest.fn();

        billing.refreshEntitlement().catch(onError);
        await jest.advanceTimersByTimeAsync(15_000);

        expect(onError).toHaveBeenCalledWith(new Error('Store request timed out after 15000 ms.'));
        expect(premiumEvents).toEqual([]);
    });

    it('prevents a late product query from opening the payment sheet', async () => {
        const { billing, nativeModule } = setUpStore();
        nativeModule.queryProduct.mockReturnValueOnce(
            resolveAfter(20_000, { productId: 'com.moundside.app.premium', price: '$4.99' }),
        );
        const onError = jest.fn();

        billing.purchase().catch(onError);
        await jest.advanceTimersByTimeAsync(20_000);

        expect(onError).toHaveBeenCalledWith(new Error('Store request timed out after 15000 ms.'));
        expect(nativeModule.launchPurchase).not.toHaveBeenCalled();
    });

    it('does not cover the payment sheet', async () => {
        const { billing, nativeModule } = setUpStore();
        nativeModule.launchPurchase.mockReturnValueOnce(
            resolveAfter(600_000, { code: 'ok', transactions: [buildTransaction('purchased')] }),
        );

        const purchase = billing.purchase();
        await jest.advanceTimersByTimeAsync(600_000);

        await expect(purchase).resolves.toMatchObject({ status: 'entitled' });
    });

    it('does not discard a late grant', async () => {
        const { billing, nativeModule, premiumEvents } = setUpStore();
        nativeModule.queryTransactions.mockReturnValueOnce(resolveAfter(20_000, [buildTransaction('purchased')]));
        const onError = jest.fn();

        billing.restore().catch(onError);
        await jest.advanceTimersByTimeAsync(20_000);

        expect(onError).toHaveBeenCalledTimes(1);
        expect(premiumEvents).toEqual([true]);
    });
});

describe('timeout behavior specific to the App Store', () => {
    it('does not cover the sign-in sheet', async () => {
        const { billing, nativeModule } = setUpAppStore();
        nativeModule.syncTransactions.mockReturnValueOnce(resolveAfter(600_000, 'ok'));
        nativeModule.queryTransactions.mockResolvedValue([buildTransaction('purchased')]);

        const restore = billing.restore();
        await jest.advanceTimersByTimeAsync(600_000);

        await expect(restore).resolves.toMatchObject({ status: 'entitled' });
    });

    it('does not discard a late revocation', async () => {
        const { billing, nativeModule, premiumEvents } = setUpAppStore();
        nativeModule.queryTransactions.mockReturnValueOnce(resolveAfter(20_000, [buildTransaction('revoked')]));
        const onError = jest.fn();

        billing.refreshEntitlement().catch(onError);
        await jest.advanceTimersByTimeAsync(20_000);

        expect(onError).toHaveBeenCalledTimes(1);
        expect(premiumEvents).toEqual([false]);
    });
});

describe('the query after ITEM_ALREADY_OWNED', () => {
    it('times out after 15 s', async () => {
        const { billing, nativeModule } = setUpGooglePlay();
        nativeModule.launchPurchase.mockResolvedValue({ code: 'itemAlreadyOwned' });
        nativeModule.queryTransactions.mockReturnValueOnce(resolveAfter(20_000, [buildTransaction('purchased')]));
        const onError = jest.fn();

        billing.purchase().catch(onError);
        await jest.advanceTimersByTimeAsync(15_000);

        expect(onError).toHaveBeenCalledWith(new Error('Store request timed out after 15000 ms.'));
    });

    it('applies a late grant', async () => {
        const { billing, nativeModule, premiumEvents } = setUpGooglePlay();
        nativeModule.launchPurchase.mockResolvedValue({ code: 'itemAlreadyOwned' });
        nativeModule.queryTransactions.mockReturnValueOnce(resolveAfter(20_000, [buildTransaction('purchased')]));
        const onError = jest.fn();

        billing.purchase().catch(onError);
        await jest.advanceTimersByTimeAsync(20_000);

        expect(onError).toHaveBeenCalledTimes(1);
        expect(premiumEvents).toEqual([true]);
    });
});
