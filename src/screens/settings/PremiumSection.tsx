import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native-paper';

import { Badge } from '@/components/common/Badge';
import { ListRow } from '@/components/common/ListRow';
import { RowGroup } from '@/components/common/RowGroup';
import { Section } from '@/components/common/Section';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import { selectIsPremium } from '@/state/entitlement/entitlementSlice';
import { restorePremium, STORE_OUTCOME_MESSAGES } from '@/state/entitlement/entitlementThunks';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { noticeShown } from '@/state/notice/noticeSlice';

export function PremiumSection(): ReactElement {
    const dispatch = useAppDispatch();
    const isPremium = useAppSelector(selectIsPremium);
    const { isRunning, runTask } = useExclusiveTask();

    async function restorePurchases(): Promise<void> {
        const message = STORE_OUTCOME_MESSAGES[await dispatch(restorePremium())];
        if (message !== null) dispatch(noticeShown(message));
    }

    return (
        <Section title="Premium">
            <RowGroup>
                {isPremium ? (
                    <ListRow icon="star-circle" title="Moundside Premium">
                        <Badge label="Active" icon="check" tone="success" />
                    </ListRow>
                ) : (
                    <ListRow icon="star-circle" title="Get Premium" onPress={() => router.navigate('/paywall')} />
                )}
                <ListRow icon="restore" title="Restore purchases" onPress={() => runTask(restorePurchases)}>
                    {isRunning && <ActivityIndicator />}
                </ListRow>
            </RowGroup>
        </Section>
    );
}
