import { isDraftBill } from '@/domain/billNumbers';
import { getBillBalance, getOutstandingBalance } from '@/domain/bills';
import { compareDates } from '@/domain/dates';
import { getFarmerDisplayName } from '@/domain/farmers';
import type { Bill, Farmer, Language } from '@/domain/records';
import { fillReminderTemplate, REMINDER_TEMPLATE_FIELDS } from '@/domain/reminders';
import { i18n } from '@/i18n';

import { createLocale, type MessageInput } from './context';

export interface ReminderInput extends MessageInput {
  bills: readonly Bill[];
  /** The linked plots that `bills` belong to. Without it, all belong to `farmer`. */
  plots?: readonly Farmer[];
}

export function getDefaultReminderTemplate(language: Language): string {
  return i18n.getFixedT(language)('documents.reminder.defaultTemplate');
}

/**
 * For several bills, {billNo} lists their numbers, {balance} is their sum and {dueDate} is the
 * earliest due date. One line per bill then follows the template, under its plot's name when
 * there are several plots.
 */
export function createReminderText(input: ReminderInput): string {
  const bills = [...input.bills].sort((first, second) =>
    compareDates(first.dueDate, second.dueDate),
  );
  const earliestBill = bills[0];
  if (!earliestBill) throw new Error('createReminderText requires at least one entry in bills');

  const { plots = [input.farmer] } = input;
  const hasSeveralPlots = plots.length > 1;
  const { language, t, format } = createLocale(input);
  const clinicTemplate = input.clinic[REMINDER_TEMPLATE_FIELDS[language]].trim();
  const message = fillReminderTemplate(clinicTemplate || getDefaultReminderTemplate(language), {
    farmer: hasSeveralPlots ? input.farmer.name : getFarmerDisplayName(plots[0] ?? input.farmer),
    billNo: bills.map((bill) => bill.number).join(', '),
    balance: format.formatMoney(getOutstandingBalance(bills)),
    dueDate: format.formatDate(earliestBill.dueDate),
    upiId: input.clinic.upiId,
  });
  const formatBillLine = (bill: Bill): string =>
    t('reminder.billLine', {
      number: bill.number,
      balance: format.formatMoney(getBillBalance(bill)),
      date: format.formatDate(bill.dueDate),
    });
  const formatPlotSection = (plot: Farmer): string => {
    const plotBills = bills.filter((bill) => bill.farmerId === plot.id);
    return [plot.plotName || plot.name, ...plotBills.map(formatBillLine)].join('\n');
  };
  const billList = hasSeveralPlots
    ? plots.map(formatPlotSection).join('\n\n')
    : bills.map(formatBillLine).join('\n');
  const draftLines = bills
    .filter(isDraftBill)
    .map((bill) => t('reminder.provisional', { number: bill.number }));
  return [message, bills.length > 1 && billList, draftLines.join('\n')]
    .filter(Boolean)
    .join('\n\n');
}
