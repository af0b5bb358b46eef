import { getLocalDate } from '@/domain/dates';
import { calculateTotalQuantity, createPurchaseList, isWaterBasis } from '@/domain/purchases';
import type { CalendarDate, Visit } from '@/domain/records';
import { getDayNumber } from '@/domain/seasons';
import { joinParts } from '@/domain/text';

import { createLocale, type DocumentInput, type Locale, type PdfDocument } from './context';
import { html, type Html, type HtmlValue } from './html';
import { createPdfDocument, renderAddressee, renderDetail, renderNotice } from './page';
import { getProductName, renderSchedule, type ScheduleInput } from './scheduleTable';
import { renderTable } from './table';

export interface VisitDocumentInput extends DocumentInput, ScheduleInput {
  consultantName: string;
  nextVisitDate: CalendarDate | null;
}

function renderSummary({ farmer, cycle, visit }: VisitDocumentInput, { format }: Locale): Html {
  const details = joinParts([
    farmer.village,
    cycle?.crop || farmer.crop,
    farmer.areaAcres !== null && format.formatArea(farmer.areaAcres),
    farmer.treeCount !== null && format.formatTreeCount(farmer.treeCount),
  ]);
  const addressee = renderAddressee(farmer, null, details);
  if (cycle === null) return addressee;
  const dayNumber = getDayNumber(cycle, getLocalDate(visit.scheduledAt));
  return html`<div class="row">
    ${addressee}
    <div class="aside badge brand">
      <p class="title">${format.formatDayNumber(dayNumber)}</p>
      <small>${format.formatDayAnchor(dayNumber, cycle.anchorType)}</small>
    </div>
  </div>`;
}

function renderNotices({ status, revisedAt }: Visit, { t, format }: Locale): HtmlValue {
  if (status === 'cancelled') return renderNotice(t('visit.cancelled'), 'danger');
  if (revisedAt === null) return null;
  return renderNotice(t('visit.revised', { date: format.formatDateTime(revisedAt) }), 'warning');
}

function renderObservations({ observations }: Visit, { t }: Locale): HtmlValue {
  if (observations === '') return null;
  return html`<h2>${t('visit.observations')}</h2>
    <span class="multiline">${observations}</span>`;
}

function formatPurchaseInputs(visit: Visit, { t, format }: Locale): string {
  const { treatedAreaAcres, treatedTreeCount } = visit;
  const usedWaterVolumes = visit.waterVolumes.filter(({ method }) =>
    visit.lines.some((line) => line.method === method && isWaterBasis(line.doseBasis)),
  );
  return joinParts([
    treatedAreaAcres !== null && t('visit.area', { area: format.formatArea(treatedAreaAcres) }),
    treatedTreeCount !== null && format.formatTreeCount(treatedTreeCount),
    ...usedWaterVolumes.map(({ method, litresPerAcre }) =>
      t(`visit.water.${method}`, { litres: format.formatNumber(litresPerAcre) }),
    ),
  ]);
}

function renderPurchaseList({ visit, variantPaths }: ScheduleInput, locale: Locale): HtmlValue {
  const { t, format } = locale;
  const items = createPurchaseList(visit.lines, visit);
  if (items.length === 0) return null;
  const hasTotals = items.some((item) => item.total !== null);
  // The schedule prints a line's own total even when its product has none.
  const usesInputs = visit.lines.some((line) => calculateTotalQuantity([line], visit) !== null);
  const columns = [
    { title: t('visit.product'), widthPercent: 50 },
    { title: t('visit.pack'), widthPercent: 25 },
    { title: hasTotals ? t('visit.totalNeeded') : '', widthPercent: 25, isNumeric: true },
  ];
  const rows = items.map(({ variantId, total }) => {
    const path = variantPaths.get(variantId);
    const totalText = total ? format.formatQuantity(total) : hasTotals && t('visit.noTotal');
    return [getProductName(path, locale), path?.variant.packSize, totalText];
  });
  return html`<div class="unbroken">
    <h2>${t('visit.purchaseList')}</h2>
    ${renderTable(columns, rows)}
    <p class="caption">${renderDetail(usesInputs && formatPurchaseInputs(visit, locale))}</p>
  </div>`;
}

export function createVisitDocument(input: VisitDocumentInput): PdfDocument {
  const locale = createLocale(input);
  const { t, format } = locale;
  const { visit, farmer, consultantName, nextVisitDate } = input;
  const visitDate = getLocalDate(visit.scheduledAt);
  const title = t(`visit.title.${visit.visitType}`);
  return createPdfDocument(input, locale, {
    title,
    subtitle: format.formatDate(visitDate),
    body: html`${[
      renderSummary(input, locale),
      renderNotices(visit, locale),
      renderObservations(visit, locale),
      renderSchedule(input, locale),
      renderPurchaseList(input, locale),
    ]}`,
    footerStart: consultantName && t('visit.consultant', { name: consultantName }),
    footerEnd: nextVisitDate
      ? t('visit.nextVisit', { date: format.formatDate(nextVisitDate) })
      : '',
    fileNameParts: [title, visitDate, farmer.name, farmer.plotName],
  });
}
