import { useRef } from 'react';

/** Wraps `action` to run once per mount, so that a double tap on a closing form creates one record. */
export function useSingleCall<Args extends unknown[]>(action: (...args: Args) => void): (...args: Args) => void {
    const isCalledRef = useRef(false);
    return (...args) => {
        if (isCalledRef.current) return;
        isCalledRef.current = true;
        action(...args);
    };
}
