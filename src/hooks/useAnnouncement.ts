import { useEffect, useRef } from 'react';

import { useServices } from './useServices';

/** Has the screen reader speak `message` whenever `trigger` changes after the first render. */
export function useAnnouncement(message: string | null, trigger: unknown = message): void {
    const { announceMessage } = useServices();
    const previousTriggerRef = useRef(trigger);
    useEffect(() => {
        if (trigger !== previousTriggerRef.current && message) announceMessage(message);
        previousTriggerRef.current = trigger;
    }, [announceMessage, message, trigger]);
}
