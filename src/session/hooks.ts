import { use, useSyncExternalStore, type Context } from 'react';
import { useSelector } from 'react-redux';

import type { ApiClient } from '@/api/client';
import type { MemberContext } from '@/database/types';
import { DEFAULT_CURRENCY } from '@/domain/money';
import type { RootState } from '@/store/createStore';
import type { SyncEngine } from '@/sync/engine';
import type { SyncState } from '@/sync/syncState';

import {
  MemberSessionContext,
  ProfileContext,
  SessionControllerContext,
  type Profile,
} from './contexts';
import type { SessionController, SessionState } from './sessionController';

function useRequiredContext<Value>(context: Context<Value | null>): Value {
  const value = use(context);
  if (value === null) throw new Error('A session hook was called outside its provider');
  return value;
}

export function useSessionController(): SessionController {
  return useRequiredContext(SessionControllerContext);
}

export function useSessionState(): SessionState {
  const controller = useSessionController();
  return useSyncExternalStore(controller.subscribe, controller.getState);
}

export function useMemberContext(): MemberContext {
  return useRequiredContext(MemberSessionContext).context;
}

export function useApi(): ApiClient {
  return useRequiredContext(MemberSessionContext).api;
}

export function useSyncEngine(): SyncEngine {
  return useRequiredContext(MemberSessionContext).syncEngine;
}

export function useSyncState<Value>(selectValue: (state: SyncState) => Value): Value {
  return useSelector((state: RootState) => selectValue(state.sync));
}

export function useCurrentMember(): Profile['member'] {
  return useRequiredContext(ProfileContext).member;
}

export function useIsAdmin(): boolean {
  return useCurrentMember().role === 'admin';
}

export function useClinic(): Profile['clinic'] {
  return useRequiredContext(ProfileContext).clinic;
}

/** Also usable before sign-in. */
export function useCurrency(): string {
  return use(ProfileContext)?.clinic?.currency ?? DEFAULT_CURRENCY;
}
