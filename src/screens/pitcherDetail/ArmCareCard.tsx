import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { IconAction } from '@/components/common/IconAction';
import { ListRow } from '@/components/common/ListRow';
import { ListDivider } from '@/components/common/RowGroup';
import { Section } from '@/components/common/Section';
import { ConfirmDialog } from '@/components/overlays/ConfirmDialog';
import { CountBars } from '@/components/stats/CountBars';
import type { RestStatus } from '@/domain/armCare/eligibility';
import { explainRestStatus, formatLoad } from '@/domain/armCare/restLabels';
import { computeDailyLoads, listRecentOutings, sumPitchCounts, type DailyLoad } from '@/domain/armCare/workload';
import { formatPitchCount } from '@/domain/labels';
import { formatLocalDate, listLastSevenDays } from '@/domain/localDates';
import type { GameSummary } from '@/domain/summary';
import type { ExternalOuting, LocalDate, Pitcher } from '@/domain/types';
import { useAppDispatch } from '@/state/hooks';
import { deleteExternalOuting } from '@/state/pitchers/pitcherThunks';

import { ExternalOutingSheet } from './ExternalOutingSheet';

interface ArmCareCardProps {
    pitcher: Pitcher;
    status: RestStatus;
    summaries: GameSummary[];
    today: LocalDate;
}

function InningWorkload({ dates, loads }: { dates: LocalDate[]; loads: DailyLoad[] }): ReactElement {
    const inningCount = loads.reduce((sum, load) => sum + load.thrownCount, 0);
    const bars = dates.map((date) => ({
        label: formatLocalDate(date, 'EEE'),
        count: loads.find((load) => load.date === date)?.thrownCount ?? 0,
    }));
    return (
        <Section title={`Last 7 days: ${formatLoad(inningCount, 'innings')}`}>
            <CountBars bars={bars} maxHeight={48} />
        </Section>
    );
}

function ExternalOutingRow({ pitcherId, outing }: { pitcherId: string; outing: ExternalOuting }): ReactElement {
    const dispatch = useAppDispatch();
    const [isDeleting, setIsDeleting] = useState(false);
    const load = outing.sport === 'softball' ? formatLoad(outing.inningCount, 'innings') : formatLoad(outing.pitchCount, 'pitches');
    const dateText = formatLocalDate(outing.date);
    return (
        <>
            <ListRow icon="map-marker-outline" title={`${load} elsewhere`} description={dateText}>
                <IconAction icon="trash-can-outline" label={`Delete ${load} on ${dateText}`} onPress={() => setIsDeleting(true)} />
            </ListRow>
            {isDeleting && (
                <ConfirmDialog
                    title="Delete this outing?"
                    message={`${load} on ${dateText} will no longer count toward rest.`}
                    confirmLabel="Delete"
                    isDestructive
                    onConfirm={() => dispatch(deleteExternalOuting(pitcherId, outing.id))}
                    onCancel={() => setIsDeleting(false)}
                />
            )}
        </>
    );
}

export function ArmCareCard({ pitcher, status, summaries, today }: ArmCareCardProps): ReactElement {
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
            {status.rule.unit === 'innings' && <InningWorkload dates={dates} loads={computeDailyLoads(status.rule, outings)} />}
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
                    .map((outing) => (
                        <ExternalOutingRow key={outing.id} pitcherId={pitcher.id} outing={outing} />
                    ))}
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
