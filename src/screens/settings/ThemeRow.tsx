import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/common/ListRow';
import { createOptions, SegmentedControl } from '@/components/common/SegmentedControl';
import type { ThemePreference } from '@/domain/types';
import { useLayout } from '@/hooks/useLayout';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { preferencesChanged, selectSettings } from '@/state/settings/settingsSlice';

const THEME_OPTIONS = createOptions<ThemePreference>({ system: 'Auto', light: 'Light', dark: 'Dark' });
/** Below this screen width, large text leaves no room for the control beside its title. */
const MIN_INLINE_WIDTH = 375;

export function ThemeRow(): ReactElement {
    const dispatch = useAppDispatch();
    const value = useAppSelector(selectSettings).theme;
    const isInline = useLayout().width >= MIN_INLINE_WIDTH;
    const control = (
        <SegmentedControl
            label="Theme"
            options={THEME_OPTIONS}
            value={value}
            onChange={(theme) => dispatch(preferencesChanged({ theme }))}
            isCompact={isInline}
        />
    );
    return (
        <>
            <ListRow icon="theme-light-dark" title="Theme">
                {isInline && control}
            </ListRow>
            {!isInline && <View style={styles.controlBelow}>{control}</View>}
        </>
    );
}

const styles = StyleSheet.create({
    controlBelow: { paddingBottom: 16 },
});
