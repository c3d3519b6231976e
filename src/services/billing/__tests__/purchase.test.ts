import { buildTransaction, NOW, setUpAppStore, setUpGooglePlay, STORES } from './billingFixtures';

beforeEach(() => {
    jest.useFakeTimers({ now: NOW });
});

describe.each(STORES)('getProduct on $storeName', ({ setUpStore }) => {
    it('returns the localized price', async () => {
        const { billing } = setUpStore();

        await expect(billing.getProduct()).resolves.toEqual({ productId: 'com.moundside.app.premium', price: '$4.99' });
    });

    it('rejects when the product is missing', async () => {
        const { billing, nativeModule } = setUpStore();
        nativeModule.queryProduct.mockResolvedValue(null);

        await expect(billing.getProduct()).rejects.toThrow('no product with ID com.moundside.app.premium');
    });
});

describe.each(STORES)('purchase on $storeName', ({ setUpStore }) => {
    it('resolves to the entitlement after payment', async () => {
        const { billing } = setUpStore();

        await expect(billing.purchase()).resolves.toEqual({
            status: 'entitled',
            entitlement: { premium: true, productId: 'com.moundside.app.premium', verifiedAt: '2027-05-01T18:00:00.000Z' },
        });
    });

    it('publishes the grant', async () => {
        const { billing, premiumEvents } = setUpStore();

        await billing.purchase();

        expect(premiumEvents).toEqual([true]);
    });

    it('finishes the transaction', async () => {
        const { billing, nativeModule } = setUpStore();

        await billing.purchase();

        expect(nativeModule.finishTransaction.mock.calls).toEqual([['transaction-1']]);
    });

    it('grants Premium when finishing the transaction fails', async () => {
        const { billing, nativeModule } = setUpStore();
        nativeModule.finishTransaction.mockRejectedValueOnce(new Error('network error'));

        await expect(billing.purchase()).resolves.toMatchObject({ status: 'entitled' });
    });

    it('resolves to cancelled when the user dismisses the payment sheet', async () => {
        const { billing, nativeModule, premiumEvents } = setUpStore();
        nativeModule.launchPurchase.mockResolvedValue({ code: 'userCancelled' });

        await expect(billing.purchase()).resolves.toEqual({ status: 'cancelled' });
        expect(premiumEvents).toEqual([]);
    });

    it('rejects on a store error without revoking', async () => {
        const { billing, nativeModule, premiumEvents } = setUpStore();
        nativeModule.launchPurchase.mockRejectedValueOnce(new Error('network error'));

        await expect(billing.purchase()).rejects.toThrow('network error');
        expect(premiumEvents).toEqual([]);
    });

    it('succeeds on a retry after a store error', async () => {
        const { billing, nativeModule } = setUpStore();
        nativeModule.launchPurchase.mockRejectedValueOnce(new Error('network error'));

        await expect(billing.purchase()).rejects.toThrow('network error');
        await expect(billing.purchase()).resolves.toMatchObject({ status: 'entitled' });
    });

    it('opens no payment sheet when the product is missing', async () => {
        const { billing, nativeModule } = setUpStore();
        nativeModule.queryProduct.mockResolvedValue(null);

        await expect(billing.purchase()).rejects.toThrow('no product');
        expect(nativeModule.launchPurchase).not.toHaveBeenCalled();
    });

    it('rejects a transaction for another product', async () => {
        const { billing, nativeModule, premiumEvents } = setUpStore();
        nativeModule.launchPurchase.mockResolvedValue({
            code: 'ok',
            transactions: [buildTransaction('purchased', { productId: 'other' })],
        });

        await expect(billing.purchase()).rejects.toThrow('no verified transaction');
        expect(premiumEvents).toEqual([]);
    });

    it('opens one payment sheet for overlapping calls', async () => {
        const { billing, nativeModule } = setUpStore();

        await Promise.all([billing.purchase(), billing.purchase()]);

        expect(nativeModule.launchPurchase.mock.calls).toEqual([['com.moundside.app.premium']]);
    });
});

describe('purchase results specific to the App Store', () => {
    it('resolves to pending for Ask to Buy', async () => {
        const { billing, nativeModule, premiumEvents } = setUpAppStore();
        nativeModule.launchPurchase.mockResolvedValue({ code: 'pending' });

        await expect(billing.purchase()).resolves.toEqual({ status: 'pending' });
        expect(premiumEvents).toEqual([]);
    });

    it('allows another purchase after a pending one', async () => {
        const { billing, nativeModule } = setUpAppStore();
        nativeModule.launchPurchase.mockResolvedValueOnce({ code: 'pending' });
        await billing.purchase();

        await expect(billing.purchase()).resolves.toMatchObject({ status: 'entitled' });
    });

    it('rejects an unverified transaction', async () => {
        const { billing, nativeModule, premiumEvents } = setUpAppStore();
        nativeModule.launchPurchase.mockResolvedValue({ code: 'ok', transactions: [buildTransaction('unverified')] });

        await expect(billing.purchase()).rejects.toThrow('no verified transaction');
        expect(premiumEvents).toEqual([]);
    });
});

describe('purchase results specific to Google Play', () => {
    it('resolves to pending for a PENDING purchase', async () => {
        const { billing, nativeModule, premiumEvents } = setUpGooglePlay();
        nativeModule.launchPurchase.mockResolvedValue({ code: 'ok', transactions: [buildTransaction('pending')] });

        await expect(billing.purchase()).resolves.toEqual({ status: 'pending' });
        expect(premiumEvents).toEqual([]);
    });

    it('does not acknowledge a PENDING purchase', async () => {
        const { billing, nativeModule } = setUpGooglePlay();
        nativeModule.launchPurchase.mockResolvedValue({ code: 'ok', transactions: [buildTransaction('pending')] });

        await billing.purchase();

        expect(nativeModule.finishTransaction.mock.calls).toEqual([]);
    });

    it('resolves ITEM_ALREADY_OWNED to entitled when a query finds the purchase', async () => {
        const { billing, nativeModule, premiumEvents } = setUpGooglePlay();
        nativeModule.launchPurchase.mockResolvedValue({ code: 'itemAlreadyOwned' });
        nativeModule.queryTransactions.mockResolvedValue([buildTransaction('purchased')]);

        await expect(billing.purchase()).resolves.toMatchObject({ status: 'entitled' });
        expect(premiumEvents).toEqual([true]);
    });

    it('resolves ITEM_ALREADY_OWNED to pending when a query finds a PENDING purchase', async () => {
        const { billing, nativeModule, premiumEvents } = setUpGooglePlay();
        nativeModule.launchPurchase.mockResolvedValue({ code: 'itemAlreadyOwned' });
        nativeModule.queryTransactions.mockResolvedValue([buildTransaction('pending')]);

        await expect(billing.purchase()).resolves.toEqual({ status: 'pending' });
        expect(premiumEvents).toEqual([]);
    });

    it('rejects ITEM_ALREADY_OWNED without revoking when a query finds nothing', async () => {
        const { billing, nativeModule, premiumEvents } = setUpGooglePlay();
        nativeModule.launchPurchase.mockResolvedValue({ code: 'itemAlreadyOwned' });

        await expect(billing.purchase()).rejects.toThrow('no verified transaction');
        expect(premiumEvents).toEqual([]);
    });
});
