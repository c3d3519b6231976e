import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { ServicesContext } from '@/hooks/useServices';
import type { Services } from '@/services/types';

const routeContext = require.context('../../../app', true, /\.tsx$/);

/** Each entry point calls this once, with the services that the app is to use. */
export function registerApp(services: Services): void {
    preventAutoHideAsync();
    registerRootComponent(() => (
        <ServicesContext value={services}>
            <ExpoRoot context={routeContext} />
        </ServicesContext>
    ));
}
