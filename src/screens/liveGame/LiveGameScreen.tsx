import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MaxFontScaleContext } from '@/components/common/AppText';
import { GameLoader } from '@/components/games/GameLoader';
import { SplitPanes } from '@/components/layout/SplitPanes';
import { LiveScreenGuard } from '@/components/live/LiveScreenGuard';
import type { GameRecord } from '@/domain/types';
import { useLayout } from '@/hooks/useLayout';
import { MAX_FONT_SCALE } from '@/styles/typography';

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

/** On a portrait screen below this height, a strip with larger text would push the out lamps out of view. */
const MIN_HEIGHT_FOR_SCALED_TEXT = 600;

const LiveGameLayout = memo(function LiveGameLayout({ gameId, canUndo, ...headerProps }: LiveGameLayoutProps): ReactElement {
    const { height, isWide, isTablet } = useLayout();
    const maxFontScale = isWide || height >= MIN_HEIGHT_FOR_SCALED_TEXT ? MAX_FONT_SCALE : 1;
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
            <MaxFontScaleContext value={maxFontScale}>
                <SplitPanes header={<ScoreboardHeader {...headerProps} />} display={<Scoreboard />} controls={controls} />
            </MaxFontScaleContext>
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
