import { memo, type ReactElement } from 'react';

import { KeypadLayout } from '@/components/live/KeypadLayout';
import { PitchKey, UndoKey, UtilityKey } from '@/components/live/Keys';
import { scorePlay } from '@/state/games/gameThunks';
import { useAppDispatch } from '@/state/hooks';

import type { LiveGameSheet } from './GameMenuSheet';

interface PitchKeypadProps {
    gameId: string;
    canUndo: boolean;
    onOpenSheet: (sheet: LiveGameSheet) => void;
}

/** Holds the scoreboard with its line score, the pitcher strip and the last action. */
const DISPLAY_HEIGHT = 500;

export const PitchKeypad = memo(function PitchKeypad({ gameId, canUndo, onOpenSheet }: PitchKeypadProps): ReactElement {
    const dispatch = useAppDispatch();
    return (
        <KeypadLayout
            gameId={gameId}
            displayHeight={DISPLAY_HEIGHT}
            middleGrowth={0.3}
            utilityKeys={
                <>
                    <UndoKey gameId={gameId} canUndo={canUndo} />
                    <UtilityKey label="Radar" icon="speedometer" onPress={() => onOpenSheet('radar')} testID="key-radar" />
                    <UtilityKey
                        label="Out +1"
                        icon="hand-back-right-outline"
                        onPress={() => dispatch(scorePlay(gameId, { type: 'out' }))}
                        testID="key-out"
                    />
                    <UtilityKey
                        label="Run +1"
                        icon="run-fast"
                        onPress={() => dispatch(scorePlay(gameId, { type: 'run' }))}
                        testID="key-run"
                    />
                    <UtilityKey label="Menu" icon="dots-horizontal" onPress={() => onOpenSheet('menu')} testID="key-menu" />
                </>
            }
            middleKeys={
                <>
                    <PitchKey gameId={gameId} result="foul" />
                    <PitchKey gameId={gameId} result="inPlay" />
                </>
            }
        />
    );
});
