import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GameLoader } from '@/components/games/GameLoader';
import { SplitPanes } from '@/components/layout/SplitPanes';
import { ChangePitcherSheet } from '@/components/live/ChangePitcherSheet';
import { GameOptionsSheet } from '@/components/live/GameOptionsSheet';
import { LiveScreenGuard } from '@/components/live/LiveScreenGuard';
import { describeMoundStatus } from '@/domain/moundStatus';
import { describeLastAction, describeScoreboard } from '@/domain/scoreboardLabels';
import { getBattingSide, getFieldingSide } from '@/domain/sides';
import type { GameRecord } from '@/domain/types';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLayout } from '@/hooks/useLayout';
import { useLimitAlert } from '@/hooks/useLimitAlert';
import { useMoundStatus } from '@/hooks/useMoundStatus';

import { BattingTeamPitcher } from './BattingTeamPitcher';
import { EditScoreSheet } from './EditScoreSheet';
import { EndGameSheet } from './EndGameSheet';
import { EndOffer } from './EndOffer';
import { GameMenuSheet, type LiveGameSheet } from './GameMenuSheet';
import { InningPitchesCard } from './InningPitchesCard';
import { LastActionRow } from './LastActionRow';
import { PitcherStrip } from './PitcherStrip';
import { PitchKeypad } from './PitchKeypad';
import { RadarSheet } from './RadarSheet';
import { Scoreboard, ScoreboardHeader } from './Scoreboard';

function LiveGame({ record }: { record: GameRecord }): ReactElement {
    const { game, state } = record;
    const layout = useLayout();
    const [openSheet, setOpenSheet] = useState<LiveGameSheet | null>(null);
    const closeSheet = (): void => setOpenSheet(null);

    // Each side is watched by itself, so that a pitch that reaches the limit and also ends the half still alerts.
    const statuses = { home: useMoundStatus(record, 'home'), away: useMoundStatus(record, 'away') };
    const isSamePitcher = statuses.home.lineKey === statuses.away.lineKey;
    useLimitAlert(statuses.home);
    useLimitAlert(statuses.away, !isSamePitcher);

    const fieldingStatus = statuses[getFieldingSide(state.half)];
    const lastAction = describeLastAction(game, state) ?? 'No plays yet';
    useAnnouncement(`${lastAction}. ${describeScoreboard(game, state)} ${describeMoundStatus(fieldingStatus)}`, state);

    const controls = (
        <>
            <View style={layout.isWide && styles.pitchingPanel}>
                <PitcherStrip status={fieldingStatus} onPress={() => setOpenSheet('changePitcher')} />
                {!isSamePitcher && <BattingTeamPitcher status={statuses[getBattingSide(state.half)]} />}
                {layout.isTablet && <InningPitchesCard pitches={fieldingStatus.pitches} currentInning={state.inning} />}
            </View>
            <LastActionRow record={record} />
            <PitchKeypad gameId={game.id} canUndo={record.undoSnapshots.length > 0} onOpenSheet={setOpenSheet} />
        </>
    );
    return (
        <>
            <SplitPanes
                header={<ScoreboardHeader sport={game.sport} inningsPlanned={game.inningsPlanned} />}
                display={<Scoreboard game={game} state={state} />}
                controls={controls}
            />
            <LiveScreenGuard kind="game" />
            {openSheet === null && <EndOffer record={record} />}
            {openSheet === 'menu' && <GameMenuSheet gameId={game.id} onOpenSheet={setOpenSheet} onClose={closeSheet} />}
            {openSheet === 'radar' && <RadarSheet record={record} linePitches={fieldingStatus.pitches} onClose={closeSheet} />}
            {openSheet === 'changePitcher' && <ChangePitcherSheet record={record} onClose={closeSheet} />}
            {openSheet === 'editScore' && <EditScoreSheet record={record} onClose={closeSheet} />}
            {openSheet === 'options' && <GameOptionsSheet game={game} onClose={closeSheet} />}
            {openSheet === 'endGame' && <EndGameSheet record={record} title="End the game?" onContinue={closeSheet} />}
        </>
    );
}

export function LiveGameScreen(): ReactElement {
    return (
        <GameLoader
            accepts={({ kind, status }) => kind === 'game' && status === 'live'}
            renderGame={(record) => <LiveGame record={record} />}
        />
    );
}

const styles = StyleSheet.create({
    pitchingPanel: { flex: 1, overflow: 'hidden' },
});
