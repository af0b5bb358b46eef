import { getInitials } from './Avatar';

test.each([
  ['ramesh patil', 'RP'],
  ['Sunita Vitthal More', 'SM'],
  ['किरण शिंदे', 'कश'],
  ['  Balu  ', 'B'],
  ['Anita (Jat) 2', 'AJ'],
  ['Dattatray Mane · Well plot', 'DM'],
  ['', ''],
])('the initials of "%s" are "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
