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
/** Fits "Type speed" in large text at a screen width of 320. */
const SPEED_KEY_FLEX = 1.55;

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
                            flex={SPEED_KEY_FLEX}
                            onPress={() => dispatch(setPendingSpeed(gameId, null))}
                        />
                    ) : (
                        <UtilityKey
                            label="Type speed"
                            icon="dialpad"
                            flex={SPEED_KEY_FLEX}
                            onPress={() => onOpenSheet('typeSpeed')}
                        />
                    )}
                    <UtilityKey label="Pitcher" icon="account-switch" onPress={() => onOpenSheet('changePitcher')} />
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
