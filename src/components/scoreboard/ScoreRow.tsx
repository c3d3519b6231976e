import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTeamColor, getTeamName, getTeamRuns, type Score } from '@/domain/sides';
import type { Game, Side } from '@/domain/types';

import { TeamScore } from './TeamScore';

interface ScoreRowProps {
    game: Game;
    score: Score;
    caption: string;
    captionSide: Side | null;
    scale: number;
    /** Puts the teams above each other, for a tall pane. */
    isStacked?: boolean;
    /** What a screen reader speaks in place of the row's parts. */
    accessibilityLabel: string;
    testIdPrefix: string;
    /** Goes between the two scores. */
    children: ReactNode;
}

export function ScoreRow({
    game,
    score,
    caption,
    captionSide,
    scale,
    isStacked,
    accessibilityLabel,
    testIdPrefix,
    children,
}: ScoreRowProps): ReactElement {
    function renderTeam(side: Side): ReactElement {
        return (
            <TeamScore
                name={getTeamName(game, side)}
                color={getTeamColor(game, side)}
                runs={getTeamRuns(score, side)}
                caption={side === captionSide ? caption : null}
                scale={scale}
                isFlexible={!isStacked}
                testID={`${testIdPrefix}-${side}-runs`}
            />
        );
    }

    return (
        <View accessible role="summary" aria-label={accessibilityLabel} style={isStacked ? styles.stack : styles.row}>
            {renderTeam('away')}
            <View style={[styles.center, { minWidth: 96 * scale }]}>{children}</View>
            {renderTeam('home')}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row' },
    stack: { gap: 20 },
    center: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: 8 },
});
