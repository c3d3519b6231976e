import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useBackButton } from '@/hooks/useBackButton';

import { DiscardDialog } from './ConfirmDialog';
import { useOverlay } from './OverlayHost';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

interface BottomSheetProps extends SheetPanelProps {
    /** When true, closing the sheet asks first. */
    hasUnsavedInput?: boolean;
}

/** Open while mounted. The close button, the scrim, a swipe down and Android's back button all call `onClose`. */
export function BottomSheet({ hasUnsavedInput, onClose, ...panelProps }: BottomSheetProps): ReactElement {
    const [isConfirming, setIsConfirming] = useState(false);
    const { isOnTop } = useOverlay();

    function requestClose(): void {
        Keyboard.dismiss();
        if (hasUnsavedInput) setIsConfirming(true);
        else onClose();
    }

    useBackButton(requestClose, isOnTop);
    useAnnouncement(isOnTop ? panelProps.title : null);

    return (
        <>
            <Portal>
                <View collapsable={false} aria-hidden={!isOnTop} style={StyleSheet.absoluteFill}>
                    <SheetPanel {...panelProps} onClose={requestClose} />
                </View>
            </Portal>
            {isConfirming && <DiscardDialog onConfirm={onClose} onCancel={() => setIsConfirming(false)} />}
        </>
    );
}
