import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PITCH_RESULT_LABELS } from '@/domain/labels';
import type { PitchResult } from '@/domain/types';
import { useLayout } from '@/hooks/useLayout';
import { scorePlay, undoLastAction } from '@/state/games/gameThunks';
import { useAppDispatch } from '@/state/hooks';
import { playHaptic } from '@/state/settings/playHaptic';
import { RADII } from '@/styles/metrics';
import { PITCH_RESULT_COLORS } from '@/styles/palette';
import { useColors } from '@/styles/theme';

import { AppIcon, type IconName } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { TapSurface, type TapSurfaceProps } from './TapSurface';

type KeyProps = Omit<TapSurfaceProps, 'style' | 'children'>;

const PITCH_KEY_TEST_IDS: Record<PitchResult, string> = {
    ball: 'key-ball',
    strike: 'key-strike',
    foul: 'key-foul',
    inPlay: 'key-in-play',
};

function Key({ onPress, style, ...surfaceProps }: TapSurfaceProps): ReactElement {
    const dispatch = useAppDispatch();

    function handlePress(): void {
        dispatch(playHaptic('tap'));
        onPress();
    }

    return <TapSurface {...surfaceProps} onPress={handlePress} style={[styles.key, style]} />;
}

export function PitchKey({ gameId, result }: { gameId: string; result: PitchResult }): ReactElement {
    const dispatch = useAppDispatch();
    const { isLandscapePhone } = useLayout();
    const { background, foreground } = PITCH_RESULT_COLORS[result];
    const label = PITCH_RESULT_LABELS[result];
    const portraitSize = result === 'ball' || result === 'strike' ? 38 : 28;
    return (
        <Key
            label={label}
            onPress={() => dispatch(scorePlay(gameId, { type: 'pitch', input: result }))}
            testID={PITCH_KEY_TEST_IDS[result]}
            style={{ backgroundColor: background }}
        >
            <AppText variant="title" size={isLandscapePhone ? 24 : portraitSize} color={foreground}>
                {label}
            </AppText>
        </Key>
    );
}

export function UtilityKey({ icon, flex = 1, ...keyProps }: KeyProps & { icon: IconName; flex?: number }): ReactElement {
    const colors = useColors();
    return (
        <Key {...keyProps} style={{ flex, backgroundColor: colors.surface, borderColor: colors.outline, borderWidth: 1 }}>
            <AppIcon name={icon} />
            <AppText variant="strong" size={13} numberOfLines={1}>
                {keyProps.label}
            </AppText>
        </Key>
    );
}

export function UndoKey({ gameId, canUndo }: { gameId: string; canUndo: boolean }): ReactElement {
    const dispatch = useAppDispatch();
    return (
        <UtilityKey
            label="Undo"
            icon="undo-variant"
            isDisabled={!canUndo}
            onPress={() => dispatch(undoLastAction(gameId))}
            testID="key-undo"
        />
    );
}

const styles = StyleSheet.create({
    key: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.key },
});
