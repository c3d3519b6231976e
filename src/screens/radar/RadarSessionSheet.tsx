import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { ButtonRow } from '@/components/common/ButtonRow';
import { IconAction } from '@/components/common/IconAction';
import { ListRow } from '@/components/common/ListRow';
import { ListDivider } from '@/components/common/RowGroup';
import { StatusMessage } from '@/components/common/StatusMessage';
import { BottomSheet } from '@/components/overlays/BottomSheet';
import { ConfirmDialog } from '@/components/overlays/ConfirmDialog';
import { SpeedQuantity } from '@/components/stats/Quantity';
import { formatDistance } from '@/domain/distance';
import { formatQuantity, formatStartTime } from '@/domain/labels';
import { buildFileName } from '@/domain/report/fileName';
import { formatRadarSessionText } from '@/domain/report/reportText';
import { getSpeedValue } from '@/domain/speedSeries';
import type { RadarEntry } from '@/domain/types';
import { useLayout } from '@/hooks/useLayout';
import { useSharing } from '@/hooks/useSharing';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { radarEntryDeleted, radarSessionCleared } from '@/state/radar/radarSlice';
import { selectUnit } from '@/state/settings/settingsSlice';
import { getTimestamp } from '@/state/timestamp';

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
    const newestFirst = useMemo(() => [...entries].reverse(), [entries]);
    const isEmpty = entries.length === 0;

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

    function renderEntry({ item: entry, index }: { item: RadarEntry; index: number }): ReactElement {
        const source = entry.distanceM === null ? 'Typed in' : `Estimate at ${formatDistance(entry.distanceM, unit)}`;
        return (
            <ListRow title={source} description={formatStartTime(entry.at)}>
                <SpeedQuantity speed={getSpeedValue(entry)} />
                <IconAction
                    icon="trash-can-outline"
                    label={`Delete speed ${entries.length - index}`}
                    onPress={() => dispatch(radarEntryDeleted(entry.id))}
                />
            </ListRow>
        );
    }

    const footer = !isEmpty && (
        <ButtonRow>
            <ActionButton label="Clear" variant="danger" flex={1} onPress={() => setIsClearing(true)} />
            <ActionButton label="Share" icon="share-variant" flex={2} isBusy={isSharing} onPress={shareSession} />
        </ButtonRow>
    );
    return (
        <>
            <BottomSheet title="Saved speeds" isScrollable={false} onClose={onClose} footer={footer}>
                <View style={{ height: height * 0.55 }}>
                    {isEmpty ? (
                        <StatusMessage
                            icon="speedometer"
                            title="No speeds saved"
                            message="Time a pitch or type a speed, then tap Save."
                        />
                    ) : (
                        <FlashList
                            data={newestFirst}
                            keyExtractor={(entry) => entry.id}
                            renderItem={renderEntry}
                            ItemSeparatorComponent={ListDivider}
                        />
                    )}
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
