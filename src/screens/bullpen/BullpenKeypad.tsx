import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { KeypadLayout } from '@/components/live/KeypadLayout';
import { UndoKey, UtilityKey } from '@/components/live/Keys';
import { TimingPad } from '@/components/radar/TimingPad';
import type { SpeedMeasurement } from '@/domain/types';
import { setPendingSpeed } from '@/state/games/gameThunks';
import { useAppDispatch } from '@/state/hooks';

import type { BullpenSheet } from './BullpenMenuSheet';

interface BullpenKeypadProps {
    gameId: string;
    distanceM: number;
    pendingSpeed: SpeedMeasurement | null;
    canUndo: boolean;
    onOpenSheet: (sheet: BullpenSheet) => void;
}

/** Holds the count, the totals and one recent pitch. */
const DISPLAY_HEIGHT = 300;

export const BullpenKeypad = memo(function BullpenKeypad({
    gameId,
    distanceM,
    pendingSpeed,
    canUndo,
    onOpenSheet,
}: BullpenKeypadProps): ReactElement {
    const dispatch = useAppDispatch();
    return (
        <KeypadLayout
            gameId={gameId}
            displayHeight={DISPLAY_HEIGHT}
            middleGrowth={1.8}
            utilityKeys={
                <>
                    <UndoKey gameId={gameId} canUndo={canUndo} />
                    {pendingSpeed ? (
                        <UtilityKey
                            label="Discard"
                            icon="close-circle-outline"
                            onPress={() => dispatch(setPendingSpeed(gameId, null))}
                        />
                    ) : (
                        <UtilityKey label="Type speed" icon="dialpad" onPress={() => onOpenSheet('typeSpeed')} />
                    )}
                    <UtilityKey label="Menu" icon="dots-horizontal" onPress={() => onOpenSheet('menu')} testID="key-menu" />
                </>
            }
            middleKeys={
                <TimingPad
                    distanceM={distanceM}
                    result={pendingSpeed}
                    onMeasure={(measurement) => dispatch(setPendingSpeed(gameId, measurement))}
                    style={styles.pad}
                />
            }
        />
    );
});

const styles = StyleSheet.create({
    pad: { flex: 2.4 },
});
