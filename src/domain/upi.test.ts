import { createUpiUrl, isUpiId } from './upi';

test('the link encodes its text and has no amount and no slash', () => {
  expect(createUpiUrl({ upiId: 'a.b@bank', payeeName: 'A & B', note: 'Bill GV/27/1' })).toBe(
    'upi://pay?pa=a.b@bank&pn=A%20%26%20B&cu=INR&tn=Bill%20GV-27-1',
  );
});

test('the note has at most 50 characters', () => {
  const url = new URL(createUpiUrl({ upiId: 'ab@bank', payeeName: 'A', note: 'x'.repeat(80) }));
  expect(url.searchParams.get('tn')).toHaveLength(50);
});

test.each([
  ['9876543210@ybl', true],
  ['green.valley-1@okbank', true],
  ['clinic', false],
  ['clinic@example.com', false],
  ['my clinic@bank', false],
])('isUpiId("%s") is %s', (text, expected) => {
  expect(isUpiId(text)).toBe(expected);
});
