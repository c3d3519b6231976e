import { buildTransaction, NOW, resolveAfter, setUpAppStore, setUpGooglePlay, STORES } from './billingFixtures';

beforeEach(() => {
    jest.useFakeTimers({ now: NOW });
});

describe.each(STORES)('refreshEntitlement on $storeName', ({ setUpStore }) => {
    it('publishes a purchase that it finds', async () => {
        const { billing, nativeModule, premiumEvents } = setUpStore();
        nativeModule.queryTransactions.mockResolvedValue([buildTransaction('purchased')]);

        await billing.refreshEntitlement();

        expect(premiumEvents).toEqual([true]);
    });

    it('rejects on a query error without revoking', async () => {
        const { billing, nativeModule, premiumEvents } = setUpStore();
        nativeModule.queryTransactions.mockRejectedValueOnce(new Error('service disconnected'));

        await expect(billing.refreshEntitlement()).rejects.toThrow('service disconnected');
        expect(premiumEvents).toEqual([]);
    });

    it('retries a transaction that failed to finish', async () => {
        const { billing, nativeModule } = setUpStore();
        nativeModule.finishTransaction.mockRejectedValueOnce(new Error('network error'));
        await billing.purchase();
        nativeModule.queryTransactions.mockResolvedValue([buildTransaction('purchased')]);

        await billing.refreshEntitlement();

        expect(nativeModule.finishTransaction.mock.calls).toEqual([['transaction-1'], ['transaction-1']]);
    });
});

describe('refreshEntitlement behavior specific to the App Store', () => {
    it('does not prompt for sign-in', async () => {
        const { billing, nativeModule } = setUpAppStore();

        await billing.refreshEntitlement();

        expect(nativeModule.syncTransactions).not.toHaveBeenCalled();
    });

    it('does not revoke when there is no transaction', async () => {
        const { billing, premiumEvents } = setUpAppStore();

        await billing.refreshEntitlement();

        expect(premiumEvents).toEqual([]);
    });

    it('does not finish an unverified transaction', async () => {
        const { billing, nativeModule } = setUpAppStore();
        nativeModule.queryTransactions.mockResolvedValue([buildTransaction('unverified')]);

        await expect(billing.refreshEntitlement()).rejects.toThrow('state "unverified"');
        expect(nativeModule.finishTransaction.mock.calls).toEqual([]);
    });
});

describe('refreshEntitlement behavior specific to Google Play', () => {
    it('publishes a revocation when there is no purchase online', async () => {
        const { billing } = setUpGooglePlay();
        const listener = jest.fn();
        billing.onEntitlementChange(listener);

        await billing.refreshEntitlement();

        expect(listener).toHaveBeenCalledWith({
            premium: false,
            productId: 'com.moundside.app.premium',
            verifiedAt: '2027-05-01T18:00:00.000Z',
        });
    });

    it('does not acknowledge an acknowledged purchase', async () => {
        const { billing, nativeModule } = setUpGooglePlay();
        nativeModule.queryTransactions.mockResolvedValue([buildTransaction('purchased', { isAcknowledged: true })]);

        await billing.refreshEntitlement();

        expect(nativeModule.finishTransaction.mock.calls).toEqual([]);
    });

    it('does not acknowledge a PENDING purchase', async () => {
        const { billing, nativeModule } = setUpGooglePlay();
        nativeModule.queryTransactions.mockResolvedValue([buildTransaction('pending', { isAcknowledged: false })]);

        await billing.refreshEntitlement();

        expect(nativeModule.finishTransaction.mock.calls).toEqual([]);
    });
});

describe.each(STORES)('a transaction update on $storeName', ({ setUpStore }) => {
    it('grants Premium', async () => {
        const { premiumEvents, emitTransactions } = setUpStore();

        await emitTransactions([buildTransaction('purchased')]);

        expect(premiumEvents).toEqual([true]);
    });

    it('finishes the transaction', async () => {
        const { nativeModule, emitTransactions } = setUpStore();

        await emitTransactions([buildTransaction('purchased')]);

        expect(nativeModule.finishTransaction.mock.calls).toEqual([['transaction-1']]);
    });

    it('is ignored for another product', async () => {
        const { premiumEvents, emitTransactions } = setUpStore();

        await emitTransactions([buildTransaction('purchased', { productId: 'other' })]);

        expect(premiumEvents).toEqual([]);
    });

    it('does not reach a listener that has unsubscribed', async () => {
        const { billing, emitTransactions } = setUpStore();
        const listener = jest.fn();
        const unsubscribe = billing.onEntitlementChange(listener);
        unsubscribe();

        await emitTransactions([buildTransaction('purchased')]);

        expect(listener).not.toHaveBeenCalled();
    });
});

describe('an App Store refund update', () => {
    it('revokes Premium', async () => {
        const { nativeModule, premiumEvents, emitTransactions } = setUpAppStore();
        nativeModule.queryTransactions.mockResolvedValue([buildTransaction('revoked')]);

        await emitTransactions([buildTransaction('revoked')]);

        expect(premiumEvents).toEqual([false]);
    });

    it('revokes Premium when the cache still lists the transaction as purchased', async () => {
        const { nativeModule, premiumEvents, emitTransactions } = setUpAppStore();
        nativeModule.queryTransactions.mockResolvedValue([buildTransaction('purchased')]);

        await emitTransactions([buildTransaction('revoked')]);

        expect(premiumEvents).toEqual([false]);
    });

    it('keeps Premium when another transaction entitles the user', async () => {
        const { nativeModule, premiumEvents, emitTransactions } = setUpAppStore();
        nativeModule.queryTransactions.mockResolvedValue([buildTransaction('purchased', { id: 'transaction-2' })]);

        await emitTransactions([buildTransaction('revoked')]);

        expect(premiumEvents).toEqual([true]);
    });

    it('finishes the revoked transaction', async () => {
        const { nativeModule, emitTransactions } = setUpAppStore();

        await emitTransactions([buildTransaction('revoked')]);

        expect(nativeModule.finishTransaction.mock.calls).toEqual([['transaction-1']]);
    });

    it('is ignored when unverified', async () => {
        const { premiumEvents, emitTransactions } = setUpAppStore();

        await emitTransactions([buildTransaction('unverified')]);

        expect(premiumEvents).toEqual([]);
    });
});

describe('a query that started before the latest grant', () => {
    it('does not revoke', async () => {
        const { billing, nativeModule, premiumEvents } = setUpGooglePlay();
        nativeModule.queryTransactions.mockReturnValueOnce(resolveAfter(1_000, []));
        const refresh = billing.refreshEntitlement();

        await billing.purchase();
        await jest.advanceTimersByTimeAsync(1_000);
        await refresh;

        expect(premiumEvents).toEqual([true]);
    });

    it('does not revoke when the grant arrives during the online check', async () => {
        const { billing, nativeModule, premiumEvents, emitTransactions } = setUpGooglePlay();
        nativeModule.queryProduct.mockReturnValueOnce(
            resolveAfter(1_000, { productId: 'com.moundside.app.premium', price: '$4.99' }),
        );
        const refresh = billing.refreshEntitlement();
        await jest.advanceTimersByTimeAsync(500);

        await emitTransactions([buildTransaction('purchased')]);
        await jest.advanceTimersByTimeAsync(500);
        await refresh;

        expect(premiumEvents).toEqual([true]);
    });

    it('resolves restore to that grant', async () => {
        const { billing, nativeModule, emitTransactions } = setUpGooglePlay();
        nativeModule.queryTransactions.mockReturnValueOnce(resolveAfter(1_000, []));
        const restore = billing.restore();

        await emitTransactions([buildTransaction('purchased')]);
        await jest.advanceTimersByTimeAsync(1_000);

        await expect(restore).resolves.toMatchObject({ status: 'entitled' });
    });
});

describe('a query that started after the latest grant', () => {
    it('revokes when the purchase is absent', async () => {
        const { billing, premiumEvents } = setUpGooglePlay();
        await billing.purchase();

        await billing.refreshEntitlement();

        expect(premiumEvents).toEqual([true, false]);
    });
});
