import type { Services } from '@/services/types';

import { createAppStore, type AppStore } from '../store';
import { startAutosave } from './autosave';
import { DocumentStore } from './DocumentStore';
import { loadStoredState } from './loadStoredState';
import { WriteQueue } from './WriteQueue';

/** Creates a store that holds the stored data and saves its changes. Rejects when the storage cannot list its keys. */
export async function openAppStore(services: Services): Promise<AppStore> {
    const persistence = { documentStore: await DocumentStore.open(services.storage), writeQueue: new WriteQueue() };
    const store = createAppStore({ ...services, ...persistence }, await loadStoredState(persistence));
    startAutosave(store, persistence);
    return store;
}
