import { createStoreBilling } from '../storeBilling';

describe('without the native module', () => {
    it.each(['getProduct', 'purchase', 'restore', 'refreshEntitlement'] as const)('rejects %s', async (methodName) => {
        const billing = createStoreBilling(null);

        await expect(billing[methodName]()).rejects.toThrow('not linked into this build');
    });

    it('accepts and removes a listener', () => {
        const unsubscribe = createStoreBilling(null).onEntitlementChange(jest.fn());

        expect(unsubscribe).not.toThrow();
    });
});
