/** A 4xx reply, or the error of a rejected op. */
export class Refusal extends Error {
  constructor(
    readonly code: string,
    readonly field: string | null = null,
    readonly status = 400,
  ) {
    super(`The request was refused with code ${code}.`);
  }

  toBody(): { code: string; field: string | null; message: string } {
    return { code: this.code, field: this.field, message: this.message };
  }
}

/** Throws the code that a rule of src/domain returned, if any. */
export function checkRule(code: string | null | false): void {
  if (code) throw new Refusal(code);
}
