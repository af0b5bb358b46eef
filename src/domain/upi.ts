const MAX_NOTE_LENGTH = 50;
const MAX_PAYEE_NAME_LENGTH = 40;

export interface UpiRequest {
  upiId: string;
  payeeName: string;
  note: string;
}

export function isUpiId(text: string): boolean {
  return /^[A-Za-z0-9._-]{2,135}@[A-Za-z][A-Za-z0-9]{1,63}$/.test(text);
}

function encodeParameter(text: string, maxLength: number): string {
  return encodeURIComponent(Array.from(text).slice(0, maxLength).join(''));
}

/** The link has no amount, because a PDF outlives its balance. UPI apps refuse "/" in the note. */
export function createUpiUrl({ upiId, payeeName, note }: UpiRequest): string {
  const payeeAddress = encodeURIComponent(upiId).replace('%40', '@');
  const encodedName = encodeParameter(payeeName, MAX_PAYEE_NAME_LENGTH);
  const encodedNote = encodeParameter(note.replace(/\//g, '-'), MAX_NOTE_LENGTH);
  return `upi://pay?pa=${payeeAddress}&pn=${encodedName}&cu=INR&tn=${encodedNote}`;
}
