const MAX_FILE_STEM_LENGTH = 60;

/** Joins the parts that are present: "Sangola · Pomegranate". */
export function joinParts(parts: readonly (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** For display: a no-break space before each "·" keeps a wrapped line from starting with it. */
export function attachSeparators(text: string): string {
  return text.replaceAll(' · ', '\u00A0· ');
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
