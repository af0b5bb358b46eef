import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { INITIAL_SYNC_STATE, type SyncState } from '@/sync/syncState';

/** Mirrors the sync engine's state for badges and banners. */
export const syncSlice = createSlice({
  name: 'sync',
  initialState: INITIAL_SYNC_STATE,
  reducers: {
    setSyncState: (_state, action: PayloadAction<SyncState>) => action.payload,
  },
});
