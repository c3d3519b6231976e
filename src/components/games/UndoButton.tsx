import type { ReactElement } from 'react';

import type { GameRecord } from '@/domain/types';
import { undoLastAction } from '@/state/games/gameThunks';
import { useAppDispatch } from '@/state/hooks';

import { ActionButton } from '../common/ActionButton';

interface UndoButtonProps {
    record: GameRecord;
    isDisabled?: boolean;
}

export function UndoButton({ record: { game, undoSnapshots }, isDisabled }: UndoButtonProps): ReactElement {
    const dispatch = useAppDispatch();
    return (
        <ActionButton
            label="Undo"
            icon="undo-variant"
            variant="secondary"
            flex={1}
            isDisabled={isDisabled || undoSnapshots.length === 0}
            onPress={() => dispatch(undoLastAction(game.id))}
        />
    );
}
