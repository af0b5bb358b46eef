import type { Invitation, Team } from '@/api/generated/types.gen';
import type { PagedQuery } from '@/components';
import type { Member } from '@/domain/records';
import { useIsAdmin, useSyncEngine, useSyncState } from '@/session/hooks';
import { serverApi } from '@/store/serverApi';
import { useLocalQuery } from '@/store/useLocalQuery';

import { listMembers } from './queries';
import { fetchTeam } from './requests';

const teamApi = serverApi.injectEndpoints({
  endpoints: (build) => ({
    team: build.query<Team, void>({
      query:
        () =>
        ({ api }) =>
          fetchTeam(api),
    }),
  }),
});

interface TeamState {
  members: PagedQuery<Member>;
  invitations: Invitation[];
  canManage: boolean;
  refreshTeam: () => Promise<unknown>;
}

/** Returns the server's team to an admin who can reach it, and otherwise the stored members. */
export function useTeam(): TeamState {
  const engine = useSyncEngine();
  const isAdmin = useIsAdmin();
  const isOnline = useSyncState((state) => state.isOnline);
  const canFetch = isAdmin && isOnline;
  const storedMembers = useLocalQuery(listMembers);
  const { data: team, isError } = teamApi.useTeamQuery(undefined, { skip: !canFetch });
  const [requestTeam] = teamApi.useLazyTeamQuery();

  function refreshTeam(): Promise<unknown> {
    return Promise.all([canFetch && requestTeam(), engine.syncNow()]);
  }

  if (!canFetch || isError) {
    return { members: storedMembers, invitations: [], canManage: false, refreshTeam };
  }
  const invitations = team?.invitations ?? [];
  return { members: { data: team?.members }, invitations, canManage: true, refreshTeam };
}
