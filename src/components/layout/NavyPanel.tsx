import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { ThemeProvider } from 'react-native-paper';

import { palette } from '@/styles/palette';
import { NAVY_THEME } from '@/styles/theme';

/** A navy view whose descendants take the navy color scheme, in the light theme too. */
export function NavyPanel({ style, ...viewProps }: ViewProps): ReactElement {
    return (
        <ThemeProvider theme={NAVY_THEME}>
            <View style={[styles.panel, style]} {...viewProps} />
        </ThemeProvider>
    );
}

const styles = StyleSheet.create({
    panel: { backgroundColor: palette.navy },
});
