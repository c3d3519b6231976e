import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { AppIcon, type IconName } from '@/components/common/AppIcon';
import { AppText } from '@/components/common/AppText';
import { BrandMark } from '@/components/common/BrandMark';
import { ListRow } from '@/components/common/ListRow';
import { RowGroup } from '@/components/common/RowGroup';
import { ContentColumn } from '@/components/layout/ContentColumn';
import { goBack } from '@/components/layout/navigation';
import { NavyPanel } from '@/components/layout/NavyPanel';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { StackHeader } from '@/components/layout/StackHeader';
import { FREE_SAVED_GAME_LIMIT, type PremiumFeature } from '@/domain/freeTier';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLayout } from '@/hooks/useLayout';
import { selectIsPremium } from '@/state/entitlement/entitlementSlice';
import { useAppSelector } from '@/state/hooks';
import { GRID_WIDTH } from '@/styles/metrics';

import { PurchaseActions } from './PurchaseActions';

interface FeatureText {
    feature: PremiumFeature;
    icon: IconName;
    title: string;
    description: string;
    /** The Paywall's subtitle when this feature opened it. */
    lead: string;
}

const FEATURES: FeatureText[] = [
    {
        feature: 'multiplePitchers',
        icon: 'account-group',
        title: 'Every pitcher in the game',
        description: 'Relievers and the other team’s, too',
        lead: 'Naming a second pitcher is Premium. “No named pitcher” takes yours out for free.',
    },
    {
        feature: 'unlimitedGames',
        icon: 'infinity',
        title: 'Unlimited games and sessions',
        description: `Free keeps ${FREE_SAVED_GAME_LIMIT}`,
        lead: `You’ve used your ${FREE_SAVED_GAME_LIMIT} free games. Keep the whole season.`,
    },
    {
        feature: 'velocityHistory',
        icon: 'chart-line',
        title: 'Velocity history',
        description: 'See every timed pitch on a graph',
        lead: 'Watch each pitcher’s speed grow, outing by outing.',
    },
    {
        feature: 'teamCustomization',
        icon: 'palette',
        title: 'Team names and colors',
        description: 'On the scoreboard and in reports',
        lead: 'Put your own teams on the scoreboard.',
    },
];

const PAYWALL_WIDTH = 520;
/** Below this screen height, the mark is hidden to fit the feature list. */
const MARK_MIN_HEIGHT = 600;
const SUCCESS_DISPLAY_MS = 1200;

export function PaywallScreen(): ReactElement {
    const params = useLocalSearchParams<{ feature?: PremiumFeature }>();
    const { height, isShort, isLandscapePhone } = useLayout();
    const isPremium = useAppSelector(selectIsPremium);
    const [wasPremiumAtOpen] = useState(isPremium);
    const isJustUnlocked = isPremium && !wasPremiumAtOpen;
    const leadFeature = FEATURES.find(({ feature }) => feature === params.feature);
    const features = leadFeature ? [leadFeature, ...FEATURES.filter((text) => text !== leadFeature)] : FEATURES;

    useFocusEffect(
        useCallback(() => {
            if (!isJustUnlocked) return;
            const timer = setTimeout(goBack, SUCCESS_DISPLAY_MS);
            return () => clearTimeout(timer);
        }, [isJustUnlocked]),
    );

    function getSubtitle(): string {
        if (isJustUnlocked) return 'Premium is active. Thank you!';
        if (isPremium) return 'You already have Premium.';
        return leadFeature?.lead ?? 'Your whole staff, all season.';
    }

    useAnnouncement(getSubtitle());

    return (
        <NavyPanel style={styles.fill}>
            <ScreenFrame
                header={<StackHeader isModal />}
                footer={isPremium ? <ActionButton label="Continue" onPress={goBack} /> : <PurchaseActions />}
                contentWidth={isLandscapePhone ? GRID_WIDTH : PAYWALL_WIDTH}
            >
                <ScrollView contentContainerStyle={styles.scrollContent}>
                    <ContentColumn style={[styles.content, isLandscapePhone && styles.sideBySide]}>
                        <View style={[styles.intro, isLandscapePhone && styles.fill]}>
                            {(isLandscapePhone || height >= MARK_MIN_HEIGHT) && <BrandMark size={isShort ? 48 : 96} />}
                            <AppText role="heading" variant="title" size={38} isCentered>
                                Moundside{' '}
                                <AppText variant="title" size={38} tone="accent">
                                    Premium
                                </AppText>
                            </AppText>
                            <AppText isCentered>{getSubtitle()}</AppText>
                            {!isPremium && (
                                <AppText variant="caption" tone="muted">
                                    Pay once. No subscription.
                                </AppText>
                            )}
                        </View>
                        <View style={isLandscapePhone && styles.fill}>
                            <RowGroup>
                                {features.map(({ feature, icon, title, description }) => (
                                    <ListRow key={feature} icon={icon} iconTone="accent" title={title} description={description}>
                                        {isPremium && <AppIcon name="check-circle" tone="onSuccess" />}
                                    </ListRow>
                                ))}
                            </RowGroup>
                        </View>
                    </ContentColumn>
                </ScrollView>
            </ScreenFrame>
        </NavyPanel>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    scrollContent: { flexGrow: 1, justifyContent: 'center' },
    content: { gap: 20, paddingBottom: 16 },
    sideBySide: { flexDirection: 'row', alignItems: 'center' },
    intro: { alignItems: 'center', gap: 4 },
});
