import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@/components/common/AppIcon';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { IconAction } from '@/components/common/IconAction';
import { Fill, Row } from '@/components/common/Row';
import { Touchable } from '@/components/common/Touchable';
import { TeamMarker } from '@/components/scoreboard/TeamMarker';
import type { FeatureRequest } from '@/domain/freeTier';
import { DEFAULT_TEAM_NAMES, swapTeams } from '@/domain/gameLifecycle';
import { getTeamColor, getTeamName, SIDES } from '@/domain/sides';
import type { GameSetup, Side } from '@/domain/types';
import { usePremiumGate } from '@/hooks/usePremiumGate';

import { TeamSheet } from './TeamSheet';

interface TeamCardsProps {
    setup: GameSetup;
    onChange: (changes: Partial<GameSetup>) => void;
}

const REQUEST: FeatureRequest = { feature: 'teamCustomization' };

export function TeamCards({ setup, onChange }: TeamCardsProps): ReactElement {
    const { isLocked, requestFeature } = usePremiumGate();
    const [editedSide, setEditedSide] = useState<Side | null>(null);
    const hasCustomName = SIDES.some((side) => getTeamName(setup, side) !== DEFAULT_TEAM_NAMES[side]);

    function renderCard(side: Side): ReactElement {
        const label = `${DEFAULT_TEAM_NAMES[side]} team, ${getTeamName(setup, side)}`;
        return (
            <Touchable
                aria-label={isLocked(REQUEST) ? `${label}, Premium` : label}
                onPress={() => requestFeature(REQUEST, () => setEditedSide(side))}
                style={styles.target}
            >
                <Card style={styles.card}>
                    <Row>
                        <AppText variant="label" tone="muted">
                            {side}
                        </AppText>
                        <Fill>
                            <AppIcon name={isLocked(REQUEST) ? 'lock' : 'pencil'} size={14} tone="muted" />
                        </Fill>
                        <TeamMarker color={getTeamColor(setup, side)} width={22} height={22} />
                    </Row>
                    <AppText variant="title" size={19} numberOfLines={2} allowFontScaling={false}>
                        {getTeamName(setup, side)}
                    </AppText>
                </Card>
            </Touchable>
        );
    }

    return (
        <View style={[styles.row, !hasCustomName && styles.spaced]}>
            {renderCard('away')}
            {hasCustomName && (
                <IconAction icon="swap-horizontal" label="Swap home and away" onPress={() => onChange(swapTeams(setup))} />
            )}
            {renderCard('home')}
            {editedSide && (
                <TeamSheet
                    title={`${DEFAULT_TEAM_NAMES[editedSide]} team`}
                    team={{ name: getTeamName(setup, editedSide), color: getTeamColor(setup, editedSide) }}
                    onSave={({ name, color }) => onChange({ [`${editedSide}Name`]: name, [`${editedSide}Color`]: color })}
                    onClose={() => setEditedSide(null)}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row' },
    spaced: { gap: 8 },
    target: { flex: 1 },
    card: { flexGrow: 1, gap: 0, paddingHorizontal: 10, paddingVertical: 10 },
});
