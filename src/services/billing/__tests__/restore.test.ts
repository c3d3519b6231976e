import { buildTransaction, NOW, setUpAppStore, setUpGooglePlay, STORES } from './billingFixtures';

beforeEach(() => {
    jest.useFakeTimers({ now: NOW });
});

describe.each(STORES)('restore on $storeName', ({ setUpStore }) => {
    it('grants Premium when the account owns it', async () => {
        const { billing, nativeModule, premiumEvents } = setUpStore();
        nativeModule.queryTransactions.mockResolvedValue([buildTransaction('purchased')]);

        await expect(billing.restore()).resolves.toMatchObject({ status: 'entitled' });
        expect(premiumEvents).toEqual([true]);
    });

    it('rejects on a query error without revoking', async () => {
        const { billing, nativeModule, premiumEvents } = setUpStore();
        nativeModule.queryTransactions.mockRejectedValueOnce(new Error('service unavailable'));

        await expect(billing.restore()).rejects.toThrow('service unavailable');
        expect(premiumEvents).toEqual([]);
    });
});

describe('restore results specific to the App Store', () => {
    it('resolves to cancelled when the user dismisses sign-in', async () => {
        const { billing, nativeModule, premiumEvents } = setUpAppStore();
        nativeModule.syncTransactions.mockResolvedValue('userCancelled');

        await expect(billing.restore()).resolves.toEqual({ status: 'cancelled' });
        expect(premiumEvents).toEqual([]);
    });

    it('rejects on a sync error without revoking', async () => {
        const { billing, nativeModule, premiumEvents } = setUpAppStore();
        nativeModule.syncTransactions.mockRejectedValueOnce(new Error('network error'));

        await expect(billing.restore()).rejects.toThrow('network error');
        expect(premiumEvents).toEqual([]);
    });

    it('resolves to notFound without revoking when there is no transaction', async () => {
        const { billing, premiumEvents } = setUpAppStore();

        await expect(billing.restore()).resolves.toEqual({ status: 'notFound' });
        expect(premiumEvents).toEqual([]);
    });

    it('resolves to notFound and revokes for a revoked transaction', async () => {
        const { billing, nativeModule, premiumEvents } = setUpAppStore();
        nativeModule.queryTransactions.mockResolvedValue([buildTransaction('revoked')]);

        await expect(billing.restore()).resolves.toEqual({ status: 'notFound' });
        expect(premiumEvents).toEqual([false]);
    });

    it('rejects an unverified transaction without revoking', async () => {
        const { billing, nativeModule, premiumEvents } = setUpAppStore();
        nativeModule.queryTransactions.mockResolvedValue([buildTransaction('unverified')]);

        await expect(billing.restore()).rejects.toThrow('state "unverified"');
        expect(premiumEvents).toEqual([]);
    });
});

describe('restore results specific to Google Play', () => {
    it('resolves to pending for a PENDING purchase', async () => {
        const { billing, nativeModule, premiumEvents } = setUpGooglePlay();
        nativeModule.queryTransactions.mockResolvedValue([buildTransaction('pending')]);

        await expect(billing.restore()).resolves.toEqual({ status: 'pending' });
        expect(premiumEvents).toEqual([]);
    });

    it('resolves to notFound and revokes when there is no purchase online', async () => {
        const { billing, premiumEvents } = setUpGooglePlay();

        await expect(billing.restore()).resolves.toEqual({ status: 'notFound' });
        expect(premiumEvents).toEqual([false]);
    });

    it('rejects without revoking when there is no purchase offline', async () => {
        const { billing, nativeModule, premiumEvents } = setUpGooglePlay();
        nativeModule.isNetworkValidated.mockResolvedValue(false);

        await expect(billing.restore()).rejects.toThrow('offline');
        expect(premiumEvents).toEqual([]);
    });

    it('rejects without revoking when there is no purchase and the product query fails', async () => {
        const { billing, nativeModule, premiumEvents } = setUpGooglePlay();
        nativeModule.queryProduct.mockRejectedValueOnce(new Error('service unavailable'));

        await expect(billing.restore()).rejects.toThrow('service unavailable');
        expect(premiumEvents).toEqual([]);
    });

    it('grants Premium from a cached purchase offline', async () => {
        const { billing, nativeModule } = setUpGooglePlay();
        nativeModule.isNetworkValidated.mockResolvedValue(false);
        nativeModule.queryTransactions.mockResolvedValue([buildTransaction('purchased')]);

        await expect(billing.restore()).resolves.toMatchObject({ status: 'entitled' });
    });

    it('rejects a purchase in an unspecified state without revoking', async () => {
        const { billing, nativeModule, premiumEvents } = setUpGooglePlay();
        nativeModule.queryTransactions.mockResolvedValue([buildTransaction('unspecified')]);

        await expect(billing.restore()).rejects.toThrow('state "unspecified"');
        expect(premiumEvents).toEqual([]);
    });
});
