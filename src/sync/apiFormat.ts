/** Converts between local records and the API's, which differ only in how they hold amounts. */
import { getDefinition, getRecordFields, type AnyRecord } from '@/database/entities';
import { pickFields } from '@/database/rows';
import { formatApiAmount, parseApiAmount } from '@/domain/money';
import type { EntityName, SyncedRecord } from '@/domain/records';

type Fields = Record<string, unknown>;

/** Fields that an op carries outside its payload. */
const ENVELOPE_FIELDS = ['id', 'updatedAt', 'lastOpId'];

function convertField(fields: Fields, path: string, convert: (value: unknown) => unknown): Fields {
  const [name = path, itemField] = path.split('.');
  const value = fields[name];
  if (value === undefined || value === null) return fields;
  if (itemField === undefined) return { ...fields, [name]: convert(value) };
  const items = value as Fields[];
  return { ...fields, [name]: items.map((item) => convertField(item, itemField, convert)) };
}

function convertAmounts(
  entity: EntityName,
  fields: Fields,
  convert: (amount: unknown) => unknown,
): Fields {
  const { amountFields = [] } = getDefinition(entity);
  return amountFields.reduce((result, path) => convertField(result, path, convert), fields);
}

/** The server ignores the fields that it owns, except to recover them after a restore. */
export function createPayload(entity: EntityName, record: SyncedRecord): Fields {
  const payloadFields = getRecordFields(entity).filter((field) => !ENVELOPE_FIELDS.includes(field));
  return convertAmounts(entity, pickFields(record, payloadFields), (amount) =>
    formatApiAmount(Number(amount)),
  );
}

export function convertFromApi(entity: EntityName, apiRecord: Fields): AnyRecord {
  return convertAmounts(entity, apiRecord, (amount) => parseApiAmount(String(amount))) as AnyRecord;
}
