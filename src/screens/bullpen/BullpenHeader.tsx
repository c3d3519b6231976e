import { memo, type ReactElement } from 'react';

import { StackHeader } from '@/components/layout/StackHeader';
import { DistanceChip } from '@/components/radar/DistanceChip';
import { changeGameOptions } from '@/state/games/gameThunks';
import { useAppDispatch } from '@/state/hooks';

interface BullpenHeaderProps {
    gameId: string;
    pitcherName: string | undefined;
    distanceM: number;
}

export const BullpenHeader = memo(function BullpenHeader({ gameId, pitcherName, distanceM }: BullpenHeaderProps): ReactElement {
    const dispatch = useAppDispatch();
    return (
        <StackHeader title={pitcherName ?? 'Bullpen'}>
            <DistanceChip
                distanceM={distanceM}
                onChange={(changedM) => dispatch(changeGameOptions(gameId, { distanceM: changedM }))}
            />
        </StackHeader>
    );
});
