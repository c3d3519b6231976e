import { useNavigation } from 'expo-router';
import {
    createContext,
    useCallback,
    useContext,
    useEffect,
    useId,
    useLayoutEffect,
    useMemo,
    useState,
    type ReactElement,
    type ReactNode,
} from 'react';
import { Keyboard } from 'react-native';
import { Portal } from 'react-native-paper';

import { Fill } from '../common/Row';

interface OverlayHostProps {
    /** Whether iOS's back swipe may leave the screen. It never may while an overlay, and what was typed in it, is open. */
    allowsBackSwipe: boolean;
    children: ReactNode;
}

interface OverlayStack {
    topOverlayId: string | undefined;
    /** Returns the function that removes the overlay again. */
    pushOverlay: (overlayId: string) => () => void;
}

const OverlayStackContext = createContext<OverlayStack | null>(null);

/**
 * Renders one screen's sheets and dialogs, and hides what they cover from screen readers. Each screen has its own
 * host, so that the Paywall can open over a sheet and return to it.
 */
export function OverlayHost({ allowsBackSwipe, children }: OverlayHostProps): ReactElement {
    const [overlayIds, setOverlayIds] = useState<string[]>([]);
    const topOverlayId = overlayIds.at(-1);
    const pushOverlay = useCallback((overlayId: string) => {
        setOverlayIds((ids) => [...ids, overlayId]);
        return () => setOverlayIds((ids) => ids.filter((id) => id !== overlayId));
    }, []);
    const stack = useMemo(() => ({ topOverlayId, pushOverlay }), [topOverlayId, pushOverlay]);

    const navigation = useNavigation();
    const gestureEnabled = allowsBackSwipe && topOverlayId === undefined;
    useEffect(() => navigation.setOptions({ gestureEnabled }), [navigation, gestureEnabled]);

    return (
        <OverlayStackContext value={stack}>
            <Portal.Host>
                <Fill collapsable={false} aria-hidden={topOverlayId !== undefined}>
                    {children}
                </Fill>
            </Portal.Host>
        </OverlayStackContext>
    );
}

export function useOverlayStack(): OverlayStack {
    const stack = useContext(OverlayStackContext);
    if (!stack) throw new Error('useOverlayStack requires an OverlayHost ancestor');
    return stack;
}

/** Registers the calling component as an overlay while it is mounted. */
export function useOverlay(): { isOnTop: boolean } {
    const overlayId = useId();
    const { topOverlayId, pushOverlay } = useOverlayStack();
    // A new sheet makes room only for a keyboard that opens after it, and a dialog makes none.
    useLayoutEffect(() => Keyboard.dismiss(), []);
    useEffect(() => pushOverlay(overlayId), [pushOverlay, overlayId]);
    return { isOnTop: topOverlayId === overlayId };
}
