import { createContext, useContext, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLUMN_WIDTH, SCREEN_PADDING } from '@/styles/metrics';

/** Lets a screen's header, content and footer line up. */
export const ContentWidthContext = createContext(COLUMN_WIDTH);

/** Centers its children in a column of bounded width, inside the screen padding and the side safe areas. */
export function ContentColumn({ style, ...viewProps }: ViewProps): ReactElement {
    const { left, right } = useSafeAreaInsets();
    const contentWidth = useContext(ContentWidthContext);
    const bounds = {
        maxWidth: contentWidth + left + right,
        paddingLeft: SCREEN_PADDING + left,
        paddingRight: SCREEN_PADDING + right,
    };
    return <View style={[styles.column, bounds, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
    column: { width: '100%', alignSelf: 'center' },
});
