import { MAX_RADAR_ENTRIES } from '@/domain/limits';
import type { SpeedMeasurement } from '@/domain/types';

import { noticeShown } from '../notice/noticeSlice';
import type { AppThunk } from '../store';
import { getTimestamp } from '../timestamp';
import { radarEntrySaved, selectRadarEntries } from './radarSlice';

export function saveRadarEntry(measurement: SpeedMeasurement): AppThunk {
    return (dispatch, getState, { createId }) => {
        const isFull = selectRadarEntries(getState()).length >= MAX_RADAR_ENTRIES;
        if (isFull) dispatch(noticeShown('Not saved: this radar session is full. Share it and clear it to go on.'));
        else dispatch(radarEntrySaved({ ...measurement, id: createId(), at: getTimestamp() }));
    };
}
