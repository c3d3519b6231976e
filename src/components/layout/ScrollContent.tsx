import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SCREEN_PADDING } from '@/styles/metrics';

import { ContentColumn } from './ContentColumn';

interface ScrollContentProps {
    /** Full-width content above the column. */
    hero?: ReactNode;
    children: ReactNode;
}

export function ScrollContent({ hero, children }: ScrollContentProps): ReactElement {
    return (
        <ScrollView keyboardShouldPersistTaps="handled" bounces={hero === undefined}>
            {hero}
            <ContentColumn style={styles.content}>{children}</ContentColumn>
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    content: { gap: 16, paddingVertical: SCREEN_PADDING },
});
