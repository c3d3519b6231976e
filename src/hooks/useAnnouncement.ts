import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader speak `message` whenever `trigger` changes after the first render. */
export function useAnnouncement(message: string | null, trigger: unknown = message): void {
    const previousTriggerRef = useRef(trigger);
    useEffect(() => {
        if (trigger !== previousTriggerRef.current && message) AccessibilityInfo.announceForAccessibility(message);
        previousTriggerRef.current = trigger;
    }, [message, trigger]);
}
