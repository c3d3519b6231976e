import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { IconAction } from '@/components/common/IconAction';
import { ListRow } from '@/components/common/ListRow';
import { ListDivider } from '@/components/common/RowGroup';
import { Section } from '@/components/common/Section';
import { CountBars } from '@/components/stats/CountBars';
import type { RestStatus } from '@/domain/armCare/eligibility';
import { explainRestStatus, formatLoad } from '@/domain/armCare/restLabels';
import { listRecentOutings, sumPitchCounts } from '@/domain/armCare/workload';
import { formatPitchCount } from '@/domain/labels';
import { formatLocalDate, listLastSevenDays } from '@/domain/localDates';
import type { GameSummary } from '@/domain/summary';
import type { LocalDate, Pitcher } from '@/domain/types';
import { useAppDispatch } from '@/state/hooks';
import { deleteExternalOuting } from '@/state/pitchers/pitcherThunks';

import { ExternalOutingSheet } from './ExternalOutingSheet';

interface ArmCareCardProps {
    pitcher: Pitcher;
    status: RestStatus;
    summaries: GameSummary[];
    today: LocalDate;
}

export function ArmCareCard({ pitcher, status, summaries, today }: ArmCareCardProps): ReactElement {
    const dispatch = useAppDispatch();
    const [isAdding, setIsAdding] = useState(false);
    const dates = listLastSevenDays(today);
    const outings = listRecentOutings(pitcher, summaries, today);
    const bars = dates.map((date) => ({
        label: formatLocalDate(date, 'EEE'),
        count: sumPitchCounts(outings.filter((outing) => outing.date === date)),
    }));
    const bullpenPitchCount = sumPitchCounts(outings.filter((outing) => outing.source === 'bullpen'));

    return (
        <Card style={styles.card}>
            <AppText role="heading" variant="heading">
                Arm care
            </AppText>
            <AppText>{explainRestStatus(status, today)}</AppText>
            <Section title={`Last 7 days: ${formatPitchCount(sumPitchCounts(outings))}`}>
                <CountBars bars={bars} maxHeight={48} />
            </Section>
            {bullpenPitchCount > 0 && (
                <AppText variant="caption" tone="muted">
                    Includes {formatPitchCount(bullpenPitchCount)} in bullpens, which need no rest.
                </AppText>
            )}
            <View>
                <ListDivider />
                {pitcher.externalOutings
                    .filter(({ date }) => dates.includes(date))
                    .map(({ id, date, sport, pitchCount, inningCount }) => {
                        const load = sport === 'softball' ? formatLoad(inningCount, 'innings') : formatLoad(pitchCount, 'pitches');
                        return (
                            <ListRow
                                key={id}
                                icon="map-marker-outline"
                                title={`${load} elsewhere`}
                                description={formatLocalDate(date)}
                            >
                                <IconAction
                                    icon="trash-can-outline"
                                    label={`Delete ${load} on ${formatLocalDate(date)}`}
                                    onPress={() => dispatch(deleteExternalOuting(pitcher.id, id))}
                                />
                            </ListRow>
                        );
                    })}
                <ListRow icon="plus" title="Add an outing pitched elsewhere" onPress={() => setIsAdding(true)} />
            </View>
            {isAdding && (
                <ExternalOutingSheet pitcherId={pitcher.id} rule={status.rule} today={today} onClose={() => setIsAdding(false)} />
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { paddingBottom: 0 },
});
