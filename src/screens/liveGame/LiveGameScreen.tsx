import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GameLoader } from '@/components/games/GameLoader';
import { SplitPanes } from '@/components/layout/SplitPanes';
import { LiveScreenGuard } from '@/components/live/LiveScreenGuard';
import type { GameRecord } from '@/domain/types';
import { useLayout } from '@/hooks/useLayout';

import { BattingTeamPitcher } from './BattingTeamPitcher';
import type { LiveGameSheet } from './GameMenuSheet';
import { InningPitchesCard } from './InningPitchesCard';
import { LastActionRow } from './LastActionRow';
import { LiveGameProvider } from './LiveGameProvider';
import { LiveGameSheets } from './LiveGameSheets';
import { PitcherStrip } from './PitcherStrip';
import { PitchKeypad } from './PitchKeypad';
import { Scoreboard, ScoreboardHeader, type ScoreboardHeaderProps } from './Scoreboard';

interface LiveGameLayoutProps extends ScoreboardHeaderProps {
    gameId: string;
    canUndo: boolean;
}

const LiveGameLayout = memo(function LiveGameLayout({ gameId, canUndo, ...headerProps }: LiveGameLayoutProps): ReactElement {
    const { isWide, isTablet } = useLayout();
    const [openSheet, setOpenSheet] = useState<LiveGameSheet | null>(null);
    const controls = (
        <>
            <View style={isWide && styles.pitchingPanel}>
                <PitcherStrip onPress={() => setOpenSheet('changePitcher')} />
                <BattingTeamPitcher />
                {isTablet && <InningPitchesCard />}
            </View>
            <LastActionRow />
            <PitchKeypad gameId={gameId} canUndo={canUndo} onOpenSheet={setOpenSheet} />
        </>
    );
    return (
        <>
            <SplitPanes header={<ScoreboardHeader {...headerProps} />} display={<Scoreboard />} controls={controls} />
            <LiveScreenGuard kind="game" />
            <LiveGameSheets openSheet={openSheet} onChange={setOpenSheet} />
        </>
    );
});

function renderGame(record: GameRecord): ReactElement {
    const { id, sport, inningsPlanned } = record.game;
    return (
        <LiveGameProvider key={id} record={record}>
            <LiveGameLayout gameId={id} sport={sport} inningsPlanned={inningsPlanned} canUndo={record.undoSnapshots.length > 0} />
        </LiveGameProvider>
    );
}

export function LiveGameScreen(): ReactElement {
    return <GameLoader accepts={({ kind, status }) => kind === 'game' && status === 'live'} renderGame={renderGame} />;
}

const styles = StyleSheet.create({
    pitchingPanel: { flex: 1, overflow: 'hidden' },
});
