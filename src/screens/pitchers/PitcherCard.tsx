import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@/components/common/AppIcon';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Touchable } from '@/components/common/Touchable';
import { RestBadge } from '@/components/pitchers/RestBadge';
import { formatReadiness } from '@/domain/armCare/restLabels';
import { getInitials, type RosterEntry } from '@/domain/roster';
import { AVATAR_COLORS } from '@/styles/palette';

interface PitcherCardProps {
    entry: RosterEntry;
}

export function PitcherCard({ entry: { pitcher, restStatus, lastGameText } }: PitcherCardProps): ReactElement {
    const description = `${pitcher.throws}HP · ${lastGameText}`;
    const label = [pitcher.name, description, restStatus && formatReadiness(restStatus)].filter(Boolean).join(', ');
    return (
        <Touchable aria-label={label} onPress={() => router.navigate(`/pitcher/${pitcher.id}`)} style={styles.target}>
            <Card style={styles.card}>
                <View style={styles.avatar}>
                    <AppText variant="title" size={18} color={AVATAR_COLORS.foreground} allowFontScaling={false}>
                        {getInitials(pitcher.name)}
                    </AppText>
                </View>
                <View style={styles.content}>
                    <View style={styles.text}>
                        <AppText variant="heading" numberOfLines={2}>
                            {pitcher.name}
                        </AppText>
                        <AppText variant="caption" tone="muted">
                            {description}
                        </AppText>
                    </View>
                    {restStatus ? <RestBadge status={restStatus} /> : <AppIcon name="chevron-right" tone="muted" />}
                </View>
            </Card>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    target: { flexGrow: 1 },
    card: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: 12 },
    avatar: {
        width: 44,
        height: 44,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: 22,
        backgroundColor: AVATAR_COLORS.background,
    },
    // On a narrow screen, the badge wraps below the name.
    content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 4 },
    text: { flexBasis: 130, flexGrow: 1 },
});
