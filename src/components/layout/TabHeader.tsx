import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '@/hooks/useLayout';

import { AppText } from '../common/AppText';
import { BrandMark } from '../common/BrandMark';
import { Row } from '../common/Row';
import { ContentColumn } from './ContentColumn';
import { NavyPanel } from './NavyPanel';

interface TabHeaderProps {
    /** Without one, the header shows the app's mark and name. */
    title?: string;
    /** Below the title on a portrait phone, and beside it elsewhere. */
    children?: ReactNode;
}

export function TabHeader({ title, children }: TabHeaderProps): ReactElement {
    const insets = useSafeAreaInsets();
    const { isWide } = useLayout();
    return (
        <NavyPanel style={{ paddingTop: insets.top }}>
            <ContentColumn style={[styles.content, isWide && styles.wide]}>
                <Row>
                    {title === undefined && <BrandMark size={36} />}
                    <AppText role="heading" variant="title">
                        {title ?? 'Moundside'}
                    </AppText>
                </Row>
                {children}
            </ContentColumn>
        </NavyPanel>
    );
}

const styles = StyleSheet.create({
    content: { minHeight: 68, justifyContent: 'center', paddingVertical: 12 },
    wide: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
