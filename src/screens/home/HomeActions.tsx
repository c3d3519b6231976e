import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ActionButton } from '@/components/common/ActionButton';
import { ButtonRow } from '@/components/common/ButtonRow';
import { useLayout } from '@/hooks/useLayout';

export function HomeActions(): ReactElement {
    const { isWide } = useLayout();
    const newGameButton = (
        <ActionButton
            label="New game"
            icon="plus"
            flex={isWide ? 4 : undefined}
            onPress={() => router.navigate('/game/new')}
            testID="home-new-game"
        />
    );
    return (
        <>
            {!isWide && newGameButton}
            <ButtonRow>
                <ActionButton
                    label="Bullpen session"
                    icon="baseball"
                    variant="secondary"
                    flex={3.7}
                    onPress={() => router.navigate('/bullpen/new')}
                    testID="home-bullpen"
                />
                <ActionButton
                    label="Radar"
                    icon="speedometer"
                    variant="secondary"
                    flex={2}
                    onPress={() => router.navigate('/radar')}
                    testID="home-radar"
                />
                {isWide && newGameButton}
            </ButtonRow>
        </>
    );
}
