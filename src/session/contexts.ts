import { createContext } from 'react';

import type { Clinic } from '@/domain/records';

import type { MemberSession } from './memberSession';
import type { SessionController } from './sessionController';

export interface Profile {
  member: MemberSession['member'];
  /** Null until the first cache fill. */
  clinic: Clinic | null;
}

export const SessionControllerContext = createContext<SessionController | null>(null);
export const MemberSessionContext = createContext<MemberSession | null>(null);
export const ProfileContext = createContext<Profile | null>(null);
