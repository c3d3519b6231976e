import { fireEvent } from '@testing-library/react-native';

import { advanceTime, getControl, launchApp, pressControls, renderApp, screen } from '@test/app';
import { createTestServices, PREMIUM } from '@test/testServices';

import type { FakeBillingMode } from '../../../../dev/fakeBilling';

const BUY = 'Buy for $4.99';
const UNAVAILABLE = 'Store unavailable, try later';
const SUCCESS = 'Premium is active. Thank you!';

function openPaywall(mode: FakeBillingMode = 'succeed') {
    const services = createTestServices();
    services.billing.setMode(mode);
    return renderApp(services, '/paywall');
}

describe('the price', () => {
    it('is loading for up to 15 s', async () => {
        await openPaywall('slow');
        await advanceTime(14_900);

        expect(getControl('Getting the price…')).toBeBusy();
    });

    it('times out after 15 s', async () => {
        await openPaywall('slow');
        await advanceTime(15_000);

        expect(screen.getByText(UNAVAILABLE)).toBeVisible();
    });

    it('loads on a retry once the store is back', async () => {
        const { billing } = await openPaywall('unreachable');
        billing.setMode('succeed');
        await pressControls('Try again');

        expect(getControl(BUY)).toBeVisible();
    });
});

describe('Buy', () => {
    it('confirms a purchase', async () => {
        await openPaywall();
        await pressControls(BUY);

        expect(screen.getByText(SUCCESS)).toBeVisible();
    });

    it('buys once on a double tap', async () => {
        const purchase = jest.spyOn((await openPaywall()).billing, 'purchase');
        fireEvent.press(screen.getByTestId('paywall-buy'));
        fireEvent.press(screen.getByTestId('paywall-buy'));
        await advanceTime();

        expect(purchase).toHaveBeenCalledTimes(1);
    });

    it('waits without a timeout while the payment sheet is up', async () => {
        jest.spyOn((await openPaywall()).billing, 'purchase').mockReturnValue(new Promise(() => undefined));
        await pressControls(BUY);
        await advanceTime(20_000);

        expect(getControl('Buying…')).toBeBusy();
    });

    it('says nothing after a cancellation', async () => {
        await openPaywall('cancel');
        await pressControls(BUY);

        expect(getControl(BUY)).toBeEnabled();
        expect(screen.queryByRole('alert')).toBeNull();
    });

    it('says that a pending purchase waits for approval', async () => {
        await openPaywall('pending');
        await pressControls(BUY);

        expect(screen.getByText(/^Waiting for approval/)).toBeVisible();
    });

    it('unlocks when a pending purchase is approved', async () => {
        const { billing } = await openPaywall('pending');
        await pressControls(BUY);
        billing.grantPurchase();
        await advanceTime();

        expect(screen.getByText(SUCCESS)).toBeVisible();
    });

    it('says when the store fails during the purchase', async () => {
        (await openPaywall()).billing.setMode('unreachable');
        await pressControls(BUY);

        expect(screen.getByText(UNAVAILABLE)).toBeVisible();
    });
});

describe('the Paywall', () => {
    it('says when there is nothing to restore', async () => {
        await openPaywall();
        await pressControls('Restore');

        expect(screen.getByText(/^Nothing to restore/)).toBeVisible();
    });

    it('tells a Premium user that they already have it', async () => {
        await launchApp(PREMIUM, '/paywall');

        expect(screen.getByText('You already have Premium.')).toBeVisible();
    });
});
