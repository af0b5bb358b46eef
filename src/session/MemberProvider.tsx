import { useMemo, type ReactElement, type ReactNode } from 'react';
import { Provider } from 'react-redux';

import { findRecord } from '@/database/rows';
import type { MemberContext } from '@/database/types';
import type { Clinic, Member } from '@/domain/records';
import { useLocalQuery } from '@/store/useLocalQuery';

import { MemberSessionContext, ProfileContext } from './contexts';
import type { MemberSession } from './memberSession';

interface MemberProviderProps {
  session: MemberSession;
  children: ReactNode;
}

async function getStoredProfile({
  database,
  memberId,
  clinicId,
}: MemberContext): Promise<{ member: Member | null; clinic: Clinic | null }> {
  return {
    member: await findRecord(database, 'member', memberId),
    clinic: await findRecord(database, 'clinic', clinicId),
  };
}

function ProfileProvider({ session, children }: MemberProviderProps): ReactNode {
  const { data, isError } = useLocalQuery(getStoredProfile);
  const profile = useMemo(
    () => data && { member: data.member ?? session.member, clinic: data.clinic },
    [data, session],
  );
  if (isError) throw new Error('The member and clinic could not be read');
  return profile && <ProfileContext value={profile}>{children}</ProfileContext>;
}

/** Provides the hooks of ./hooks, once the stored role and currency are known. */
export function MemberProvider({ session, children }: MemberProviderProps): ReactElement {
  return (
    <MemberSessionContext value={session}>
      <Provider store={session.store}>
        <ProfileProvider session={session}>{children}</ProfileProvider>
      </Provider>
    </MemberSessionContext>
  );
}
