import type { Statement, StatementEntry } from '@/domain/statements';
import { joinParts } from '@/domain/text';

import { getBillLabel } from './billLabel';
import { createLocale, type DocumentInput, type Locale, type PdfDocument } from './context';
import { html, type Html, type HtmlValue } from './html';
import {
  createPdfDocument,
  renderAddressee,
  renderDetail,
  renderHighlightedTotal,
  renderNotice,
  renderTotalRow,
} from './page';
import { renderTable } from './table';

export interface StatementDocumentInput extends DocumentInput {
  statement: Statement;
  /** True while any of the farmer's bills or payments has not synced. */
  isProvisional: boolean;
}

function createEntryRow(entry: StatementEntry, locale: Locale): HtmlValue[] {
  const { t, format } = locale;
  const { bill, payment } = entry;
  const billTitle = t('bill.title', { number: getBillLabel(bill, locale) });
  const description = payment
    ? [
        t('statement.payment', { method: format.formatPaymentMethod(payment.method) }),
        renderDetail(joinParts([billTitle, payment.reference])),
      ]
    : billTitle;
  return [
    format.formatDate(entry.date),
    description,
    payment === null && format.formatMoney(bill.total),
    payment !== null && format.formatMoney(payment.amount),
    format.formatMoney(entry.balance),
  ];
}

function renderEntries(statement: Statement, locale: Locale): Html {
  const { t, format } = locale;
  const columns = [
    { title: t('date'), widthPercent: 19 },
    { title: t('bill.description'), widthPercent: 27 },
    { title: t('statement.billed'), widthPercent: 18, isNumeric: true },
    { title: t('statement.paid'), widthPercent: 18, isNumeric: true },
    { title: t('balance'), widthPercent: 18, isNumeric: true },
  ];
  const openingRow = [
    format.formatDate(statement.range.startDate),
    html`<b>${t('statement.openingBalance')}</b>`,
    null,
    null,
    html`<b>${format.formatMoney(statement.openingBalance)}</b>`,
  ];
  const entryRows = statement.entries.map((entry) => createEntryRow(entry, locale));
  return renderTable(columns, [openingRow, ...entryRows]);
}

export function createStatementDocument(input: StatementDocumentInput): PdfDocument {
  const locale = createLocale(input);
  const { t, format } = locale;
  const { statement, farmer, clinic } = input;
  const title = t('statement.title');
  const closingBalance = format.formatMoney(statement.closingBalance);
  return createPdfDocument(input, locale, {
    title,
    subtitle: format.formatDateRange(statement.range),
    body: html`${renderAddressee(farmer, null, joinParts([farmer.village, farmer.crop]))}
      ${input.isProvisional && renderNotice(t('statement.provisional'), 'warning')}
      <div class="section">${renderEntries(statement, locale)}</div>
      <p class="caption">
        ${renderDetail(statement.entries.length === 0 && t('statement.noEntries'))}
      </p>
      <div class="section totals unbroken">
        ${renderTotalRow(t('statement.openingBalance'), format.formatMoney(statement.openingBalance))}
        ${renderTotalRow(t('statement.billed'), format.formatMoney(statement.billedAmount))}
        ${renderTotalRow(t('statement.paid'), format.formatMoney(-statement.paidAmount))}
        ${renderHighlightedTotal(t('statement.closingBalance'), closingBalance)}
      </div>`,
    footerStart: clinic.name,
    footerEnd: t('thankYou'),
    fileNameParts: [title, statement.range.endDate, farmer.name, farmer.plotName],
  });
}
