import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { describePitch } from '@/domain/scoreboardLabels';
import { getSpeedValue } from '@/domain/speedSeries';
import type { Pitch } from '@/domain/types';

import { AppText } from '../common/AppText';
import { Fill, Row } from '../common/Row';
import { SpeedQuantity } from '../stats/Quantity';
import { ResultDot } from '../stats/ResultDot';

interface PitchRowProps {
    pitch: Pitch;
    pitchNumber: number;
    description?: string;
}

export const PITCH_ROW_HEIGHT = 48;

export const PitchRow = memo(function PitchRow({ pitch, pitchNumber, description }: PitchRowProps): ReactElement {
    return (
        <Row style={styles.row}>
            <AppText variant="numeral" size={18} tone="muted" style={styles.number}>
                {pitchNumber}
            </AppText>
            <ResultDot result={pitch.result} />
            <Fill>
                <AppText variant="strong">{describePitch(pitch)}</AppText>
                {description !== undefined && (
                    <AppText variant="caption" tone="muted" numberOfLines={1}>
                        {description}
                    </AppText>
                )}
            </Fill>
            <SpeedQuantity speed={getSpeedValue(pitch)} />
        </Row>
    );
});

const styles = StyleSheet.create({
    row: { minHeight: PITCH_ROW_HEIGHT, gap: 10 },
    number: { minWidth: 26 },
});
