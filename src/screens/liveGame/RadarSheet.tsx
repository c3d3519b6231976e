import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';

import { BottomSheet } from '@/components/overlays/BottomSheet';
import { RadarControls } from '@/components/radar/RadarControls';
import { RadarToolbar } from '@/components/radar/RadarToolbar';
import { SpeedReadout } from '@/components/radar/SpeedReadout';
import { useUnsavedMeasurement } from '@/components/radar/useUnsavedMeasurement';
import type { GameRecord, Pitch, SpeedMeasurement } from '@/domain/types';
import { useLayout } from '@/hooks/useLayout';
import { changeGameOptions, setPendingSpeed } from '@/state/games/gameThunks';
import { useAppDispatch } from '@/state/hooks';
import { NAVY_THEME } from '@/styles/theme';

interface RadarSheetProps {
    record: GameRecord;
    /** The pitches of the pitcher on the mound. */
    linePitches: Pitch[];
    onClose: () => void;
}

export function RadarSheet({ record: { game, state }, linePitches, onClose }: RadarSheetProps): ReactElement {
    const dispatch = useAppDispatch();
    const { height, isShort, isLandscapePhone } = useLayout();
    const [measurement, setMeasurement] = useUnsavedMeasurement(game.distanceM);
    const lastReading = state.pendingSpeed ?? linePitches.findLast((pitch) => pitch.speedKph !== null);

    function saveSpeed(savedMeasurement: SpeedMeasurement): void {
        dispatch(setPendingSpeed(game.id, savedMeasurement));
        onClose();
    }

    return (
        <ThemeProvider theme={NAVY_THEME}>
            <BottomSheet title={`Radar · pitch ${linePitches.length + 1}`} isScrollable={false} onClose={onClose}>
                <View style={[styles.panes, isLandscapePhone && styles.sideBySide]}>
                    <View style={[styles.display, isLandscapePhone && styles.pane]}>
                        <RadarToolbar
                            distanceM={game.distanceM}
                            onChange={(distanceM) => dispatch(changeGameOptions(game.id, { distanceM }))}
                        />
                        <SpeedReadout reading={measurement ?? lastReading} isSaved={!measurement} digitSize={isShort ? 64 : 88} />
                    </View>
                    <View style={isLandscapePhone && styles.pane}>
                        <RadarControls
                            distanceM={game.distanceM}
                            initialMode={lastReading?.speedSource ?? 'timed'}
                            measurement={measurement}
                            onMeasure={setMeasurement}
                            onSave={saveSpeed}
                            padHeight={Math.max(130, height * 0.24)}
                        />
                    </View>
                </View>
            </BottomSheet>
        </ThemeProvider>
    );
}

const styles = StyleSheet.create({
    panes: { flexShrink: 1, gap: 12 },
    sideBySide: { flexDirection: 'row', gap: 24 },
    pane: { flex: 1 },
    // The readout shrinks for the keyboard, so that the field and Save stay in view.
    display: { flexShrink: 1, gap: 4, overflow: 'hidden' },
});
