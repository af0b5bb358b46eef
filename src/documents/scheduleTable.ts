import { getVariantName, type VariantPath } from '@/domain/catalog';
import { checkPreHarvestInterval } from '@/domain/preHarvest';
import { calculateTotalQuantity, isWaterBasis } from '@/domain/purchases';
import type { Instruction, PrescriptionLine, SeasonCycle, Visit } from '@/domain/records';
import { groupSchedule, type LineGroup, type ScheduleDay } from '@/domain/schedule';
import { getDayNumber } from '@/domain/seasons';
import { joinParts } from '@/domain/text';

import type { Locale } from './context';
import { html, type Html, type HtmlValue } from './html';
import { renderDetail, renderNotice } from './page';

export interface ScheduleInput {
  visit: Visit;
  /** The cycle of visit.cycleId. */
  cycle: SeasonCycle | null;
  /** By variant id, for every line of the visit. */
  variantPaths: ReadonlyMap<string, VariantPath>;
}

/** A longer date could leave most of a page empty, so it prints as one table per tank. */
const MAX_UNBROKEN_ROW_COUNT = 8;

export function getProductName(path: VariantPath | undefined, { t }: Locale): string {
  return path ? getVariantName(path) : t('visit.unknownProduct');
}

function countRows(day: ScheduleDay): number {
  return day.groups.flatMap((group) => group.lines).length + day.instructions.length;
}

function splitLongDay(day: ScheduleDay): ScheduleDay[] {
  if (countRows(day) <= MAX_UNBROKEN_ROW_COUNT) return [day];
  return [
    ...day.groups.map((group) => ({ ...day, groups: [group], instructions: [] })),
    ...day.instructions.map((instruction) => ({ ...day, groups: [], instructions: [instruction] })),
  ];
}

function renderLineCells(line: PrescriptionLine, input: ScheduleInput, locale: Locale): Html {
  const { t, format } = locale;
  const path = input.variantPaths.get(line.variantId);
  const intervals = path?.subProduct.preHarvestIntervals ?? [];
  const check = checkPreHarvestInterval(line.scheduledDate, intervals, input.cycle);
  const warning =
    check.status === 'inside' && t('visit.preHarvestWarning', { count: check.intervalDays });
  // A plot's total beside a dose per tank could be read as the amount for one tank.
  const total = isWaterBasis(line.doseBasis) ? null : calculateTotalQuantity([line], input.visit);
  return html`<td>
      <b>${getProductName(path, locale)}</b>
      ${renderDetail(line.note)} ${warning && renderNotice(warning, 'danger')}
    </td>
    <td class="end">
      <b>${format.formatDose(line)}</b>
      ${renderDetail(total && t('visit.lineTotal', { quantity: format.formatQuantity(total) }))}
    </td>`;
}

function renderGroupRows(group: LineGroup, input: ScheduleInput, locale: Locale): Html[] {
  const methodCell = html`<td rowspan="${group.lines.length}">
    ${locale.format.formatMethod(group.method)}
    ${renderDetail(group.mixing && locale.t(`visit.mixing.${group.mixing}`))}
  </td>`;
  return group.lines.map(
    (line, index) => html`${index === 0 && methodCell}${renderLineCells(line, input, locale)}`,
  );
}

function renderInstructionRow({ text }: Instruction, { t }: Locale): Html {
  return html`<td>${t('visit.instruction')}</td>
    <td colspan="2"><span class="multiline">${text}</span></td>`;
}

function renderDayTable(day: ScheduleDay, input: ScheduleInput, locale: Locale): Html {
  const { t, format } = locale;
  const dayNumber = input.cycle && format.formatDayNumber(getDayNumber(input.cycle, day.date));
  const hasProducts = day.groups.length > 0;
  const rows = [
    ...day.groups.flatMap((group) => renderGroupRows(group, input, locale)),
    ...day.instructions.map((instruction) => renderInstructionRow(instruction, locale)),
  ];
  return html`<table class="schedule">
    <thead>
      <tr>
        <th width="31%" class="date">
          ${joinParts([format.formatWeekdayDate(day.date), dayNumber])}
        </th>
        <th width="39%">${hasProducts && t('visit.product')}</th>
        <th width="30%" class="end">${hasProducts && t('visit.dose')}</th>
      </tr>
    </thead>
    <tbody>
      ${rows.map(
        (cells) =>
          html`<tr>
            ${cells}
          </tr>`,
      )}
    </tbody>
  </table>`;
}

/**
 * Prints one unbreakable table per date, each with its own heading row, because iOS splits the rows
 * of a long table and does not repeat its heading.
 */
export function renderSchedule(input: ScheduleInput, locale: Locale): HtmlValue {
  return groupSchedule(input.visit)
    .flatMap(splitLongDay)
    .map(
      (day, index) =>
        html`<div class="unbroken">
          ${index === 0 && html`<h2>${locale.t('visit.schedule')}</h2>`}
          ${renderDayTable(day, input, locale)}
        </div>`,
    );
}
