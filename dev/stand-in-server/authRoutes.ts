import { randomUUID } from 'node:crypto';

import { zLoginRequest, zRefreshRequest } from '@/api/generated/zod.gen';
import type { Member } from '@/domain/records';

import { Refusal } from './refusal';
import { createEmptyReply, type Routes } from './routing';

export interface Account {
  member: Member;
  password: string;
}

export interface Sessions {
  routes: Routes;
  authenticate(request: Request): Member;
  expireAccessTokens(): void;
}

export function createSessions(accounts: Account[]): Sessions {
  const membersByRefreshToken = new Map<string, Member>();
  const refreshTokensByAccessToken = new Map<string, string>();

  function getMember(refreshToken = ''): Member {
    const member = membersByRefreshToken.get(refreshToken);
    if (!member) throw new Refusal('not_authenticated', null, 401);
    return member;
  }

  function issueTokens(refreshToken: string): object {
    const accessToken = randomUUID();
    refreshTokensByAccessToken.set(accessToken, refreshToken);
    return { accessToken, refreshToken };
  }

  const routes: Routes = {
    async 'POST /auth/login'({ request }) {
      const { email, password } = zLoginRequest.parse(await request.json());
      const account = accounts.find(({ member }) => member.email === email.trim().toLowerCase());
      if (account?.password !== password) throw new Refusal('invalid_credentials', null, 401);
      const refreshToken = randomUUID();
      membersByRefreshToken.set(refreshToken, account.member);
      return Response.json({ ...issueTokens(refreshToken), member: account.member });
    },
    async 'POST /auth/refresh'({ request }) {
      const { refreshToken } = zRefreshRequest.parse(await request.json());
      getMember(refreshToken);
      return Response.json(issueTokens(refreshToken));
    },
    async 'POST /auth/logout'({ request }) {
      membersByRefreshToken.delete(zRefreshRequest.parse(await request.json()).refreshToken);
      return createEmptyReply();
    },
  };

  return {
    routes,
    authenticate(request) {
      const accessToken = request.headers.get('authorization')?.replace('Bearer ', '') ?? '';
      return getMember(refreshTokensByAccessToken.get(accessToken));
    },
    expireAccessTokens: () => refreshTokensByAccessToken.clear(),
  };
}
