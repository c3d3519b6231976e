import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Row } from '@/components/common/Row';
import { Touchable } from '@/components/common/Touchable';
import { ResultDot } from '@/components/stats/ResultDot';
import { describeLastAction } from '@/domain/scoreboardLabels';
import { getSpeedValue } from '@/domain/speedSeries';
import { describeSpeed, formatSpeed } from '@/domain/speedUnits';
import { setPendingSpeed } from '@/state/games/gameThunks';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { selectUnit } from '@/state/settings/settingsSlice';

import { useLiveGame } from './LiveGameProvider';

const MAX_DOT_COUNT = 6;

/** The pitches of this at-bat, or the speed that waits for the next one, and the last action. */
export function LastActionRow(): ReactElement {
    const { game, state, pitches } = useLiveGame().record;
    const dispatch = useAppDispatch();
    const unit = useAppSelector(selectUnit);
    const lastAction = describeLastAction(game, state);
    const pendingSpeed = state.pendingSpeed && getSpeedValue(state.pendingSpeed);
    const atBatPitches = pitches.slice(-MAX_DOT_COUNT).filter((pitch) => pitch.batterIndex === state.batterIndex);
    return (
        <Row style={styles.row}>
            {pendingSpeed ? (
                <Touchable
                    aria-label={`Remove speed for the next pitch, ${describeSpeed(pendingSpeed, unit)}`}
                    onPress={() => dispatch(setPendingSpeed(game.id, null))}
                    style={styles.pendingSpeed}
                >
                    <Badge label={`Next pitch: ${formatSpeed(pendingSpeed, unit)} ${unit}`} icon="close-circle" tone="selected" />
                </Touchable>
            ) : (
                atBatPitches.map((pitch) => <ResultDot key={pitch.id} result={pitch.result} />)
            )}
            <AppText variant="caption" tone="muted" numberOfLines={1} style={styles.lastAction}>
                {lastAction === null ? 'Ready for the first pitch' : `Last: ${lastAction}`}
            </AppText>
        </Row>
    );
}

const styles = StyleSheet.create({
    row: { height: 36, gap: 4, paddingHorizontal: 4 },
    // The target is taller than the row. It extends upward, away from the keys.
    pendingSpeed: { alignSelf: 'flex-end', justifyContent: 'flex-end', paddingBottom: 5 },
    lastAction: { flex: 1, textAlign: 'right' },
});
