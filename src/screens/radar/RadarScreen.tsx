import { useMemo, useState, type ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { IconAction } from '@/components/common/IconAction';
import { NavyPanel } from '@/components/layout/NavyPanel';
import { SplitPanes } from '@/components/layout/SplitPanes';
import { StackHeader } from '@/components/layout/StackHeader';
import { RadarControls } from '@/components/radar/RadarControls';
import { RadarToolbar } from '@/components/radar/RadarToolbar';
import { useUnsavedMeasurement } from '@/components/radar/useUnsavedMeasurement';
import { StatCard } from '@/components/stats/StatTiles';
import { getInitialDistanceM } from '@/domain/distance';
import { buildSpeedSeries, computeSpeedStatistics } from '@/domain/speedSeries';
import { formatSpeed } from '@/domain/speedUnits';
import { useLayout } from '@/hooks/useLayout';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { selectRadarEntries } from '@/state/radar/radarSlice';
import { saveRadarEntry } from '@/state/radar/radarThunks';
import { distanceUsed, selectSettings } from '@/state/settings/settingsSlice';

import { RadarEntryList } from './RadarEntryList';
import { RadarSessionSheet } from './RadarSessionSheet';
import { SpeedGauge } from './SpeedGauge';

export function RadarScreen(): ReactElement {
    const dispatch = useAppDispatch();
    const { height, isTablet, isLandscapePhone } = useLayout();
    const settings = useAppSelector(selectSettings);
    const entries = useAppSelector(selectRadarEntries);
    const distanceM = getInitialDistanceM(settings, 'radar');
    const [measurement, setMeasurement] = useUnsavedMeasurement(distanceM);
    const [isSessionOpen, setIsSessionOpen] = useState(false);
    const statistics = useMemo(() => computeSpeedStatistics(buildSpeedSeries(entries)), [entries]);
    const stats = [
        { label: 'Saved', value: entries.length },
        { label: 'Average', value: formatSpeed(statistics?.average, settings.unit) },
        { label: 'Max', value: formatSpeed(statistics?.max, settings.unit) },
    ];

    const header = (
        <StackHeader title="Radar">
            <IconAction icon="format-list-numbered" label="Saved speeds" onPress={() => setIsSessionOpen(true)} />
        </StackHeader>
    );
    const display = (
        <View style={styles.fill}>
            <RadarToolbar
                distanceM={distanceM}
                onChange={(changedM) => dispatch(distanceUsed({ context: 'radar', distanceM: changedM }))}
            />
            <SpeedGauge reading={measurement ?? entries.at(-1)} isSaved={!measurement} />
            <StatCard stats={stats} />
        </View>
    );
    const controls = (
        <>
            {isTablet && (
                <Card style={styles.entryList}>
                    <RadarEntryList entries={entries} />
                </Card>
            )}
            <RadarControls
                distanceM={distanceM}
                initialMode="timed"
                measurement={measurement}
                onMeasure={setMeasurement}
                onSave={(savedMeasurement) => dispatch(saveRadarEntry(savedMeasurement))}
                padHeight={isLandscapePhone ? height : height * 0.4 - 112}
            />
        </>
    );
    return (
        <NavyPanel style={styles.fill}>
            <KeyboardAvoidingView behavior="padding" style={styles.fill}>
                <SplitPanes header={header} display={display} controls={controls} />
            </KeyboardAvoidingView>
            {isSessionOpen && <RadarSessionSheet entries={entries} onClose={() => setIsSessionOpen(false)} />}
        </NavyPanel>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    entryList: { flex: 1, marginBottom: 12, paddingVertical: 0 },
});
