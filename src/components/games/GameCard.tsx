import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { describeGameCard, type GameCardText } from '@/domain/gameCardText';
import { formatPitchCount } from '@/domain/labels';
import { describeScore } from '@/domain/scoreboardLabels';
import { getLeadingSide, getOppositeSide, getTeamColor, getTeamName, getTeamRuns, SIDES } from '@/domain/sides';
import type { GameSummary } from '@/domain/summary';
import { useAppSelector } from '@/state/hooks';
import { selectPitchersById } from '@/state/pitchers/pitchersSlice';
import { selectUnit } from '@/state/settings/settingsSlice';

import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { Row } from '../common/Row';
import { Touchable } from '../common/Touchable';
import { getGamePath } from '../layout/navigation';
import { TeamMarker } from '../scoreboard/TeamMarker';
import { PitchQuantity } from '../stats/Quantity';

interface GameCardProps {
    summary: GameSummary;
    textOverrides?: Partial<GameCardText>;
}

/** Opens the Report of a final game, and resumes a live one. */
export function GameCard({ summary, textOverrides }: GameCardProps): ReactElement {
    const { game } = summary;
    const pitchersById = useAppSelector(selectPitchersById);
    const unit = useAppSelector(selectUnit);
    const { heading, status, title, detail, pitchCount } = { ...describeGameCard(summary, pitchersById, unit), ...textOverrides };
    const isLive = game.status === 'live';
    const result = game.kind === 'game' ? describeScore(game, summary) : `${title}, ${formatPitchCount(pitchCount)}`;
    return (
        <Touchable
            aria-label={[isLive ? 'Resume' : status, result, heading, detail].join('. ')}
            onPress={() => router.navigate(getGamePath(game))}
            style={styles.stretch}
        >
            <Card style={[styles.card, styles.stretch]}>
                <Row>
                    <AppText variant="caption" tone="muted" style={styles.fill}>
                        {heading}
                    </AppText>
                    {isLive ? (
                        <Badge label="Resume" icon="play" tone="selected" />
                    ) : (
                        <AppText variant="label" tone="muted">
                            {status}
                        </AppText>
                    )}
                </Row>
                {game.kind === 'game' ? (
                    SIDES.map((side) => {
                        const tone = getLeadingSide(summary) === getOppositeSide(side) ? 'muted' : 'text';
                        return (
                            <Row key={side}>
                                <TeamMarker color={getTeamColor(game, side)} height={18} />
                                <AppText variant="heading" tone={tone} numberOfLines={1} style={styles.fill}>
                                    {getTeamName(game, side)}
                                </AppText>
                                <AppText variant="numeral" tone={tone}>
                                    {getTeamRuns(summary, side)}
                                </AppText>
                            </Row>
                        );
                    })
                ) : (
                    <Row>
                        <AppText variant="heading" numberOfLines={1} style={styles.fill}>
                            {title}
                        </AppText>
                        <PitchQuantity pitchCount={pitchCount} />
                    </Row>
                )}
                <AppText variant="caption" tone="muted" numberOfLines={2}>
                    {detail}
                </AppText>
            </Card>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    card: { justifyContent: 'space-between', gap: 2 },
    stretch: { flexGrow: 1 },
    fill: { flex: 1 },
});
