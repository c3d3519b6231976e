import { useState, type ReactElement } from 'react';

import { ChipGroup, ChoiceChip } from '@/components/common/ChoiceChip';
import { ListRow } from '@/components/common/ListRow';
import { DistanceSheet } from '@/components/radar/DistanceSheet';
import { formatDistance } from '@/domain/distance';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { defaultDistanceChanged, selectSettings } from '@/state/settings/settingsSlice';

const NO_DEFAULT_LABEL = 'By sport';

export function DefaultDistanceRow(): ReactElement {
    const dispatch = useAppDispatch();
    const { defaultDistanceM, unit } = useAppSelector(selectSettings);
    const [isEditing, setIsEditing] = useState(false);

    function changeDefault(distanceM: number | null): void {
        dispatch(defaultDistanceChanged(distanceM));
        setIsEditing(false);
    }

    return (
        <>
            <ListRow
                icon="ruler"
                title="Default distance"
                value={defaultDistanceM === null ? NO_DEFAULT_LABEL : formatDistance(defaultDistanceM, unit)}
                onPress={() => setIsEditing(true)}
            />
            {isEditing && (
                <DistanceSheet distanceM={defaultDistanceM} onChange={changeDefault} onClose={() => setIsEditing(false)}>
                    <ChipGroup>
                        <ChoiceChip
                            label={NO_DEFAULT_LABEL}
                            isSelected={defaultDistanceM === null}
                            onPress={() => changeDefault(null)}
                        />
                    </ChipGroup>
                </DistanceSheet>
            )}
        </>
    );
}
