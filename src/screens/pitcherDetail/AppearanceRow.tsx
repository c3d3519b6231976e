import { format } from 'date-fns/format';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppIcon } from '@/components/common/AppIcon';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Fill, Row } from '@/components/common/Row';
import { Touchable } from '@/components/common/Touchable';
import { ContentColumn } from '@/components/layout/ContentColumn';
import { getGamePath } from '@/components/layout/navigation';
import type { Appearance } from '@/domain/career';
import { formatGameTitle, formatPitchCount, formatStrikePercent } from '@/domain/labels';

interface AppearanceRowProps {
    appearance: Appearance;
}

export function AppearanceRow({ appearance: { game, line, startedAt } }: AppearanceRowProps): ReactElement {
    const title = formatGameTitle(game);
    const date = game.status === 'live' ? 'In progress' : format(startedAt, 'MMM d, yyyy, h:mm a');
    const description = `${date} · ${formatStrikePercent(line.totals)} strikes`;
    return (
        <ContentColumn style={styles.row}>
            <Touchable
                aria-label={`${title}, ${formatPitchCount(line.totals.pitchCount)}, ${description}`}
                onPress={() => router.navigate(getGamePath(game))}
            >
                <Card>
                    <Row>
                        <Fill>
                            <AppText variant="strong">{title}</AppText>
                            <AppText variant="caption" tone="muted">
                                {description}
                            </AppText>
                        </Fill>
                        <AppText variant="numeral">{line.totals.pitchCount}</AppText>
                        <AppIcon name="chevron-right" tone="muted" />
                    </Row>
                </Card>
            </Touchable>
        </ContentColumn>
    );
}

const styles = StyleSheet.create({
    row: { paddingBottom: 8 },
});
