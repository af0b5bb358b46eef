import type { ApiClient } from '@/api/client';
import type { MemberContext } from '@/database/types';
import { loadDocumentBase } from '@/documents/loadDocumentBase';
import { sharePdf, type ShareRoute } from '@/documents/sharing';
import { createVisitDocument } from '@/documents/visitDocument';
import { getLocalDate } from '@/domain/dates';
import { createFileName } from '@/domain/text';
import { listVariantPaths } from '@/features/schedules/variantQueries';
import type { LocalFile } from '@/services/types';
import { loadPhoto } from '@/sync/mediaDownloads';
import { runWrite } from '@/sync/writer';

import { getVisitDetail, type VisitDetail } from './detailQueries';

export interface ShareVisitArgs {
  visitId: string;
  forceShareSheet?: boolean;
}

export type ShareVisitResult = ShareRoute | 'missing_records' | 'unknown_product';

/**
 * A visit can arrive before the records that it names. Its PDF is then refused: it would print a
 * dose without its product, or omit the cycle's pre-harvest warnings.
 */
export async function shareVisitPdf(
  context: MemberContext,
  { visitId, forceShareSheet }: ShareVisitArgs,
): Promise<ShareVisitResult> {
  const detail = await getVisitDetail(context, { visitId });
  const base = detail && (await loadDocumentBase(context, detail.visit));
  if (!detail || !base) return 'missing_records';
  const { visit, cycle, consultantName, nextVisit } = detail;
  if (visit.cycleId !== null && cycle === null) return 'missing_records';

  const variantIds = visit.lines.map((line) => line.variantId);
  const variantPaths = await listVariantPaths(context.database, variantIds);
  if (!variantIds.every((id) => variantPaths.has(id))) return 'unknown_product';

  const document = createVisitDocument({
    ...base,
    visit,
    cycle,
    variantPaths,
    consultantName,
    nextVisitDate: nextVisit && getLocalDate(nextVisit.scheduledAt),
  });
  const { phone } = base.farmer;
  const route = await sharePdf(context.services, document, { phone, forceShareSheet });
  await runWrite(context, (writer) => writer.markPdfGenerated(visitId));
  return route;
}

/** Rejects with an ApiError, and shares nothing, when a photo cannot be downloaded. */
export async function shareVisitPhotos(
  context: MemberContext,
  api: ApiClient,
  { visit, farmer }: Pick<VisitDetail, 'visit' | 'farmer'>,
  photoKeys: readonly string[],
): Promise<void> {
  const sharedFiles: LocalFile[] = [];
  for (const [index, photoKey] of photoKeys.entries()) {
    // The number precedes the name, which createFileName may shorten.
    const nameParts = [getLocalDate(visit.scheduledAt), String(index + 1), farmer?.name ?? ''];
    const name = createFileName(nameParts, 'jpg');
    const sourceUri = await loadPhoto(context, api, photoKey, 'full');
    const uri = await context.services.files.copyToCache(sourceUri, name);
    sharedFiles.push({ uri, name, mimeType: 'image/jpeg' });
  }
  await context.services.sharing.shareFiles(sharedFiles);
}
