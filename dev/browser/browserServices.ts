import AsyncStorage from '@react-native-async-storage/async-storage';

import { createDeviceServices } from '@/services/deviceServices';
import type { BackButton, FilePicker, KeyValueStorage, Services } from '@/services/types';

import { createFakeBilling, FAKE_BILLING_MODES, type FakeBilling } from '../fakeBilling';
import { hasUserData, seedSampleData } from '../sample/seedSampleData';
import { createIndexedDbStorage, STORAGE_CHOICE_KEY } from './indexedDbStorage';
import { browserSharing } from './sharePreview';

const PAYMENT_DELAY_MS = 400;
/** What fits the 5 MB of localStorage, which backs AsyncStorage in a browser, with room left to play. */
const MAX_LOCAL_STORAGE_GAMES = 40;

const filePicker: FilePicker = {
    pickFile: () =>
        new Promise((resolve) => {
            const input = Object.assign(document.createElement('input'), { type: 'file' });
            input.addEventListener('cancel', () => resolve(null));
            input.addEventListener('change', () => {
                const file = input.files?.[0];
                resolve(file ? { sizeBytes: file.size, readText: () => file.text() } : null);
            });
            input.click();
        }),
};

/** The Escape key stands in for Android's back button. */
const backButton: BackButton = {
    interceptPress(handler) {
        function handleKey(event: KeyboardEvent): void {
            if (event.key === 'Escape') handler();
        }
        document.addEventListener('keydown', handleKey, true);
        return () => document.removeEventListener('keydown', handleKey, true);
    },
};

function chooseStorage(sampleGameCount: number): KeyValueStorage {
    if (sampleGameCount > MAX_LOCAL_STORAGE_GAMES && !hasUserData(Object.keys(localStorage)))
        localStorage.setItem(STORAGE_CHOICE_KEY, 'true');
    return localStorage.getItem(STORAGE_CHOICE_KEY) ? createIndexedDbStorage() : AsyncStorage;
}

async function applyQuery(query: URLSearchParams, services: Services, billing: FakeBilling): Promise<void> {
    billing.setMode(FAKE_BILLING_MODES.find((mode) => mode === query.get('billing')) ?? 'succeed');
    if (query.has('sample')) await seedSampleData(services, billing, Number(query.get('sample')));
    if (query.has('premium')) await billing.grantPurchase();
    if (query.has('refund')) await billing.refundPurchase();
}

/** The device services, with the fake store and stand-ins for what a browser lacks. The URL's query controls them. */
export function createBrowserServices(): Services {
    const query = new URLSearchParams(location.search);
    const billing = createFakeBilling(AsyncStorage, PAYMENT_DELAY_MS);
    const storage = chooseStorage(Number(query.get('sample')));
    const services: Services = {
        ...createDeviceServices(billing),
        storage,
        sharing: browserSharing,
        filePicker,
        backButton,
        announceMessage: () => undefined,
        display: { setPortraitLock: () => undefined, keepAwake: () => () => undefined },
    };
    const queryApplied = applyQuery(query, services, billing);
    // The app's first read is `getAllKeys`, so its launch waits for the sample data.
    return { ...services, storage: { ...storage, getAllKeys: () => queryApplied.then(() => storage.getAllKeys()) } };
}
