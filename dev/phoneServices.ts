import AsyncStorage from '@react-native-async-storage/async-storage';
import { DevSettings } from 'react-native';

import { createDeviceServices } from '@/services/deviceServices';
import type { Services } from '@/services/types';

import { createFakeBilling, FAKE_BILLING_MODES } from './fakeBilling';
import { seedSampleData } from './sample/seedSampleData';

const SAMPLE_GAME_COUNT = 20;

/** The real device services with the fake store, which the dev menu controls. */
export function createPhoneServices(): Services {
    const billing = createFakeBilling(AsyncStorage);
    const services = createDeviceServices(billing);

    DevSettings.addMenuItem(`Seed ${SAMPLE_GAME_COUNT} sample games`, async () => {
        await seedSampleData(services, billing, SAMPLE_GAME_COUNT);
        DevSettings.reload();
    });
    for (const mode of FAKE_BILLING_MODES) DevSettings.addMenuItem(`Fake store: ${mode}`, () => billing.setMode(mode));
    DevSettings.addMenuItem('Fake store: grant Premium', billing.grantPurchase);
    DevSettings.addMenuItem('Fake store: refund', billing.refundPurchase);
    return services;
}
