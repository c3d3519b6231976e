import type { ReactElement } from 'react';

import { ActionButton } from '@/components/common/ActionButton';
import { ListRow } from '@/components/common/ListRow';
import { RowGroup } from '@/components/common/RowGroup';
import { PitchLogLink } from '@/components/games/PitchLogLink';
import { GAME_OPTIONS_TITLES } from '@/components/live/GameOptionsSheet';
import { BottomSheet } from '@/components/overlays/BottomSheet';
import { UnitToggle } from '@/components/radar/UnitToggle';
import { endGame } from '@/state/games/gameThunks';
import { useAppDispatch } from '@/state/hooks';

export type BullpenSheet = 'menu' | 'typeSpeed' | 'changePitcher' | 'options';

interface BullpenMenuSheetProps {
    gameId: string;
    onOpenSheet: (sheet: BullpenSheet) => void;
    onClose: () => void;
}

export function BullpenMenuSheet({ gameId, onOpenSheet, onClose }: BullpenMenuSheetProps): ReactElement {
    const dispatch = useAppDispatch();
    return (
        <BottomSheet
            title="Menu"
            onClose={onClose}
            footer={<ActionButton label="End session" icon="flag-checkered" onPress={() => dispatch(endGame(gameId))} />}
        >
            <RowGroup>
                <PitchLogLink gameId={gameId} onOpen={onClose} />
                <ListRow icon="tune" title={GAME_OPTIONS_TITLES.bullpen} onPress={() => onOpenSheet('options')} />
                <ListRow icon="speedometer" title="Speed unit">
                    <UnitToggle />
                </ListRow>
            </RowGroup>
        </BottomSheet>
    );
}
