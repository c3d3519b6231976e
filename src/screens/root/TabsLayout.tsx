import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '@/hooks/useLayout';

import { TabBar, TABS } from './TabBar';

export function TabsLayout(): ReactElement {
    const { width, height } = useLayout();
    const insets = useSafeAreaInsets();
    const isRail = width > height;
    // The tab bar already keeps clear of the safe area on its edge.
    const sceneInsets = isRail ? { ...insets, left: 0 } : { ...insets, bottom: 0 };
    return (
        <Tabs
            screenOptions={{ headerShown: false, tabBarPosition: isRail ? 'left' : 'bottom' }}
            tabBar={(props) => <TabBar {...props} isRail={isRail} />}
            screenLayout={({ children }) => <SafeAreaInsetsContext value={sceneInsets}>{children}</SafeAreaInsetsContext>}
        >
            {TABS.map(({ routeName }) => (
                <Tabs.Screen key={routeName} name={routeName} />
            ))}
        </Tabs>
    );
}
