import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLayout } from '@/hooks/useLayout';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { noticeDismissed, selectNoticeMessage } from '@/state/notice/noticeSlice';
import { selectIsSaveFailing } from '@/state/persistence/storageStatusSlice';
import { COLUMN_WIDTH, RADII } from '@/styles/metrics';
import { MAX_FONT_SCALE } from '@/styles/typography';

import { Badge } from '../common/Badge';
import { getPaneMetrics } from '../layout/SplitPanes';

const SAVE_FAILURE_MESSAGE = 'Couldn’t save. Will try again.';
const SNACKBAR_DURATION_MS = 5000;

/** The app's snackbar and its save warning. Both appear at the top, so that they never cover a key. */
export function Notices(): ReactElement {
    const dispatch = useAppDispatch();
    const { top, bottom } = useSafeAreaInsets();
    const layout = useLayout();
    // The pitch count is at the top of the right pane, so the warning stays left of that pane.
    const rightPaneWidth = layout.width - getPaneMetrics(layout, bottom).displayWidth;
    const message = useAppSelector(selectNoticeMessage);
    const isSaveFailing = useAppSelector(selectIsSaveFailing);
    useAnnouncement(message);
    useAnnouncement(isSaveFailing ? SAVE_FAILURE_MESSAGE : null);

    function dismissNotice(): void {
        dispatch(noticeDismissed());
    }

    return (
        <>
            {isSaveFailing && (
                <View role="alert" style={[styles.saveWarning, { top: top + 10, right: rightPaneWidth + 12 }]}>
                    <Badge label={SAVE_FAILURE_MESSAGE} tone="warning" icon="content-save-alert" />
                </View>
            )}
            {message !== null && (
                <Snackbar
                    key={message}
                    visible
                    duration={SNACKBAR_DURATION_MS}
                    onDismiss={dismissNotice}
                    onIconPress={dismissNotice}
                    iconAccessibilityLabel="Dismiss"
                    maxFontSizeMultiplier={MAX_FONT_SCALE}
                    style={styles.snackbar}
                    wrapperStyle={[styles.snackbarArea, { top }]}
                >
                    {message}
                </Snackbar>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    saveWarning: { position: 'absolute', pointerEvents: 'none' },
    snackbar: { borderRadius: RADII.control },
    snackbarArea: { bottom: 'auto', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
});
