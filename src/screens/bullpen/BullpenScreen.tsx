import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GameLoader } from '@/components/games/GameLoader';
import { SplitPanes } from '@/components/layout/SplitPanes';
import { GameOptionsSheet } from '@/components/live/GameOptionsSheet';
import { LiveScreenGuard } from '@/components/live/LiveScreenGuard';
import { BottomSheet } from '@/components/overlays/BottomSheet';
import { ManualSpeedForm } from '@/components/radar/ManualSpeedForm';
import { describeMoundStatus } from '@/domain/moundStatus';
import { describeLastAction } from '@/domain/scoreboardLabels';
import type { GameRecord, SpeedMeasurement } from '@/domain/types';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLayout } from '@/hooks/useLayout';
import { useLimitAlert } from '@/hooks/useLimitAlert';
import { useMoundStatus } from '@/hooks/useMoundStatus';
import { setPendingSpeed } from '@/state/games/gameThunks';
import { useAppDispatch } from '@/state/hooks';

import { BullpenDisplay } from './BullpenDisplay';
import { BullpenHeader } from './BullpenHeader';
import { BullpenKeypad } from './BullpenKeypad';
import { BullpenMenuSheet, type BullpenSheet } from './BullpenMenuSheet';
import { BullpenPitcherSheet } from './BullpenPitcherSheet';
import { getRecentPitchesHeight, RecentPitches } from './RecentPitches';

function Bullpen({ record }: { record: GameRecord }): ReactElement {
    const { game, state } = record;
    const dispatch = useAppDispatch();
    const { isWide, isShort } = useLayout();
    const [openSheet, setOpenSheet] = useState<BullpenSheet | null>(null);
    const closeSheet = (): void => setOpenSheet(null);
    const status = useMoundStatus(record, 'home');
    useLimitAlert(status);
    useAnnouncement(`${describeLastAction(game, state) ?? 'No pitches yet'}. ${describeMoundStatus(status)}`, record.pitches);

    function saveTypedSpeed(measurement: SpeedMeasurement): void {
        dispatch(setPendingSpeed(game.id, measurement));
        closeSheet();
    }

    const controls = (
        <>
            <View style={[styles.recentPitches, isWide ? styles.fill : { height: getRecentPitchesHeight(isShort ? 1 : 3) }]}>
                <RecentPitches pitches={status.pitches} />
            </View>
            <BullpenKeypad
                gameId={game.id}
                distanceM={game.distanceM}
                pendingSpeed={state.pendingSpeed}
                canUndo={record.undoSnapshots.length > 0}
                onOpenSheet={setOpenSheet}
            />
        </>
    );
    return (
        <>
            <SplitPanes
                header={<BullpenHeader gameId={game.id} pitcherName={status.pitcher?.name} distanceM={game.distanceM} />}
                display={<BullpenDisplay status={status} />}
                controls={controls}
            />
            <LiveScreenGuard kind="bullpen" />
            {openSheet === 'menu' && <BullpenMenuSheet gameId={game.id} onOpenSheet={setOpenSheet} onClose={closeSheet} />}
            {openSheet === 'changePitcher' && <BullpenPitcherSheet record={record} onClose={closeSheet} />}
            {openSheet === 'options' && <GameOptionsSheet game={game} onClose={closeSheet} />}
            {openSheet === 'typeSpeed' && (
                <BottomSheet title="Speed of the next pitch" isScrollable={false} onClose={closeSheet}>
                    <ManualSpeedForm onSave={saveTypedSpeed} onDiscard={closeSheet} />
                </BottomSheet>
            )}
        </>
    );
}

export function BullpenScreen(): ReactElement {
    return (
        <GameLoader
            accepts={({ kind, status }) => kind === 'bullpen' && status === 'live'}
            renderGame={(record) => <Bullpen record={record} />}
        />
    );
}

const styles = StyleSheet.create({
    recentPitches: { marginBottom: 8 },
    fill: { flex: 1 },
});
