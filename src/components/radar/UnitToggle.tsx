import type { ReactElement } from 'react';

import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { preferencesChanged, selectUnit } from '@/state/settings/settingsSlice';

import { createOptions, SegmentedControl } from '../common/SegmentedControl';

const UNIT_OPTIONS = createOptions({ mph: 'mph', kph: 'kph' });

export function UnitToggle(): ReactElement {
    const dispatch = useAppDispatch();
    const value = useAppSelector(selectUnit);
    return (
        <SegmentedControl
            label="Speed unit"
            options={UNIT_OPTIONS}
            value={value}
            onChange={(unit) => dispatch(preferencesChanged({ unit }))}
            isCompact
        />
    );
}
