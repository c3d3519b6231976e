import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ContentColumn } from './ContentColumn';
import { NavyPanel } from './NavyPanel';

/** Continues the navy header at the top of scrolling content. */
export function HeroPanel({ children }: PropsWithChildren): ReactElement {
    return (
        <NavyPanel>
            <ContentColumn style={styles.content}>{children}</ContentColumn>
        </NavyPanel>
    );
}

const styles = StyleSheet.create({
    content: { gap: 12, paddingBottom: 16 },
});
