import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PITCH_RESULT_INITIALS } from '@/domain/labels';
import type { PitchResult } from '@/domain/types';
import { PITCH_RESULT_COLORS } from '@/styles/palette';

import { AppText } from '../common/AppText';

interface ResultDotProps {
    result: PitchResult;
}

export const ResultDot = memo(function ResultDot({ result }: ResultDotProps): ReactElement {
    const { background, foreground } = PITCH_RESULT_COLORS[result];
    return (
        <View aria-hidden style={[styles.dot, { backgroundColor: background }]}>
            <AppText variant="numeral" size={15} color={foreground}>
                {PITCH_RESULT_INITIALS[result]}
            </AppText>
        </View>
    );
});

const styles = StyleSheet.create({
    dot: { width: 26, height: 26, alignItems: 'center', justifyContent: 'center', borderRadius: 13 },
});
