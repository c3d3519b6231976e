import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@/components/common/AppIcon';
import { AppText } from '@/components/common/AppText';
import { StackHeader } from '@/components/layout/StackHeader';
import { LINE_SCORE_HEIGHT, LineScoreTable } from '@/components/scoreboard/LineScoreTable';
import { ScoreRow } from '@/components/scoreboard/ScoreRow';
import { describeHalfInning, formatOrdinal, formatQuantity, SPORT_LABELS } from '@/domain/labels';
import { clampToRange } from '@/domain/limits';
import { buildLineScore } from '@/domain/lineScore';
import { describeScoreboard } from '@/domain/scoreboardLabels';
import { getBattingSide } from '@/domain/sides';
import type { Game, GameState } from '@/domain/types';
import { useLayout } from '@/hooks/useLayout';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { RADII } from '@/styles/metrics';
import { palette } from '@/styles/palette';

import { CountLamps, LAMPS_HEIGHT } from './CountLamps';
import { useLiveGame } from './LiveGameProvider';

export type ScoreboardHeaderProps = Pick<Game, 'sport' | 'inningsPlanned'>;

// Sizes at scale 1.
const BASE_WIDTH = 290;
const SCORE_HEIGHT = 114 + LAMPS_HEIGHT;
/** The gaps and the "At bat" caption, which do not shrink. */
const FIXED_HEIGHT = 40;
const SCALE_RANGE = { min: 0.5, max: 1.9 };
const MIN_SCALE_WITH_LINE_SCORE = 0.8;
/** A portrait tablet's pane is tall and narrow, so the teams and the count go above each other. */
const STACKED_HEIGHT = 560;

export const ScoreboardHeader = memo(function ScoreboardHeader({ sport, inningsPlanned }: ScoreboardHeaderProps): ReactElement {
    return (
        <StackHeader>
            <AppText variant="caption" tone="muted" style={styles.setup}>
                {SPORT_LABELS[sport]} · {formatQuantity(inningsPlanned, 'inning')}
            </AppText>
        </StackHeader>
    );
});

const InningPill = memo(function InningPill({
    inning,
    half,
    scale,
}: Pick<GameState, 'inning' | 'half'> & { scale: number }): ReactElement {
    return (
        <View
            aria-label={describeHalfInning(inning, half)}
            testID="scoreboard-inning"
            style={[styles.pill, { paddingRight: 12 * scale }]}
        >
            <AppIcon name={half === 'top' ? 'menu-up' : 'menu-down'} size={32 * scale} tone="accent" />
            <AppText variant="numeral" size={22 * scale} tone="accent" allowFontScaling={false}>
                {formatOrdinal(inning)}
            </AppText>
        </View>
    );
});

/** Scales to the space that the keys and the strip leave. On a short screen, the line score is hidden first. */
export function Scoreboard(): ReactElement {
    const { game, state } = useLiveGame().record;
    const [size, handleLayout] = useMeasuredSize({ width: BASE_WIDTH, height: SCORE_HEIGHT + LINE_SCORE_HEIGHT + FIXED_HEIGHT });
    const scalableHeight = size.height - FIXED_HEIGHT * useLayout().fontScale;
    const hasLineScore = scalableHeight / (SCORE_HEIGHT + LINE_SCORE_HEIGHT) >= MIN_SCALE_WITH_LINE_SCORE;
    const heightScale = scalableHeight / (SCORE_HEIGHT + (hasLineScore ? LINE_SCORE_HEIGHT : 0));
    const scale = clampToRange(Math.min(heightScale, size.width / BASE_WIDTH), SCALE_RANGE);
    const scoreScale = Math.max(scale, size.height / STACKED_HEIGHT);

    const { status, inningsPlanned } = game;
    const { inning, half, runsByInning, homeRuns, awayRuns } = state;
    const lineScore = useMemo(
        () => buildLineScore({ status, inningsPlanned }, { inning, half, runsByInning, homeRuns, awayRuns, isHalfStarted: true }),
        [status, inningsPlanned, inning, half, runsByInning, homeRuns, awayRuns],
    );

    return (
        <View onLayout={handleLayout} style={[styles.board, { gap: Math.max(6, 30 * (scale - 1)) }]}>
            <ScoreRow
                game={game}
                score={state}
                caption="At bat"
                captionSide={getBattingSide(half)}
                scale={scoreScale}
                isStacked={scoreScale > scale}
                accessibilityLabel={describeScoreboard(game, state)}
                testIdPrefix="scoreboard"
            >
                <InningPill inning={inning} half={half} scale={Math.max(0.75, scoreScale)} />
                <AppText variant="numeral" size={48 * scoreScale} testID="scoreboard-count">
                    {state.balls}-{state.strikes}
                </AppText>
                <AppText variant="label" size={10 * scoreScale} tone="muted">
                    Count
                </AppText>
            </ScoreRow>
            <CountLamps balls={state.balls} strikes={state.strikes} outs={state.outs} scale={Math.max(0.7, scale)} />
            {hasLineScore && (
                <LineScoreTable
                    lineScore={lineScore}
                    awayName={game.awayName}
                    homeName={game.homeName}
                    currentInning={inning}
                    scale={Math.min(1.5, scale)}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    setup: { paddingRight: 8 },
    board: { flex: 1, justifyContent: 'center', paddingBottom: 6 },
    pill: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingLeft: 2,
        borderRadius: RADII.pill,
        backgroundColor: palette.navyPanel,
    },
});
