import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../common/AppText';
import { IconAction } from '../common/IconAction';
import { Fill } from '../common/Row';
import { goBack } from './navigation';
import { NavyPanel } from './NavyPanel';

interface StackHeaderProps {
    title?: string;
    /** Shows a close button in place of the back arrow. */
    isModal?: boolean;
    /** Actions at the end of the bar. */
    children?: ReactNode;
}

const STACK_HEADER_HEIGHT = 48;

export function StackHeader({ title, isModal, children }: StackHeaderProps): ReactElement {
    const { top, left, right } = useSafeAreaInsets();
    return (
        <NavyPanel
            style={[
                styles.bar,
                { height: top + STACK_HEADER_HEIGHT, paddingTop: top, paddingLeft: left + 4, paddingRight: right + 8 },
            ]}
        >
            <IconAction icon={isModal ? 'close' : 'chevron-left'} label={isModal ? 'Close' : 'Back'} onPress={goBack} />
            <Fill>
                {title !== undefined && (
                    <AppText role="heading" variant="heading" numberOfLines={1}>
                        {title}
                    </AppText>
                )}
            </Fill>
            {children}
        </NavyPanel>
    );
}

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', alignItems: 'center' },
});
