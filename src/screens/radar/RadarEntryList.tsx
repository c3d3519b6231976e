import { memo, type ReactElement } from 'react';

import { IconAction } from '@/components/common/IconAction';
import { ListRow } from '@/components/common/ListRow';
import { ListDivider } from '@/components/common/RowGroup';
import { StatusMessage } from '@/components/common/StatusMessage';
import { VirtualList } from '@/components/layout/VirtualList';
import { SpeedQuantity } from '@/components/stats/Quantity';
import { formatDistance } from '@/domain/distance';
import { formatStartTime } from '@/domain/labels';
import { getSpeedValue } from '@/domain/speedSeries';
import type { RadarEntry } from '@/domain/types';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { radarEntryDeleted } from '@/state/radar/radarSlice';
import { selectUnit } from '@/state/settings/settingsSlice';

interface RadarEntryListProps {
    /** Oldest first. The list shows the newest first. */
    entries: RadarEntry[];
}

export const RadarEntryList = memo(function RadarEntryList({ entries }: RadarEntryListProps): ReactElement {
    const dispatch = useAppDispatch();
    const unit = useAppSelector(selectUnit);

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

    if (entries.length === 0)
        return <StatusMessage icon="speedometer" title="No speeds saved" message="Time a pitch or type a speed, then tap Save." />;
    return (
        <VirtualList
            data={[...entries].reverse()}
            keyExtractor={(entry) => entry.id}
            renderItem={renderEntry}
            ItemSeparatorComponent={ListDivider}
        />
    );
});
