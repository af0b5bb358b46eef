import { fillReminderTemplate, findUnknownPlaceholders } from './reminders';

const VALUES = { farmer: 'Asha', billNo: 'B-7', balance: '₹670', dueDate: '5 Mar', upiId: 'a@upi' };

test('every placeholder is filled, each time it occurs', () => {
  const template = '{farmer} {billNo} {balance} {dueDate} {upiId} {farmer}';
  expect(fillReminderTemplate(template, VALUES)).toBe('Asha B-7 ₹670 5 Mar a@upi Asha');
});

test('a value is never read as a placeholder or a pattern', () => {
  const farmer = '{balance} $&';
  expect(fillReminderTemplate('{farmer}', { ...VALUES, farmer })).toBe(farmer);
});

test.each([
  ['Due: {balance}\nUPI: {upiId}\nThanks', 'Due: ₹670\nThanks'],
  ['Pay {balance} {upiId}', 'Pay ₹670 '],
])('without a UPI ID, %j gives %j', (template, expected) => {
  expect(fillReminderTemplate(template, { ...VALUES, upiId: '' })).toBe(expected);
});

test('unknown placeholders are listed once', () => {
  const template = '{farmer} {name} {billno} {name}';
  expect(findUnknownPlaceholders(template)).toEqual(['{name}', '{billno}']);
});
