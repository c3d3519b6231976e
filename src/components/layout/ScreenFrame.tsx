import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLUMN_WIDTH } from '@/styles/metrics';
import { useColors } from '@/styles/theme';

import { Fill } from '../common/Row';
import { ContentColumn, ContentWidthContext } from './ContentColumn';

interface ScreenFrameProps {
    header: ReactNode;
    /** The screen's main buttons. They stay in the thumb zone, above the keyboard and the home indicator. */
    footer?: ReactNode;
    contentWidth?: number;
    children: ReactNode;
}

export function ScreenFrame({ header, footer, contentWidth = COLUMN_WIDTH, children }: ScreenFrameProps): ReactElement {
    const colors = useColors();
    const insets = useSafeAreaInsets();
    return (
        <ContentWidthContext value={contentWidth}>
            {/* Android draws edge to edge and does not resize for the keyboard, so both platforms need the padding. */}
            <KeyboardAvoidingView behavior="padding" style={[styles.screen, { backgroundColor: colors.background }]}>
                {header}
                <Fill>{children}</Fill>
                {footer ? (
                    <ContentColumn style={[styles.footer, { paddingBottom: Math.max(insets.bottom, 12) }]}>{footer}</ContentColumn>
                ) : null}
            </KeyboardAvoidingView>
        </ContentWidthContext>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
    footer: { gap: 8, paddingTop: 8 },
});
