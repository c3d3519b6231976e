import type { Sharing } from '@/services/types';
import { useAppDispatch } from '@/state/hooks';
import { noticeShown } from '@/state/notice/noticeSlice';

import { useExclusiveTask } from './useExclusiveTask';
import { useServices } from './useServices';

interface SharingControls {
    isSharing: boolean;
    /** Tells the user when `openShareSheet` fails. */
    startSharing: (openShareSheet: (sharing: Sharing) => Promise<void>) => Promise<void>;
}

export function useSharing(): SharingControls {
    const dispatch = useAppDispatch();
    const { sharing } = useServices();
    const { isRunning, runTask } = useExclusiveTask();
    return {
        isSharing: isRunning,
        startSharing: (openShareSheet) =>
            runTask(async () => {
                try {
                    await openShareSheet(sharing);
                } catch {
                    dispatch(noticeShown('Couldn’t share that. Try again.'));
                }
            }),
    };
}
