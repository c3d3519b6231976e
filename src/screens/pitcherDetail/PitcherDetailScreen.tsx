import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { IconAction } from '@/components/common/IconAction';
import { Section } from '@/components/common/Section';
import { ContentColumn } from '@/components/layout/ContentColumn';
import { Grid, GridColumn } from '@/components/layout/Grid';
import { MissingContent } from '@/components/layout/MissingContent';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { StackHeader } from '@/components/layout/StackHeader';
import { VirtualList } from '@/components/layout/VirtualList';
import { getRestStatus } from '@/domain/armCare/eligibility';
import { buildCareer } from '@/domain/career';
import type { Pitcher } from '@/domain/types';
import { useFocusedSelector } from '@/hooks/useFocusedSelector';
import { useGameSummaries } from '@/hooks/useGameSummaries';
import { useToday } from '@/hooks/useNow';
import { selectPitcher } from '@/state/pitchers/pitchersSlice';
import { GRID_WIDTH } from '@/styles/metrics';

import { AppearanceRow } from './AppearanceRow';
import { ArmCareCard } from './ArmCareCard';
import { CareerTable } from './CareerTable';
import { EditPitcherSheet } from './EditPitcherSheet';
import { OutingChartCard } from './OutingChartCard';
import { PitcherHero } from './PitcherHero';
import { RestTable } from './RestTable';
import { VelocityCard } from './VelocityCard';

function NoOutingsCard({ name }: Pick<Pitcher, 'name'>): ReactElement {
    return (
        <Card>
            <AppText role="heading" variant="heading">
                Outings
            </AppText>
            <AppText tone="muted">None yet. Pick {name} when you start a game or a bullpen.</AppText>
        </Card>
    );
}

function PitcherDetail({ pitcher }: { pitcher: Pitcher }): ReactElement {
    const insets = useSafeAreaInsets();
    const summaries = useGameSummaries();
    const today = useToday();
    const [isEditing, setIsEditing] = useState(false);
    const career = useMemo(() => buildCareer(pitcher.id, summaries), [pitcher.id, summaries]);
    const restStatus = getRestStatus(pitcher, summaries, today);
    const hasAppearances = career.appearances.length > 0;

    const overview = (
        <>
            <PitcherHero pitcher={pitcher} career={career} restStatus={restStatus} />
            <ContentColumn style={styles.overview}>
                <Grid>
                    <GridColumn>
                        {restStatus && <ArmCareCard pitcher={pitcher} status={restStatus} summaries={summaries} today={today} />}
                        <VelocityCard career={career} today={today} />
                        {hasAppearances && <OutingChartCard appearances={career.appearances} />}
                    </GridColumn>
                    <GridColumn>
                        {hasAppearances ? <CareerTable totals={career.totals} /> : <NoOutingsCard name={pitcher.name} />}
                        {pitcher.armCare && restStatus && <RestTable profile={pitcher.armCare} rule={restStatus.rule} />}
                    </GridColumn>
                </Grid>
                {hasAppearances && <Section title="Outings" />}
            </ContentColumn>
        </>
    );
    const header = (
        <StackHeader>
            <IconAction icon="pencil" label="Edit pitcher" onPress={() => setIsEditing(true)} />
        </StackHeader>
    );
    return (
        <ScreenFrame header={header} contentWidth={GRID_WIDTH}>
            <VirtualList
                data={career.appearances}
                keyExtractor={({ game }) => game.id}
                renderItem={({ item }) => <AppearanceRow appearance={item} />}
                ListHeaderComponent={overview}
                contentContainerStyle={{ paddingBottom: insets.bottom + 8 }}
                bounces={false}
            />
            {isEditing && (
                <EditPitcherSheet pitcher={pitcher} pitchCount={career.totals.all.pitchCount} onClose={() => setIsEditing(false)} />
            )}
        </ScreenFrame>
    );
}

export function PitcherDetailScreen(): ReactElement {
    const { pitcherId } = useLocalSearchParams<{ pitcherId: string }>();
    const pitcher = useFocusedSelector((state) => selectPitcher(state, pitcherId));
    if (pitcher) return <PitcherDetail pitcher={pitcher} />;
    return (
        <MissingContent
            icon="account-question"
            title="Pitcher not found"
            message="They may have been deleted, or added on another device."
        />
    );
}

const styles = StyleSheet.create({
    overview: { gap: 16, paddingTop: 16, paddingBottom: 8 },
});
