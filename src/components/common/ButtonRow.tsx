import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

export function ButtonRow({ children }: PropsWithChildren): ReactElement {
    return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: 8 },
});
