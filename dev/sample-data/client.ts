import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { AxiosInstance } from 'axios';

import { createNodeClient } from '../stand-ins/http';
import type { Upsert } from './ops';

export interface Credentials {
  email: string;
  password: string;
}

export interface OpResult {
  status: 'accepted' | 'conflict' | 'rejected';
  record: Record<string, unknown> | null;
  error?: { code: string; field: string | null; message: string } | null;
}

export type ImageName = 'fruit.jpg' | 'grapes.jpg' | 'leaf.jpg' | 'rows.jpg' | 'logo.png';

/** The API as one signed-in member. */
export interface MemberClient {
  member: { id: string; clinicId: string; name: string };
  http: AxiosInstance;
  /** Throws when an op is rejected. An updatedAt in the past can lose a conflict. */
  pushUpserts(upserts: Upsert[], updatedAt?: Date): Promise<OpResult[]>;
  /** Returns the media key. */
  uploadImage(name: ImageName, fields: { visitId: string } | { purpose: 'logo' }): Promise<string>;
}

export async function signInMember(
  apiUrl: string,
  { email, password }: Credentials,
): Promise<MemberClient> {
  const http = createNodeClient(apiUrl);
  const { data: session } = await http.post<{
    accessToken: string;
    member: MemberClient['member'];
  }>('/auth/login', { email, password });
  http.defaults.headers.common.Authorization = `Bearer ${session.accessToken}`;

  return {
    member: session.member,
    http,

    async pushUpserts(upserts, updatedAt = new Date()) {
      const ops = upserts.map(({ entity, entityId, payload }) => {
        return { id: randomUUID(), op: 'upsert', entity, entityId, payload, updatedAt };
      });
      const { data } = await http.post<{ results: OpResult[] }>('/sync/ops', { ops });

      const index = data.results.findIndex((result) => result.status === 'rejected');
      if (index !== -1) {
        const details = JSON.stringify({ error: data.results[index]?.error, op: ops[index] });
        throw new Error(`POST /sync/ops rejected an op: ${details}`);
      }
      return data.results;
    },

    async uploadImage(name, fields) {
      const bytes = await readFile(path.join(__dirname, 'images', name));
      const type = name.endsWith('.png') ? 'image/png' : 'image/jpeg';
      const form = new FormData();
      form.append('id', randomUUID());
      for (const [fieldName, value] of Object.entries(fields)) form.append(fieldName, value);
      form.append('file', new Blob([new Uint8Array(bytes)], { type }), name);
      const { data } = await http.post<{ key: string }>('/media', form);
      return data.key;
    },
  };
}
