import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Fill, Row } from '@/components/common/Row';
import { Section } from '@/components/common/Section';
import { StatusMessage } from '@/components/common/StatusMessage';
import { Touchable } from '@/components/common/Touchable';
import { GameCard } from '@/components/games/GameCard';
import { Grid, useColumnCount } from '@/components/layout/Grid';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { TabHeader } from '@/components/layout/TabHeader';
import { useLiveRecords } from '@/hooks/useGameSummaries';
import { selectFinalSummaries } from '@/state/games/gameSelectors';
import { useAppSelector } from '@/state/hooks';
import { selectReadErrors } from '@/state/persistence/storageStatusSlice';
import { GRID_WIDTH } from '@/styles/metrics';

import { HomeActions } from './HomeActions';
import { LiveGameCard } from './LiveGameCard';
import { ReadErrorCallouts } from './ReadErrorCallouts';

const RECENT_ROW_COUNT = 5;

export function HomeScreen(): ReactElement {
    const liveRecords = useLiveRecords();
    const recentSummaries = useAppSelector(selectFinalSummaries).slice(0, RECENT_ROW_COUNT * useColumnCount());
    const readErrors = useAppSelector(selectReadErrors);
    const isEmpty = liveRecords.length + recentSummaries.length + Object.keys(readErrors).length === 0;

    return (
        <ScreenFrame header={<TabHeader />} footer={<HomeActions />} contentWidth={GRID_WIDTH}>
            {isEmpty ? (
                <StatusMessage
                    title="No games yet — start one."
                    message="Keep score, count pitches and time the ball. It all stays on this device."
                />
            ) : (
                <ScrollContent>
                    <ReadErrorCallouts readErrors={readErrors} />
                    {liveRecords.length > 0 && (
                        <Section title="In progress">
                            <Grid>
                                {liveRecords.map((record) => (
                                    <LiveGameCard key={record.game.id} record={record} />
                                ))}
                            </Grid>
                        </Section>
                    )}
                    {recentSummaries.length > 0 && (
                        <View style={styles.recent}>
                            <Row>
                                <Fill>
                                    <Section title="Recent" />
                                </Fill>
                                <Touchable aria-label="See all" onPress={() => router.navigate('/history')} style={styles.seeAll}>
                                    <AppText variant="strong" size={14}>
                                        See all
                                    </AppText>
                                </Touchable>
                            </Row>
                            <Grid>
                                {recentSummaries.map((summary) => (
                                    <GameCard key={summary.game.id} summary={summary} />
                                ))}
                            </Grid>
                        </View>
                    )}
                </ScrollContent>
            )}
        </ScreenFrame>
    );
}

const styles = StyleSheet.create({
    // Offsets the height that the "See all" target adds to the heading.
    recent: { marginTop: -12 },
    seeAll: { justifyContent: 'center', paddingLeft: 16 },
});
