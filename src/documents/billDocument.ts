import createQrCode from 'qrcode-generator';

import { isDraftBill } from '@/domain/billNumbers';
import { getBillBalance } from '@/domain/bills';
import { compareDates } from '@/domain/dates';
import { DEFAULT_CURRENCY } from '@/domain/money';
import type { Bill, BillStatus, Payment } from '@/domain/records';
import { joinParts } from '@/domain/text';
import { createUpiUrl } from '@/domain/upi';

import { createLocale, type DocumentInput, type Locale, type PdfDocument } from './context';
import { html, type Html, type HtmlValue } from './html';
import {
  createPdfDocument,
  renderAddressee,
  renderDetail,
  renderHighlightedTotal,
  renderNotice,
  renderTag,
  renderTotalRow,
  type Tone,
} from './page';
import { renderTable } from './table';

export interface BillDocumentInput extends DocumentInput {
  bill: Bill;
  /** The payments that bill.paidAmount counts. */
  payments: readonly Payment[];
  /** The label of the season cycle of the bill's consultancy. */
  seasonLabel?: string | null;
}

const STATUS_TONES: Record<BillStatus, Tone> = {
  unpaid: 'warning',
  partial: 'warning',
  paid: 'brand',
  cancelled: 'danger',
};

function renderSummary({ farmer, bill, seasonLabel }: BillDocumentInput, locale: Locale): Html {
  const { t, format } = locale;
  const hasBalance = getBillBalance(bill) > 0;
  return html`<div class="row">
    ${renderAddressee(farmer, t('bill.billedTo'), joinParts([farmer.village, seasonLabel]))}
    <div class="aside end">
      ${renderDetail(hasBalance && t('bill.due', { date: format.formatDate(bill.dueDate) }))}
      ${renderTag(format.formatBillStatus(bill.status), STATUS_TONES[bill.status])}
    </div>
  </div>`;
}

function renderLines(bill: Bill, { t, format }: Locale): Html {
  const columns = [
    { title: t('bill.description'), widthPercent: 42 },
    { title: t('bill.quantity'), widthPercent: 14, isNumeric: true },
    { title: t('bill.rate'), widthPercent: 22, isNumeric: true },
    { title: t('bill.amount'), widthPercent: 22, isNumeric: true },
  ];
  const rows = bill.lines.map((line) => [
    line.description,
    format.formatNumber(line.qty),
    format.formatMoney(line.rate),
    format.formatMoney(line.amount),
  ]);
  return renderTable(columns, rows);
}

function renderDiscount(bill: Bill, { t, format }: Locale): HtmlValue {
  if (bill.total === bill.subtotal) return null;
  const label =
    bill.discountType === 'percent'
      ? t('bill.percentDiscount', { percent: format.formatNumber(bill.discountValue) })
      : t('bill.discount');
  return [
    renderTotalRow(t('bill.subtotal'), format.formatMoney(bill.subtotal)),
    renderTotalRow(label, format.formatMoney(bill.total - bill.subtotal)),
  ];
}

function renderTotals({ bill, payments }: BillDocumentInput, locale: Locale): Html {
  const { t, format } = locale;
  const paymentRows = [...payments]
    .sort((first, second) => compareDates(first.paidOn, second.paidOn))
    .map(({ method, paidOn, amount }) =>
      renderTotalRow(
        `${format.formatPaymentMethod(method)}, ${format.formatDate(paidOn)}`,
        format.formatMoney(-amount),
      ),
    );
  return html`<div class="totals">
    ${renderDiscount(bill, locale)}
    <b>${renderTotalRow(t('bill.total'), format.formatMoney(bill.total))}</b>
    ${paymentRows} ${renderHighlightedTotal(t('balance'), format.formatMoney(getBillBalance(bill)))}
  </div>`;
}

/** UPI apps can cap a code scanned from the gallery, so the ID prints as text too. */
function renderUpiCard({ clinic, bill }: BillDocumentInput, { t }: Locale): HtmlValue {
  const { upiId, currency } = clinic;
  if (upiId === '' || currency !== DEFAULT_CURRENCY || getBillBalance(bill) === 0) return null;
  const qrCode = createQrCode(0, 'M');
  qrCode.addData(createUpiUrl({ upiId, payeeName: clinic.name, note: `Bill ${bill.number}` }));
  qrCode.make();
  const svg = qrCode.createSvgTag({ scalable: true });
  return html`<div class="upi">
    <img alt="" src="data:image/svg+xml,${encodeURIComponent(svg)}" />
    <small>${t('bill.scanToPay')}</small>
    <b>${upiId}</b>
  </div>`;
}

export function createBillDocument(input: BillDocumentInput): PdfDocument {
  const locale = createLocale(input);
  const { t, format } = locale;
  const { bill, clinic, farmer } = input;
  const title = t('bill.title', { number: bill.number });
  return createPdfDocument(input, locale, {
    title,
    subtitle: format.formatDate(bill.issueDate),
    body: html`${renderSummary(input, locale)}
      ${bill.status === 'cancelled' && renderNotice(t('bill.cancelled'), 'danger')}
      ${isDraftBill(bill) && renderNotice(t('bill.provisional'), 'warning')}
      <div class="section">${renderLines(bill, locale)}</div>
      <div class="section row top">
        ${renderUpiCard(input, locale)} ${renderTotals(input, locale)}
      </div>`,
    footerStart: clinic.name,
    footerEnd: t('thankYou'),
    fileNameParts: [title, farmer.name, farmer.plotName],
  });
}
