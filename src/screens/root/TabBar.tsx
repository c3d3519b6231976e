import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIcon, type IconName } from '@/components/common/AppIcon';
import { AppText } from '@/components/common/AppText';
import { Touchable } from '@/components/common/Touchable';
import { NavyPanel } from '@/components/layout/NavyPanel';
import { palette } from '@/styles/palette';
import { useColors } from '@/styles/theme';

interface TabBarProps extends BottomTabBarProps {
    /** In landscape the tabs form a rail on the left, which leaves the scarce height to the screen. */
    isRail: boolean;
}

interface Tab {
    routeName: string;
    label: string;
    icon: IconName;
}

export const TABS: Tab[] = [
    { routeName: 'index', label: 'Home', icon: 'home-variant' },
    { routeName: 'pitchers', label: 'Pitchers', icon: 'account-group' },
    { routeName: 'history', label: 'History', icon: 'history' },
    { routeName: 'settings', label: 'Settings', icon: 'cog' },
];

function TabContent({ label, icon, isSelected }: Tab & { isSelected: boolean }): ReactElement {
    const colors = useColors();
    const tone = isSelected ? 'text' : 'muted';
    return (
        <>
            <View collapsable={false} style={[styles.indicator, isSelected && { backgroundColor: colors.tonal }]}>
                <AppIcon name={icon} tone={tone} />
            </View>
            <AppText variant="strong" size={12} tone={tone}>
                {label}
            </AppText>
        </>
    );
}

export function TabBar({ state, navigation, insets, isRail }: TabBarProps): ReactElement {
    const colors = useColors();
    const tabs = TABS.map((tab) => {
        const isSelected = state.routes[state.index]?.name === tab.routeName;
        return (
            <Touchable
                key={tab.routeName}
                role="tab"
                aria-label={tab.label}
                aria-selected={isSelected}
                onPress={() => navigation.navigate(tab.routeName)}
                style={[styles.tab, !isRail && styles.barTab]}
            >
                <TabContent {...tab} isSelected={isSelected} />
            </Touchable>
        );
    });

    return isRail ? (
        <NavyPanel role="tablist" style={[styles.rail, { paddingLeft: insets.left }]}>
            {tabs}
        </NavyPanel>
    ) : (
        <View
            role="tablist"
            style={[styles.bar, { paddingBottom: insets.bottom, backgroundColor: colors.surface, borderColor: colors.outline }]}
        >
            {tabs}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', borderTopWidth: 1 },
    rail: { justifyContent: 'center', gap: 8, borderRightWidth: 1, borderColor: palette.navyOutline },
    tab: { alignItems: 'center', gap: 2, paddingHorizontal: 10, paddingVertical: 8 },
    barTab: { flex: 1 },
    indicator: { paddingHorizontal: 18, paddingVertical: 3, borderRadius: 16 },
});
