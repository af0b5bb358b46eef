/** Words and figures in one language. It avoids Intl, whose data and digits vary by device. */
import dayjs from 'dayjs';

import { countDaysBetween, getLocalDate, type CalendarMonth, type DateRange } from '@/domain/dates';
import { canUnitTakeBasis } from '@/domain/doses';
import {
  formatCompactMoney,
  formatMoney,
  formatShortMoney,
  getCurrencySymbol,
  groupDigits,
} from '@/domain/money';
import { normalizeDecimal } from '@/domain/numbers';
import type { Quantity } from '@/domain/purchases';
import type {
  AnchorType,
  ApplicationMethod,
  BillStatus,
  CalendarDate,
  DecimalString,
  Dosage,
  DoseBasis,
  DoseUnit,
  Instant,
  Language,
  MinorUnits,
  PaymentMethod,
} from '@/domain/records';

import { i18n } from '.';

export interface FormatterOptions {
  language: Language;
  currency: string;
}

export interface Formatter {
  currencySymbol: string;
  /** January first. */
  monthNames: string[];
  shortMonthNames: string[];
  /** Sunday first. */
  weekdayNames: string[];
  shortWeekdayNames: string[];
  /** "5 Mar 2027" */
  formatDate(date: CalendarDate): string;
  /** "5 Mar" */
  formatShortDate(date: CalendarDate): string;
  /** "Fri 5 Mar" */
  formatWeekdayDate(date: CalendarDate): string;
  /** "Friday, 5 March" */
  formatLongDate(date: CalendarDate): string;
  /** "March 2027" */
  formatMonth(month: CalendarMonth | CalendarDate): string;
  /** "Mar" */
  formatShortMonth(month: CalendarMonth | CalendarDate): string;
  /** "1 Mar – 31 Mar 2027" */
  formatDateRange(range: DateRange): string;
  /** "Today", "Yesterday", "Tomorrow", "5 Mar", or "5 Mar 2026" in another year. */
  formatRelativeDate(date: CalendarDate, today: CalendarDate): string;
  /** "today", "yesterday", "tomorrow", "3 days ago" or "in 3 days". */
  formatRelativeDays(date: CalendarDate, today: CalendarDate): string;
  /** "9:05 am" */
  formatTime(instant: Instant | Date): string;
  /** "5 Mar 2027, 9:05 am" */
  formatDateTime(instant: Instant | Date): string;
  /** "just now", "5 min ago", "2 hours ago" or "3 days ago". */
  formatTimeAgo(instant: Instant, now: Date): string;
  /** "₹1,24,670.00" */
  formatMoney(amount: MinorUnits): string;
  /** "₹1,24,670", but "₹670.50" */
  formatShortMoney(amount: MinorUnits): string;
  /** "₹1.2L" */
  formatCompactMoney(amount: MinorUnits): string;
  /** "1,350" or "2.5" */
  formatNumber(value: DecimalString | number): string;
  /** "4.5 acres" */
  formatArea(acres: DecimalString): string;
  /** "1,350 trees" */
  formatTreeCount(treeCount: number): string;
  /** "1 ml per L" */
  formatDose(dosage: Omit<Dosage, 'method'>): string;
  formatDoseUnit(unit: DoseUnit): string;
  /** "per 15 L pump" */
  formatDoseBasis(doseBasis: DoseBasis): string;
  /** "1.8 L" */
  formatQuantity(quantity: Quantity): string;
  formatMethod(method: ApplicationMethod): string;
  formatPaymentMethod(method: PaymentMethod): string;
  formatBillStatus(status: BillStatus | 'overdue'): string;
  /** "Day 42" or "Day −3" */
  formatDayNumber(dayNumber: number): string;
  /** The caption under a day number: "after defoliation" or "before pruning". */
  formatDayAnchor(dayNumber: number, anchorType: AnchorType): string;
}

type DayPeriod = 'afterMidnight' | 'morning' | 'afternoon' | 'evening' | 'night';

/** Marathi and Hindi name the part of the day where English has am and pm. */
function getDayPeriod(hour: number): DayPeriod {
  if (hour < 4) return 'afterMidnight';
  if (hour < 12) return 'morning';
  if (hour < 17) return 'afternoon';
  return hour < 20 ? 'evening' : 'night';
}

function formatNumber(value: DecimalString | number): string {
  return groupDigits(normalizeDecimal(String(value)));
}

export function createFormatter({ language, currency }: FormatterOptions): Formatter {
  const t = i18n.getFixedT(language, null, 'format');
  const monthNames = t('monthNames').split(',');
  const shortMonthNames = t('shortMonthNames').split(',');
  const weekdayNames = t('weekdayNames').split(',');
  const shortWeekdayNames = t('shortWeekdayNames').split(',');

  const formatShortMonth = (month: string): string => `${shortMonthNames[dayjs(month).month()]}`;
  const formatShortDate = (date: string): string =>
    `${dayjs(date).date()} ${formatShortMonth(date)}`;
  const formatDate = (date: string): string => `${formatShortDate(date)} ${dayjs(date).year()}`;
  const formatDateBeside = (date: CalendarDate, otherDate: CalendarDate): string =>
    dayjs(date).isSame(otherDate, 'year') ? formatShortDate(date) : formatDate(date);

  function formatTime(instant: Instant | Date): string {
    const time = dayjs(instant);
    return t(`time.${getDayPeriod(time.hour())}`, { time: time.format('h:mm') });
  }

  function formatRelativeDate(date: CalendarDate, today: CalendarDate): string {
    const dayCount = countDaysBetween(today, date);
    if (dayCount === 0) return t('day.today');
    if (Math.abs(dayCount) === 1) return t(dayCount < 0 ? 'day.yesterday' : 'day.tomorrow');
    return formatDateBeside(date, today);
  }

  function formatRelativeDays(date: CalendarDate, today: CalendarDate): string {
    const dayCount = countDaysBetween(today, date);
    if (Math.abs(dayCount) <= 1) return formatRelativeDate(date, today).toLowerCase();
    return t(dayCount < 0 ? 'daysAgo' : 'inDays', { count: Math.abs(dayCount) });
  }

  function formatTimeAgo(instant: Instant, now: Date): string {
    const minuteCount = dayjs(now).diff(instant, 'minute');
    const hourCount = dayjs(now).diff(instant, 'hour');
    if (minuteCount < 1) return t('justNow');
    if (hourCount < 1) return t('minutesAgo', { count: minuteCount });
    if (hourCount < 24) return t('hoursAgo', { count: hourCount });
    return formatRelativeDays(getLocalDate(instant), getLocalDate(now));
  }

  function formatDose({ dose, unit, doseBasis }: Omit<Dosage, 'method'>): string {
    const amount = `${formatNumber(dose)} ${t(`unit.${unit}`)}`;
    return doseBasis && canUnitTakeBasis(unit) ? `${amount} ${t(`basis.${doseBasis}`)}` : amount;
  }

  return {
    currencySymbol: getCurrencySymbol(currency).trim(),
    monthNames,
    shortMonthNames,
    weekdayNames,
    shortWeekdayNames,
    formatDate,
    formatShortDate,
    formatWeekdayDate: (date) => `${shortWeekdayNames[dayjs(date).day()]} ${formatShortDate(date)}`,
    formatLongDate: (date) => {
      const day = dayjs(date);
      return `${weekdayNames[day.day()]}, ${day.date()} ${monthNames[day.month()]}`;
    },
    formatMonth: (month) => `${monthNames[dayjs(month).month()]} ${dayjs(month).year()}`,
    formatShortMonth,
    formatDateRange: ({ startDate, endDate }) =>
      startDate === endDate
        ? formatDate(endDate)
        : `${formatDateBeside(startDate, endDate)} – ${formatDate(endDate)}`,
    formatRelativeDate,
    formatRelativeDays,
    formatTime,
    formatDateTime: (instant) => `${formatDate(getLocalDate(instant))}, ${formatTime(instant)}`,
    formatTimeAgo,
    formatMoney: (amount) => formatMoney(amount, currency),
    formatShortMoney: (amount) => formatShortMoney(amount, currency),
    formatCompactMoney: (amount) => formatCompactMoney(amount, currency),
    formatNumber,
    formatArea: (acres) => t('acres', { count: Number(acres), value: formatNumber(acres) }),
    formatTreeCount: (count) => t('trees', { count, value: formatNumber(count) }),
    formatDose,
    formatDoseUnit: (unit) => t(`unit.${unit}`),
    formatDoseBasis: (doseBasis) => t(`basis.${doseBasis}`),
    formatQuantity: ({ value, unit }) => `${formatNumber(value)} ${t(`unit.${unit}`)}`,
    formatMethod: (method) => t(`method.${method}`),
    formatPaymentMethod: (method) => t(`paymentMethod.${method}`),
    formatBillStatus: (status) => t(`billStatus.${status}`),
    formatDayNumber: (dayNumber) => t('dayNumber', { value: String(dayNumber).replace('-', '−') }),
    formatDayAnchor: (dayNumber, anchorType) => {
      if (dayNumber === 0) return t(`anchor.${anchorType}.on`);
      return t(`anchor.${anchorType}.${dayNumber < 0 ? 'before' : 'after'}`);
    },
  };
}
