import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { ButtonRow } from '@/components/common/ButtonRow';
import { StatusMessage } from '@/components/common/StatusMessage';
import { NavyPanel } from '@/components/layout/NavyPanel';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { TabHeader } from '@/components/layout/TabHeader';

interface RecoveryScreenProps {
    title?: string;
    message?: string;
    onRetry: () => void;
    onGoHome?: () => void;
}

export function RecoveryScreen({
    title = 'Something went wrong',
    message = 'This screen couldn’t be shown. Your games and pitch counts are still there.',
    onRetry,
    onGoHome,
}: RecoveryScreenProps): ReactElement {
    useEffect(() => {
        hideSplashScreen();
    }, []);

    const footer = (
        <ButtonRow>
            {onGoHome && <ActionButton label="Go to Home" variant="secondary" flex={1} onPress={onGoHome} />}
            <ActionButton label="Try again" flex={1} onPress={onRetry} />
        </ButtonRow>
    );
    return (
        <NavyPanel style={StyleSheet.absoluteFill}>
            <ScreenFrame header={<TabHeader />} footer={footer}>
                <StatusMessage icon="lifebuoy" title={title} message={message} />
            </ScreenFrame>
        </NavyPanel>
    );
}
