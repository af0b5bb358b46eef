import { isDeepStrictEqual } from 'node:util';

import { getDefinition, type AnyRecord } from '@/database/entities';
import { getBillCancelError } from '@/domain/bills';
import type { Bill, Instant } from '@/domain/records';
import type { WritableEntity } from '@/sync/writer';

import { ENTITY_RULES, type EntityRules, type RuleContext } from './entityRules';
import { getInitialFields, parsePayload } from './payloads';
import { checkRule, Refusal } from './refusal';
import { convertToApi, getOwnerId } from './store';

export interface Op {
  id: string;
  entity: WritableEntity;
  entityId: string;
  op: 'upsert' | 'delete';
  payload: Record<string, unknown>;
  /** Corrected for the phone's clock. */
  updatedAt: Instant;
  baseOpId: string | null;
}

export type OpOutcome = 'accepted' | 'conflict';

function getRules(entity: WritableEntity): EntityRules<AnyRecord> {
  return (ENTITY_RULES[entity] ?? {}) as unknown as EntityRules<AnyRecord>;
}

function checkPermission(context: RuleContext, op: Op, record: AnyRecord): void {
  const canWrite = getRules(op.entity).canWrite?.(context, record);
  checkRule(!(canWrite ?? context.member.role === 'admin') && 'permission_denied');
}

function checkReferences({ store, member }: RuleContext, op: Op, record: AnyRecord): void {
  const ownerId = getOwnerId(op.entity, record);
  const referencedIds = getDefinition(op.entity).getReferencedIds?.(record) ?? [];
  checkRule(ownerId !== undefined && store.isDeleted(ownerId) && 'farmer_deleted');
  // A clinic's reference is its logo, which is a file.
  const recordIds = op.entity === 'clinic' ? [] : [ownerId, ...referencedIds];
  checkRule(recordIds.some((id) => id && !store.has(id)) && 'parent_missing');
  checkRule(ownerId !== undefined && !store.canSee(member, ownerId) && 'farmer_not_shared');
}

function isWinner(op: Op, stored: AnyRecord): boolean {
  return op.baseOpId === stored.lastOpId || op.updatedAt > stored.updatedAt;
}

/** Returns false when the payload is an ordinary edit. */
function applyOneFieldOp({ store }: RuleContext, op: Op, stored: AnyRecord): boolean {
  if (op.entity === 'bill' && isDeepStrictEqual(op.payload, { status: 'cancelled' })) {
    checkRule(stored.status !== 'cancelled' && getBillCancelError(stored as unknown as Bill));
    store.save('bill', { ...stored, status: 'cancelled', lastOpId: op.id });
    return true;
  }
  const [field = '', ...otherFields] = Object.keys(op.payload);
  const { forwardOnlyFields = [] } = getDefinition(op.entity);
  if (otherFields.length > 0 || !forwardOnlyFields.includes(field)) return false;
  if (String(op.payload[field]) > String(stored[field] ?? '')) {
    store.save(op.entity, { ...stored, ...op.payload });
  }
  return true;
}

function applyUpsert(context: RuleContext, op: Op, stored: AnyRecord | undefined): OpOutcome {
  if (stored && applyOneFieldOp(context, op, stored)) return 'accepted';

  const storedFields = stored && convertToApi({ entity: op.entity, record: stored });
  const record = {
    ...(stored ?? getInitialFields(op.entity, context.member)),
    ...parsePayload(op.entity, { ...storedFields, ...op.payload }),
    id: op.entityId,
    updatedAt: op.updatedAt,
    lastOpId: op.id,
  };
  checkReferences(context, op, record);
  checkPermission(context, op, record);
  const isCancelledBill = op.entity === 'bill' && stored?.status === 'cancelled';
  if (stored && (isCancelledBill || !isWinner(op, stored))) return 'conflict';

  context.store.save(op.entity, getRules(op.entity).prepare?.(context, record, stored) ?? record);
  return 'accepted';
}

function applyDelete(context: RuleContext, op: Op, stored: AnyRecord | undefined): OpOutcome {
  const { prepareDelete } = getRules(op.entity);
  if (!prepareDelete) throw new Refusal('op_not_supported', 'op');
  if (!stored) return 'accepted';
  checkPermission(context, op, stored);
  if (!isWinner(op, stored)) return 'conflict';
  prepareDelete(context, stored);
  context.store.delete(stored.id);
  return 'accepted';
}

/** Throws a Refusal to reject the op. */
export function applyOp(context: RuleContext, op: Op): OpOutcome {
  const { store, member } = context;
  const stored = store.find(op.entity, op.entityId) as AnyRecord | undefined;
  checkRule(stored !== undefined && !store.canSee(member, stored.id) && 'farmer_not_shared');
  if (op.op === 'delete') return applyDelete(context, op, stored);
  return store.isDeleted(op.entityId) ? 'conflict' : applyUpsert(context, op, stored);
}
