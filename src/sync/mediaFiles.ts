import type { WriteScope } from './scope';

export type PhotoSize = 'full' | 'thumbnail';

const FILE_SUFFIXES = { full: '.jpg', thumbnail: '.thumbnail.jpg', logo: '.logo.png' } as const;

export function getMemberDirectory(memberId: string): string {
  return `members/${memberId}`;
}

/** Returns a path relative to the document directory. */
export function getMediaPath(memberId: string, mediaKey: string, kind: PhotoSize | 'logo'): string {
  if (!/^[\w-]+$/.test(mediaKey)) throw new Error(`mediaKey is not a file name: "${mediaKey}".`);
  return `${getMemberDirectory(memberId)}/media/${mediaKey}${FILE_SUFFIXES[kind]}`;
}

export function deleteMediaAfterCommit(
  { context, transaction }: WriteScope,
  mediaKeys: readonly string[],
): void {
  if (mediaKeys.length === 0) return;
  transaction.afterCommit(async () => {
    for (const mediaKey of mediaKeys) {
      for (const kind of ['full', 'thumbnail', 'logo'] as const) {
        await context.services.files.deleteFile(getMediaPath(context.memberId, mediaKey, kind));
      }
    }
  });
}
