import { useMemo, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { AppText } from '@/components/common/AppText';
import { ButtonRow } from '@/components/common/ButtonRow';
import { ChoiceChip } from '@/components/common/ChoiceChip';
import { ListDivider } from '@/components/common/RowGroup';
import { StatusMessage } from '@/components/common/StatusMessage';
import { Touchable } from '@/components/common/Touchable';
import { GameLoader } from '@/components/games/GameLoader';
import { PitchRow } from '@/components/games/PitchRow';
import { UndoButton } from '@/components/games/UndoButton';
import { ContentColumn } from '@/components/layout/ContentColumn';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { StackHeader } from '@/components/layout/StackHeader';
import { VirtualList } from '@/components/layout/VirtualList';
import { formatHalfInning, getLineName } from '@/domain/labels';
import { getPitchLineKey } from '@/domain/lineKeys';
import { buildPitchLog, type PitchLogRow } from '@/domain/report/reportModel';
import { describePitch } from '@/domain/scoreboardLabels';
import { getSpeedValue } from '@/domain/speedSeries';
import { describeSpeed } from '@/domain/speedUnits';
import { groupPitchesByLine } from '@/domain/summary';
import type { GameRecord } from '@/domain/types';
import { useAppSelector } from '@/state/hooks';
import { selectPitchersById } from '@/state/pitchers/pitchersSlice';
import { selectUnit } from '@/state/settings/settingsSlice';
import { SCREEN_PADDING } from '@/styles/metrics';

import { MissedPitchSheet } from './MissedPitchSheet';
import { PitchActionsSheet } from './PitchActionsSheet';

function PitchLog({ record }: { record: GameRecord }): ReactElement {
    const { game, pitches } = record;
    const pitchersById = useAppSelector(selectPitchersById);
    const unit = useAppSelector(selectUnit);
    const [chosenLineKey, setChosenLineKey] = useState<string | null>(null);
    const [selectedRow, setSelectedRow] = useState<PitchLogRow | null>(null);
    const [isAdding, setIsAdding] = useState(false);
    const pitchesByLine = groupPitchesByLine(pitches);
    // A correction can take the last pitch from the chosen line.
    const lineKey = chosenLineKey !== null && pitchesByLine.has(chosenLineKey) ? chosenLineKey : null;
    const rows = useMemo(
        () =>
            buildPitchLog(record, pitchersById)
                .filter(({ pitch }) => lineKey === null || getPitchLineKey(pitch) === lineKey)
                .reverse(),
        [record, pitchersById, lineKey],
    );

    function renderRow({ item: row }: { item: PitchLogRow }): ReactElement {
        const { pitch, lineName, linePitchNumber } = row;
        const speed = getSpeedValue(pitch);
        const description = game.kind === 'game' ? `${formatHalfInning(pitch.inning, pitch.half)} · ${lineName}` : lineName;
        const labelParts = [`Pitch ${linePitchNumber}`, description, describePitch(pitch), speed && describeSpeed(speed, unit)];
        return (
            <ContentColumn>
                <ListDivider />
                <Touchable
                    aria-label={labelParts.filter(Boolean).join(', ')}
                    onPress={() => setSelectedRow(row)}
                    style={styles.row}
                >
                    <PitchRow pitch={pitch} pitchNumber={linePitchNumber} description={description} />
                </Touchable>
            </ContentColumn>
        );
    }

    // Outside the list, so that each pitcher's total stays in view during a correction.
    const filters = (
        <ContentColumn style={styles.filters}>
            <ScrollView
                horizontal
                showsHorizontalScrollIndicator={false}
                style={styles.chipScroller}
                contentContainerStyle={styles.chips}
            >
                <ChoiceChip
                    label={`All · ${pitches.length}`}
                    isSelected={lineKey === null}
                    onPress={() => setChosenLineKey(null)}
                />
                {[...pitchesByLine].map(([key, linePitches]) => (
                    <ChoiceChip
                        key={key}
                        label={`${getLineName(key, game, pitchersById)} · ${linePitches.length}`}
                        isSelected={key === lineKey}
                        onPress={() => setChosenLineKey(key)}
                    />
                ))}
            </ScrollView>
        </ContentColumn>
    );
    const instructions = (
        <ContentColumn style={styles.instructions}>
            <AppText variant="caption" tone="muted">
                Newest first. Tap a pitch to correct it: pitch totals follow, and the score and count stay.
            </AppText>
        </ContentColumn>
    );
    // This screen shows no score, so undoing a run or an out here would go unnoticed.
    const canUndo = record.state.lastAction === 'correctLog';
    const footer = (
        <ButtonRow>
            {game.status === 'live' && <UndoButton record={record} isDisabled={!canUndo} />}
            <ActionButton label="Add a missed pitch" flex={1.8} onPress={() => setIsAdding(true)} />
        </ButtonRow>
    );
    return (
        <ScreenFrame header={<StackHeader title="Pitch log" />} footer={footer}>
            {pitches.length > 0 && filters}
            {pitches.length === 0 ? (
                <StatusMessage
                    icon="format-list-numbered"
                    title="No pitches yet"
                    message="Each pitch that you count shows up here, where you can correct it."
                />
            ) : (
                <VirtualList
                    data={rows}
                    keyExtractor={({ pitch }) => pitch.id}
                    renderItem={renderRow}
                    ListHeaderComponent={instructions}
                />
            )}
            {selectedRow && <PitchActionsSheet record={record} row={selectedRow} onClose={() => setSelectedRow(null)} />}
            {isAdding && <MissedPitchSheet record={record} initialLineKey={lineKey} onClose={() => setIsAdding(false)} />}
        </ScreenFrame>
    );
}

export function PitchLogScreen(): ReactElement {
    return <GameLoader renderGame={(record) => <PitchLog record={record} />} />;
}

const styles = StyleSheet.create({
    filters: { paddingVertical: 8 },
    instructions: { paddingBottom: 12 },
    chipScroller: { marginHorizontal: -SCREEN_PADDING },
    chips: { gap: 8, paddingHorizontal: SCREEN_PADDING },
    row: { paddingVertical: 4 },
});
