import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';

import { useServices } from '@/hooks/useServices';
import { openAppStore } from '@/state/persistence/openAppStore';
import type { AppStore } from '@/state/store';
import { FONT_ASSETS } from '@/styles/fontAssets';
import { palette } from '@/styles/palette';

import { AppNavigator } from './AppNavigator';
import { RecoveryScreen } from './RecoveryScreen';
import { ScreenErrorBoundary } from './ScreenErrorBoundary';

type Launch = { status: 'loading' | 'failed' } | { status: 'ready'; store: AppStore };

/** Stays behind the splash screen until the fonts and the stored data are loaded. */
export function RootLayout(): ReactElement {
    const services = useServices();
    const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
    const [launch, setLaunch] = useState<Launch>({ status: 'loading' });
    const canRender = areFontsLoaded || fontError !== null;

    useEffect(() => {
        if (launch.status !== 'loading') return;
        openAppStore(services).then(
            (store) => setLaunch({ status: 'ready', store }),
            () => setLaunch({ status: 'failed' }),
        );
    }, [services, launch.status]);

    return (
        <GestureHandlerRootView style={styles.root}>
            <StatusBar style="light" />
            {canRender && launch.status === 'ready' && (
                <Provider store={launch.store}>
                    <ScreenErrorBoundary isOutsideNavigator>
                        <AppNavigator />
                    </ScreenErrorBoundary>
                </Provider>
            )}
            {canRender && launch.status === 'failed' && (
                <RecoveryScreen
                    title="Couldn’t read your games"
                    message="The device’s storage did not answer. Nothing was changed or erased."
                    onRetry={() => setLaunch({ status: 'loading' })}
                />
            )}
        </GestureHandlerRootView>
    );
}

const styles = StyleSheet.create({
    root: { flex: 1, backgroundColor: palette.navy },
});
