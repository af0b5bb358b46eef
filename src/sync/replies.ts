/** Validates the server's replies, while accepting what a newer server may add. */
import { z, type ZodType } from 'zod';

import { ApiError } from '@/api/errors';
import { zCatalog, zChangePage, zPushResult } from '@/api/generated/zod.gen';
import { getDefinition, isEntityName, type AnyRecord } from '@/database/entities';
import type { SyncOp } from '@/database/tables/syncOps';
import type { EntityName } from '@/domain/records';

import { convertFromApi } from './apiFormat';
import type { OpResult } from './opResults';
import type { ServerChange } from './serverChanges';

/**
 * An unknown enum value is stored as it is, because skipping a payment for its new method would
 * misstate a balance. Formats are not enforced, because zod's UUID is stricter than the server's.
 */
const TOLERATED_ISSUE_CODES = ['invalid_value', 'invalid_format'];

export interface ChangesPage {
  changes: ServerChange[];
  cursor: string;
  hasMore: boolean;
  remainingCount: number;
}

export function createReplyError(message: string): ApiError {
  return new ApiError(200, 'invalid_reply', null, message);
}

const compiledSchemas = new WeakMap<ZodType, ZodType>();

/** Compiles on first use, so that the launch does not wait for it. */
function getCompiledSchema(schema: ZodType): ZodType {
  const compiledSchema = compiledSchemas.get(schema) ?? z.compile(schema);
  compiledSchemas.set(schema, compiledSchema);
  return compiledSchema;
}

/** Returns `body` itself, so that unknown fields inside a list survive an edit. */
export function validateReply<T>(schema: ZodType<T>, body: unknown): T {
  // Unlike safeParse, validate copies nothing, but it does not say what is wrong.
  if (z.validate(getCompiledSchema(schema), body)) return body as T;
  const issues = schema.safeParse(body).error?.issues ?? [];
  const issue = issues.find(({ code }) => !TOLERATED_ISSUE_CODES.includes(code));
  if (issue) throw createReplyError(`Reply field "${issue.path.join('.')}": ${issue.message}.`);
  return body as T;
}

export function parseRecord(entity: EntityName, apiRecord: unknown): AnyRecord {
  const validRecord = validateReply(getDefinition(entity).apiSchema, apiRecord);
  try {
    return convertFromApi(entity, validRecord as AnyRecord);
  } catch {
    throw createReplyError(`The ${entity} with id ${validRecord.id} has an invalid amount.`);
  }
}

function parseChange(entity: EntityName, apiRecord: unknown): ServerChange {
  const record = parseRecord(entity, apiRecord);
  return { entity, entityId: record.id, record };
}

/** Skips unknown entities. The app that knows them pulls from the start after its upgrade. */
export function parseChangesPage(body: unknown): ChangesPage {
  const page = validateReply(zChangePage, body);
  const changes = page.changes.flatMap(({ entity, entityId, record }) =>
    isEntityName(entity) ? { entity, entityId, record: record && parseRecord(entity, record) } : [],
  );
  return { ...page, changes };
}

/** Pairs each op with its result, by op id. */
export function parseOpResults(body: unknown, ops: SyncOp[]): [SyncOp, OpResult][] {
  const { results } = validateReply(zPushResult, body);
  const resultsById = new Map(results.map((result) => [result.id, result]));
  return ops.map((op): [SyncOp, OpResult] => {
    const { status, record = null, error } = resultsById.get(op.id) ?? {};
    if (status === 'accepted' || status === 'conflict') {
      return [op, { status, record: record && parseRecord(op.entity, record) }];
    }
    if (status === 'rejected' && error) return [op, { status, error }];
    throw createReplyError(`The reply has no known result for op ${op.id}.`);
  });
}

export function parseClinic(body: unknown): ServerChange[] {
  return [parseChange('clinic', body)];
}

export function parseCatalog(body: unknown): ServerChange[] {
  const catalog = validateReply(zCatalog, body);
  return [
    ...catalog.productTypes.map((record) => parseChange('productType', record)),
    ...catalog.products.map((record) => parseChange('product', record)),
    ...catalog.subProducts.map((record) => parseChange('subProduct', record)),
    ...catalog.variants.map((record) => parseChange('variant', record)),
  ];
}
