/** The limits that the server enforces. Forms and batches stay inside them. */
import type { MinorUnits } from './records';

export const MAX_NAME_LENGTH = 200;
export const MAX_NOTES_LENGTH = 10_000;
export const MAX_EMAIL_LENGTH = 254;
export const MAX_BILL_NUMBER_LENGTH = 16;

export const MAX_LINE_COUNT = 300;
export const MAX_PHOTO_COUNT = 30;
export const MAX_TREE_COUNT = 9_999_999;

/** 99,99,99,999.99 */
export const MAX_AMOUNT: MinorUnits = 99_999_999_999;
export const AMOUNT_DECIMAL_PLACES = 2;
/** Applies to doses, bill quantities, areas and water volumes. */
export const MAX_QUANTITY = '999999.999';
export const QUANTITY_DECIMAL_PLACES = 3;

export const MAX_OPS_PER_REQUEST = 200;
export const MAX_REQUEST_BYTES = 2_000_000;
export const MAX_IMPORT_BYTES = 5 * 1024 * 1024;
