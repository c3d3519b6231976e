import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { Notices } from '@/components/overlays/Notices';
import { OverlayHost } from '@/components/overlays/OverlayHost';
import { useAppSelector } from '@/state/hooks';
import { selectSettings } from '@/state/settings/settingsSlice';
import { DARK_THEME, LIGHT_THEME } from '@/styles/theme';

import { AppEffects } from './AppEffects';
import { ScreenErrorBoundary } from './ScreenErrorBoundary';

// A back swipe must not leave a game in progress, and a relaunch opens it without showing Home first.
const LIVE_ROUTE_NAMES = ['game/[gameId]', 'bullpen/[gameId]'];

function renderScreenLayout({ route, children }: { route: { name: string }; children: ReactElement }): ReactElement {
    return (
        <ScreenErrorBoundary>
            <OverlayHost allowsBackSwipe={!LIVE_ROUTE_NAMES.includes(route.name)}>{children}</OverlayHost>
        </ScreenErrorBoundary>
    );
}

export function AppNavigator(): ReactElement {
    const preference = useAppSelector((state) => selectSettings(state).theme);
    const systemScheme = useColorScheme();
    const isDark = (preference === 'system' ? systemScheme : preference) === 'dark';
    const theme = isDark ? DARK_THEME : LIGHT_THEME;
    return (
        <PaperProvider theme={theme}>
            <Stack
                screenOptions={{ headerShown: false, contentStyle: { backgroundColor: theme.appColors.background } }}
                screenLayout={renderScreenLayout}
            >
                <Stack.Screen name="(tabs)" />
                {LIVE_ROUTE_NAMES.map((name) => (
                    <Stack.Screen key={name} name={name} options={{ animation: 'none' }} />
                ))}
                <Stack.Screen name="radar" options={{ fullScreenGestureEnabled: false }} />
                <Stack.Screen name="paywall" options={{ animation: 'slide_from_bottom' }} />
            </Stack>
            <Notices />
            <AppEffects />
        </PaperProvider>
    );
}
