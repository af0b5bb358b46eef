import { LANGUAGES, type Bill, type Clinic, type Language } from '@/domain/records';
import { findUnknownPlaceholders } from '@/domain/reminders';

import { buildBill, buildClinic, buildFarmer } from '../../tests/support/builders';
import { createReminderText, getDefaultReminderTemplate } from './reminderText';

const BILL = buildBill({
  farmerId: 'a',
  number: 'GV-7',
  dueDate: '2027-03-10',
  paidAmount: 330_00,
});

function createText(bills: Bill[], clinic: Partial<Clinic> = {}, language: Language | null = null) {
  const farmer = buildFarmer({ language });
  return createReminderText({ clinic: buildClinic(clinic), farmer, appLanguage: 'en', bills });
}

test('the default text names the bill, its balance and its due date', () => {
  expect(createText([BILL])).toBe(
    'Namaskar Ramesh Patil,\nA balance of ₹670.00 is pending on bill GV-7 (due 10 Mar 2027).\nThank you.',
  );
});

test('the default text includes the UPI ID of a clinic that has one', () => {
  expect(createText([BILL], { upiId: 'clinic@bank' })).toContain('UPI to clinic@bank');
});

test("the farmer's language selects the clinic's template and the date's words", () => {
  const clinic = { reminderTemplate: 'Due {dueDate}', reminderTemplateMarathi: 'देय {dueDate}' };
  expect(createText([BILL], clinic, 'mr')).toBe('देय 10 मार्च 2027');
});

test('one message covers several bills', () => {
  const earlierBill = buildBill({ farmerId: 'a', number: 'GV-3', dueDate: '2027-01-05' });
  expect(
    createText([BILL, earlierBill], { reminderTemplate: '{billNo} {balance} {dueDate}' }),
  ).toBe(
    [
      'GV-3, GV-7 ₹1,670.00 5 Jan 2027',
      '',
      'GV-3: ₹1,000.00, due 5 Jan 2027',
      'GV-7: ₹670.00, due 10 Mar 2027',
    ].join('\n'),
  );
});

test('the bills of several plots are listed under each plot’s name', () => {
  const farmer = buildFarmer({ id: 'a', plotName: 'East plot' });
  const otherPlot = buildFarmer({ id: 'b', plotName: 'West plot' });
  const text = createReminderText({
    clinic: buildClinic({ reminderTemplate: '{farmer} {balance}' }),
    farmer,
    plots: [farmer, otherPlot],
    bills: [BILL, buildBill({ farmerId: 'b', number: 'GV-3', dueDate: '2027-01-05' })],
    appLanguage: 'en',
  });
  expect(text.split('\n\n')).toEqual([
    'Ramesh Patil ₹1,670.00',
    'East plot\nGV-7: ₹670.00, due 10 Mar 2027',
    'West plot\nGV-3: ₹1,000.00, due 5 Jan 2027',
  ]);
});

test('a draft number is called provisional', () => {
  const draft = { ...BILL, number: 'DRAFT-7F3A', draftNumber: 'DRAFT-7F3A' };
  expect(createText([draft])).toContain('The bill number DRAFT-7F3A is provisional.');
});

test.each(LANGUAGES)('the default %s template has only known placeholders', (language) => {
  expect(findUnknownPlaceholders(getDefaultReminderTemplate(language))).toEqual([]);
});
