import type { ExternalOuting, Pitcher } from '@/domain/types';

import type { AppThunk } from '../store';
import { getTimestamp } from '../timestamp';
import { externalOutingAdded, externalOutingDeleted, pitcherAdded, pitcherEdited, type PitcherDetails } from './pitchersSlice';

export function createPitcher(details: PitcherDetails): AppThunk<Pitcher> {
    return (dispatch, _getState, { createId }) => {
        const at = getTimestamp();
        const pitcher: Pitcher = { ...details, id: createId(), externalOutings: [], createdAt: at, updatedAt: at };
        dispatch(pitcherAdded(pitcher));
        return pitcher;
    };
}

export function editPitcher(pitcherId: string, details: PitcherDetails): AppThunk {
    return (dispatch) => dispatch(pitcherEdited({ pitcherId, details, at: getTimestamp() }));
}

export function addExternalOuting(pitcherId: string, outing: Omit<ExternalOuting, 'id'>): AppThunk {
    return (dispatch, _getState, { createId }) =>
        dispatch(externalOutingAdded({ pitcherId, outing: { ...outing, id: createId() }, at: getTimestamp() }));
}

export function deleteExternalOuting(pitcherId: string, outingId: string): AppThunk {
    return (dispatch) => dispatch(externalOutingDeleted({ pitcherId, outingId, at: getTimestamp() }));
}
