import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ContentFailure } from '../lib/content/contentErrors';

export interface ContentUpdateState {
  phase: 'idle' | 'checking' | 'downloading' | 'installing' | 'upToDate' | 'failed';
  receivedBytes: number;
  totalBytes: number;
  /** The cause of the last failed update; cleared by the next one that succeeds. */
  failure: ContentFailure | null;
}

const initialState: ContentUpdateState = {
  phase: 'idle',
  receivedBytes: 0,
  totalBytes: 0,
  failure: null,
};

export const contentUpdateSlice = createSlice({
  name: 'contentUpdate',
  initialState,
  reducers: {
    reportContentUpdate(state, action: PayloadAction<Partial<ContentUpdateState>>) {
      Object.assign(state, action.payload);
    },
  },
});

export const { reportContentUpdate } = contentUpdateSlice.actions;
