import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Section } from '@/components/common/Section';
import { createOptions, SegmentedControl } from '@/components/common/SegmentedControl';
import { StatusMessage } from '@/components/common/StatusMessage';
import { GameCard } from '@/components/games/GameCard';
import { READ_ERROR_ADVICE } from '@/components/games/readErrorAdvice';
import { ContentColumn } from '@/components/layout/ContentColumn';
import { Grid, useColumnCount } from '@/components/layout/Grid';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { TabHeader } from '@/components/layout/TabHeader';
import { VirtualList } from '@/components/layout/VirtualList';
import { formatMonth } from '@/domain/labels';
import type { GameKind } from '@/domain/types';
import { useGameSummaries } from '@/hooks/useGameSummaries';
import { useAppSelector } from '@/state/hooks';
import { selectFirstGameReadError } from '@/state/persistence/storageStatusSlice';
import { GRID_WIDTH } from '@/styles/metrics';

import { buildHistoryRows, type HistoryRow } from './historyRows';

type Filter = GameKind | 'all';

const FILTER_OPTIONS = createOptions<Filter>({ all: 'All', game: 'Games', bullpen: 'Bullpens' });
const EMPTY_TITLES: Record<Filter, string> = { all: 'Nothing here yet', game: 'No games yet', bullpen: 'No bullpens yet' };

function renderRow({ item: { month, summaries } }: { item: HistoryRow }): ReactElement {
    return (
        <ContentColumn style={[styles.row, month !== null && styles.firstRowOfMonth]}>
            {month !== null && <Section title={formatMonth(month)} />}
            <Grid>
                {summaries.map((summary, index) => (
                    <GameCard key={index} summary={summary} />
                ))}
            </Grid>
        </ContentColumn>
    );
}

export function HistoryScreen(): ReactElement {
    const summaries = useGameSummaries();
    const readError = useAppSelector(selectFirstGameReadError);
    const columnCount = useColumnCount();
    const [filter, setFilter] = useState<Filter>('all');
    const rows = useMemo(() => {
        const matches = summaries.filter(({ game }) => filter === 'all' || game.kind === filter);
        return buildHistoryRows(matches, columnCount);
    }, [summaries, filter, columnCount]);

    const header = (
        <TabHeader title="History">
            <View style={columnCount > 1 ? styles.filterBeside : styles.filterBelow}>
                <SegmentedControl label="Filter" options={FILTER_OPTIONS} value={filter} onChange={setFilter} />
            </View>
        </TabHeader>
    );
    return (
        <ScreenFrame header={header} contentWidth={GRID_WIDTH}>
            {rows.length === 0 ? (
                <StatusMessage
                    icon="history"
                    title={readError ? 'Couldn’t open a saved game' : EMPTY_TITLES[filter]}
                    message={
                        readError
                            ? READ_ERROR_ADVICE[readError]
                            : 'Start a game or a bullpen from Home. Each one is saved here as you go.'
                    }
                />
            ) : (
                <VirtualList
                    key={filter}
                    data={rows}
                    keyExtractor={(row) => row.key}
                    renderItem={renderRow}
                    contentContainerStyle={styles.list}
                />
            )}
        </ScreenFrame>
    );
}

const styles = StyleSheet.create({
    filterBelow: { marginTop: 8 },
    filterBeside: { width: 320 },
    list: { paddingBottom: 16 },
    row: { gap: 8, paddingTop: 12 },
    firstRowOfMonth: { paddingTop: 18 },
});
