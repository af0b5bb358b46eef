import { createReceiptNumber } from '@/domain/billNumbers';
import { getBillBalance } from '@/domain/bills';
import { compareBillsByAge } from '@/domain/dues';
import { sumAmounts } from '@/domain/money';
import type { Bill, CalendarDate, MinorUnits, Payment } from '@/domain/records';

import { getBillLabel } from './billLabel';
import { createLocale, type DocumentInput, type Locale, type PdfDocument } from './context';
import { html, type Html } from './html';
import {
  createPdfDocument,
  renderAddressee,
  renderDetail,
  renderHighlightedTotal,
  renderNotice,
  renderTotalRow,
} from './page';
import { renderTable } from './table';

export interface ReceiptItem {
  payment: Payment;
  bill: Bill;
}

export interface ReceiptDocumentInput extends DocumentInput {
  /** One payment, or all the payments that share a receiptId. */
  items: readonly ReceiptItem[];
  receivedByName: string;
  /** The farmer's balance over all bills on `today`. */
  outstandingBalance: MinorUnits;
  today: CalendarDate;
  /** True until the server has accepted every payment. */
  isProvisional: boolean;
}

function renderItems(items: readonly ReceiptItem[], locale: Locale): Html {
  const { t, format } = locale;
  const columns = [
    { title: t('receipt.bill'), widthPercent: 34 },
    { title: t('receipt.billTotal'), widthPercent: 22, isNumeric: true },
    { title: t('receipt.received'), widthPercent: 22, isNumeric: true },
    { title: t('balance'), widthPercent: 22, isNumeric: true },
  ];
  const rows = [...items]
    .sort((first, second) => compareBillsByAge(first.bill, second.bill))
    .map(({ bill, payment }) => [
      [getBillLabel(bill, locale), renderDetail(format.formatDate(bill.issueDate))],
      format.formatMoney(bill.total),
      html`<b>${format.formatMoney(payment.amount)}</b>`,
      format.formatMoney(getBillBalance(bill)),
    ]);
  return renderTable(columns, rows);
}

export function createReceiptDocument(input: ReceiptDocumentInput): PdfDocument {
  const { items, farmer, receivedByName } = input;
  const payment = items[0]?.payment;
  if (!payment) throw new Error('createReceiptDocument requires at least one entry in items');

  const locale = createLocale(input);
  const { t, format } = locale;
  const number = createReceiptNumber(payment.receiptId ?? payment.id);
  const title = t('receipt.title', { number });
  const receivedAmount = sumAmounts(items.map((item) => item.payment.amount));
  const balanceLabel = t('receipt.totalBalance', { date: format.formatDate(input.today) });
  return createPdfDocument(input, locale, {
    title,
    subtitle: format.formatDate(payment.paidOn),
    body: html`<div class="row">
        ${renderAddressee(farmer, t('receipt.receivedFrom'), farmer.village)}
        <div class="aside end">
          <small>${t('receipt.paidBy')}</small>
          <b>${format.formatPaymentMethod(payment.method)}</b>
          ${renderDetail(payment.reference)}
        </div>
      </div>
      ${input.isProvisional && renderNotice(t('receipt.provisional'), 'warning')}
      <div class="section">${renderItems(items, locale)}</div>
      <div class="totals unbroken">
        ${renderHighlightedTotal(t('receipt.received'), format.formatMoney(receivedAmount))}
        ${renderTotalRow(balanceLabel, format.formatMoney(input.outstandingBalance))}
      </div>`,
    footerStart: receivedByName && t('receipt.receivedBy', { name: receivedByName }),
    footerEnd: t('thankYou'),
    fileNameParts: [title, farmer.name, farmer.plotName],
  });
}
