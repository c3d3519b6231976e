import { useFocusEffect } from 'expo-router';
import { memo, useCallback, useState, type ReactElement } from 'react';

import { GAME_KIND_NOUNS } from '@/domain/labels';
import type { GameKind } from '@/domain/types';
import { useBackButton } from '@/hooks/useBackButton';
import { useServices } from '@/hooks/useServices';

import { goBack } from '../layout/navigation';
import { ConfirmDialog } from '../overlays/ConfirmDialog';
import { useOverlayStack } from '../overlays/OverlayHost';

interface LiveScreenGuardProps {
    kind: GameKind;
}

/** Keeps the screen awake, and asks before Android's back swipe leaves it. */
export const LiveScreenGuard = memo(function LiveScreenGuard({ kind }: LiveScreenGuardProps): ReactElement | null {
    const { display } = useServices();
    const { topOverlayId } = useOverlayStack();
    const [isConfirming, setIsConfirming] = useState(false);
    useFocusEffect(useCallback(() => display.keepAwake(), [display]));
    useBackButton(() => setIsConfirming(true), topOverlayId === undefined);

    if (!isConfirming) return null;
    return (
        <ConfirmDialog
            title={`Leave this ${GAME_KIND_NOUNS[kind]}?`}
            message="It stays in progress, and you can resume it from Home."
            confirmLabel="Leave"
            cancelLabel="Stay"
            onConfirm={goBack}
            onCancel={() => setIsConfirming(false)}
        />
    );
});
