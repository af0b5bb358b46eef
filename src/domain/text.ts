const MAX_FILE_STEM_LENGTH = 60;
const NO_BREAK_SPACE = '\u00A0';

/** Joins the parts that are present: "Sangola · Pomegranate". */
export function joinParts(parts: readonly (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/**
 * Controls where the result of joinParts wraps on a screen or a page. No line starts with "·", and
 * a number stays with its word, as in "25 kg" and "Day 42". Other text is returned unchanged.
 */
export function insertNoBreakSpaces(text: string): string {
  if (!text.includes(' · ')) return text;
  return text.replace(/ (?=·|\d+( ·|$))/g, NO_BREAK_SPACE).replace(/(\d) /g, `$1${NO_BREAK_SPACE}`);
}

/**
 * Joins the parts with "-" and keeps only letters and digits, so that "GV/27/1" names no directory.
 * The length leaves room for 4 bytes per character within a file system's 255.
 */
export function createFileName(parts: readonly string[], extension: string): string {
  const words = parts.join(' ').match(/[\p{L}\p{M}\p{N}]+/gu) ?? ['file'];
  const stem = Array.from(words.join('-')).slice(0, MAX_FILE_STEM_LENGTH).join('');
  return `${stem.replace(/-$/, '')}.${extension}`;
}
