import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { AppText } from '@/components/common/AppText';
import { StatusMessage } from '@/components/common/StatusMessage';
import { READ_ERROR_ADVICE } from '@/components/games/readErrorAdvice';
import { ContentColumn } from '@/components/layout/ContentColumn';
import { Grid, splitIntoRows, useColumnCount } from '@/components/layout/Grid';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { TabHeader } from '@/components/layout/TabHeader';
import { VirtualList } from '@/components/layout/VirtualList';
import { PitcherFormSheet } from '@/components/pitchers/PitcherFormSheet';
import { UnreadableGameWarning } from '@/components/pitchers/UnreadableGameWarning';
import { buildRosterEntries, type RosterEntry } from '@/domain/roster';
import { useGameSummaries } from '@/hooks/useGameSummaries';
import { useToday } from '@/hooks/useNow';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { selectReadErrors } from '@/state/persistence/storageStatusSlice';
import { selectPitchers } from '@/state/pitchers/pitchersSlice';
import { createPitcher } from '@/state/pitchers/pitcherThunks';
import { GRID_WIDTH } from '@/styles/metrics';

import { PitcherCard } from './PitcherCard';

function renderRow({ item: entries }: { item: RosterEntry[] }): ReactElement {
    return (
        <ContentColumn style={styles.row}>
            <Grid>
                {entries.map((entry, index) => (
                    <PitcherCard key={index} entry={entry} />
                ))}
            </Grid>
        </ContentColumn>
    );
}

export function PitchersScreen(): ReactElement {
    const dispatch = useAppDispatch();
    const pitchers = useAppSelector(selectPitchers);
    const summaries = useGameSummaries();
    const readError = useAppSelector(selectReadErrors).pitchers;
    const today = useToday();
    const columnCount = useColumnCount();
    const [isAdding, setIsAdding] = useState(false);
    const entries = useMemo(() => buildRosterEntries(pitchers, summaries, today), [pitchers, summaries, today]);
    const restStatuses = entries.flatMap((entry) => entry.restStatus ?? []);

    const header = (
        <TabHeader title="Pitchers">
            {restStatuses.length > 0 && (
                <AppText variant="caption" tone="muted">
                    {restStatuses.filter((status) => status.isReady).length} of {restStatuses.length}
                    {restStatuses.length < entries.length && ' with an age group'} can pitch today
                </AppText>
            )}
        </TabHeader>
    );
    return (
        <ScreenFrame
            header={header}
            footer={
                <>
                    {restStatuses.length > 0 && <UnreadableGameWarning />}
                    <ActionButton label="Add pitcher" icon="plus" onPress={() => setIsAdding(true)} />
                </>
            }
            contentWidth={GRID_WIDTH}
        >
            {entries.length === 0 ? (
                <StatusMessage
                    icon="account-group"
                    title={readError ? 'Couldn’t open your pitchers' : 'No pitchers yet'}
                    message={
                        readError
                            ? READ_ERROR_ADVICE[readError]
                            : 'Add a pitcher to follow their pitch counts, speeds and rest days.'
                    }
                />
            ) : (
                <VirtualList
                    data={splitIntoRows(entries, columnCount)}
                    renderItem={renderRow}
                    contentContainerStyle={styles.list}
                />
            )}
            {isAdding && (
                <PitcherFormSheet onSave={(details) => dispatch(createPitcher(details))} onClose={() => setIsAdding(false)} />
            )}
        </ScreenFrame>
    );
}

const styles = StyleSheet.create({
    list: { paddingTop: 16 },
    row: { paddingBottom: 12 },
});
