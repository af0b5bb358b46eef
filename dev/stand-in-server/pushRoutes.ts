import { z } from 'zod';

import { zOpRequest } from '@/api/generated/zod.gen';
import type { AnyRecord } from '@/database/entities';
import type { Member } from '@/domain/records';

import { applyOp, type Op, type OpOutcome } from './applyOp';
import { isWritableEntity } from './payloads';
import { Refusal } from './refusal';
import type { Routes } from './routing';
import { convertToApi, type RecordStore } from './store';

const MAX_OP_COUNT = 200;

const pushSchema = z.object({
  sentAt: z.string().optional(),
  ops: z.array(z.looseObject({ id: z.string() })),
});

function parseOp(rawOp: unknown, clockErrorMs: number): Op {
  const { data, error } = zOpRequest.safeParse(rawOp);
  if (error) throw new Refusal('invalid_field', error.issues[0]?.path.join('.'));
  const { entity, payload, baseOpId = null } = data;
  if (!isWritableEntity(entity)) throw new Refusal('op_not_supported', 'op');
  const updatedAt = new Date(Math.min(Date.parse(data.updatedAt) - clockErrorMs, Date.now()));
  return { ...data, entity, baseOpId, payload: { ...payload }, updatedAt: updatedAt.toISOString() };
}

export function createPushRoutes(store: RecordStore): Routes {
  const outcomesByOpId = new Map<string, OpOutcome | Refusal>();

  function processOp(member: Member, rawOp: { id: string }, clockErrorMs: number): object {
    const { id } = rawOp;
    try {
      const op = parseOp(rawOp, clockErrorMs);
      const status = outcomesByOpId.get(id) ?? applyOp({ store, member }, op);
      if (status instanceof Refusal) throw status;
      outcomesByOpId.set(id, status);
      const record = store.find(op.entity, op.entityId) as AnyRecord | undefined;
      const isVisible = record !== undefined && store.canSee(member, record.id);
      const apiRecord = isVisible ? convertToApi({ entity: op.entity, record }) : null;
      return { id, status, record: apiRecord, error: null };
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      // The phone sends such an op again, under the same id, after its parent.
      if (error.code !== 'parent_missing') outcomesByOpId.set(id, error);
      return { id, status: 'rejected', record: null, error: error.toBody() };
    }
  }

  return {
    async 'POST /sync/ops'({ request, authenticate }) {
      const member = authenticate();
      const { sentAt, ops } = pushSchema.parse(await request.json());
      if (ops.length > MAX_OP_COUNT) throw new Refusal('too_many_ops', 'ops');
      const clockErrorMs = sentAt ? Date.parse(sentAt) - Date.now() : 0;
      return Response.json({ results: ops.map((op) => processOp(member, op, clockErrorMs)) });
    },
  };
}
