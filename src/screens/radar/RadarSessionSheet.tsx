import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { ButtonRow } from '@/components/common/ButtonRow';
import { BottomSheet } from '@/components/overlays/BottomSheet';
import { ConfirmDialog } from '@/components/overlays/ConfirmDialog';
import { formatQuantity } from '@/domain/labels';
import { buildFileName } from '@/domain/report/fileName';
import { formatRadarSessionText } from '@/domain/report/reportText';
import type { RadarEntry } from '@/domain/types';
import { useLayout } from '@/hooks/useLayout';
import { useSharing } from '@/hooks/useSharing';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { radarSessionCleared } from '@/state/radar/radarSlice';
import { selectUnit } from '@/state/settings/settingsSlice';
import { getTimestamp } from '@/state/timestamp';

import { RadarEntryList } from './RadarEntryList';

interface RadarSessionSheetProps {
    entries: RadarEntry[];
    onClose: () => void;
}

export function RadarSessionSheet({ entries, onClose }: RadarSessionSheetProps): ReactElement {
    const dispatch = useAppDispatch();
    const unit = useAppSelector(selectUnit);
    const { height } = useLayout();
    const { isSharing, startSharing } = useSharing();
    const [isClearing, setIsClearing] = useState(false);

    function shareSession(): void {
        const fileName = buildFileName('radar', getTimestamp(), 'txt');
        startSharing((sharing) =>
            sharing.shareTextFile({ fileName, mimeType: 'text/plain', content: formatRadarSessionText(entries, unit) }),
        );
    }

    function clearSession(): void {
        dispatch(radarSessionCleared());
        onClose();
    }

    const footer = entries.length > 0 && (
        <ButtonRow>
            <ActionButton label="Clear" variant="danger" flex={1} onPress={() => setIsClearing(true)} />
            <ActionButton label="Share" icon="share-variant" flex={2} isBusy={isSharing} onPress={shareSession} />
        </ButtonRow>
    );
    return (
        <>
            <BottomSheet title="Saved speeds" isScrollable={false} onClose={onClose} footer={footer}>
                <View style={{ height: height * 0.55 }}>
                    <RadarEntryList entries={entries} />
                </View>
            </BottomSheet>
            {isClearing && (
                <ConfirmDialog
                    title="Clear this session?"
                    message={`This deletes ${formatQuantity(entries.length, 'saved speed')}.`}
                    confirmLabel="Clear"
                    isDestructive
                    onConfirm={clearSession}
                    onCancel={() => setIsClearing(false)}
                />
            )}
        </>
    );
}
