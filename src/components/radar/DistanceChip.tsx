import { useState, type ReactElement } from 'react';

import { formatDistance } from '@/domain/distance';
import { useAppSelector } from '@/state/hooks';
import { selectUnit } from '@/state/settings/settingsSlice';

import { ChoiceChip } from '../common/ChoiceChip';
import { DistanceSheet } from './DistanceSheet';

export interface DistanceChipProps {
    distanceM: number;
    onChange: (distanceM: number) => void;
}

export function DistanceChip({ distanceM, onChange }: DistanceChipProps): ReactElement {
    const [isEditing, setIsEditing] = useState(false);
    const label = formatDistance(distanceM, useAppSelector(selectUnit));
    return (
        <>
            <ChoiceChip
                label={label}
                accessibilityLabel={`Pitching distance, ${label}`}
                icon="ruler"
                hasDropdown
                onPress={() => setIsEditing(true)}
            />
            {isEditing && <DistanceSheet distanceM={distanceM} onChange={onChange} onClose={() => setIsEditing(false)} />}
        </>
    );
}
