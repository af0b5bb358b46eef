import { configureStore, type EnhancedStore } from '@reduxjs/toolkit';

import type { ApiClient } from '@/api/client';
import type { MemberContext } from '@/database/types';
import type { SyncState } from '@/sync/syncState';

import { localApi } from './localApi';
import { serverApi } from './serverApi';
import { syncSlice } from './syncSlice';

export interface RootState {
  sync: SyncState;
}

export interface MemberStore {
  store: EnhancedStore<RootState>;
  setSyncState(state: SyncState): void;
  /** Waits for the running queries, then empties the cache. */
  dispose(): Promise<void>;
}

/** Each sign-in gets its own store, so no cached record outlives its member's session. */
export function createMemberStore(context: MemberContext, api: ApiClient): MemberStore {
  const store = configureStore({
    reducer: {
      sync: syncSlice.reducer,
      [localApi.reducerPath]: localApi.reducer,
      [serverApi.reducerPath]: serverApi.reducer,
    },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: { ...context, api } },
        // These development checks walk every cached row on each action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(localApi.middleware, serverApi.middleware),
  });

  const unsubscribe = context.database.subscribe((tableNames) => {
    store.dispatch(localApi.util.invalidateTags(tableNames.map((id) => ({ type: 'table', id }))));
  });

  return {
    store,
    setSyncState: (state) => void store.dispatch(syncSlice.actions.setSyncState(state)),
    async dispose() {
      unsubscribe();
      await Promise.all(store.dispatch(localApi.util.getRunningQueriesThunk()));
      store.dispatch(localApi.util.resetApiState());
      store.dispatch(serverApi.util.resetApiState());
    },
  };
}
