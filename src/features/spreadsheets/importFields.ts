import type { ImportColumn } from '@/api/generated/types.gen';

/** The fields to which the server maps columns, in the order of its template. */
export const IMPORT_FIELDS = {
  farmers: [
    'name',
    'phone',
    'village',
    'plotName',
    'crop',
    'areaAcres',
    'treeCount',
    'notes',
    'consultantEmail',
    'language',
    'defoliationDate',
    'pruningDate',
    'openingBalance',
    'balanceDate',
  ],
  catalog: ['productType', 'product', 'subProduct', 'variant', 'packSize', 'price'],
} as const;

export type ImportKind = keyof typeof IMPORT_FIELDS;
export type ImportField = (typeof IMPORT_FIELDS)[ImportKind][number];

export function isImportField(name: string | null): name is ImportField {
  return Object.values(IMPORT_FIELDS).some((fields) => fields.some((field) => field === name));
}

/** Returns each column's field from column A, as the API takes it: ",name,phone". */
export function formatMapping(columns: readonly ImportColumn[]): string {
  const fields: (string | null)[] = [];
  for (const { index, field } of columns) fields[index] = field;
  return fields.join(',');
}

/** Gives `field` to one column, and takes it from the column that had it. */
export function assignField(
  columns: readonly ImportColumn[],
  columnIndex: number,
  field: string | null,
): ImportColumn[] {
  return columns.map((column) => {
    if (column.index === columnIndex) return { ...column, field };
    return column.field === field ? { ...column, field: null } : column;
  });
}

/** Returns the columns whose values the import would leave out. */
export function listSkippedColumns(columns: readonly ImportColumn[]): ImportColumn[] {
  return columns.filter(({ field, sample }) => field === null && sample !== '');
}
