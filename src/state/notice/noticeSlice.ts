import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { RootState } from '../store';

interface NoticeState {
    /** The text of the snackbar, or null while it is hidden. */
    message: string | null;
}

const initialState: NoticeState = { message: null };

const noticeSlice = createSlice({
    name: 'notice',
    initialState,
    reducers: {
        noticeShown(state, action: PayloadAction<string>) {
            state.message = action.payload;
        },
        noticeDismissed(state) {
            state.message = null;
        },
    },
});

export const { noticeShown, noticeDismissed } = noticeSlice.actions;
export const noticeReducer = noticeSlice.reducer;

export const selectNoticeMessage = (state: RootState): string | null => state.notice.message;
