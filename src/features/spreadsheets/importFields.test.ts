import { assignField, formatMapping, listSkippedColumns } from './importFields';

function buildColumn(index: number, field: string | null, sample = 'value') {
  return { index, field, sample, letter: '', heading: '' };
}

test('the mapping keeps the position of a column after empty ones', () => {
  const columns = [buildColumn(1, 'name'), buildColumn(2, null), buildColumn(4, 'phone')];

  expect(formatMapping(columns)).toBe(',name,,,phone');
});

test('a field moves from its previous column', () => {
  const columns = assignField([buildColumn(0, 'name'), buildColumn(1, 'village')], 1, 'name');

  expect(formatMapping(columns)).toBe(',name');
});

test('an unmapped column without values is not reported as skipped', () => {
  const filledColumn = buildColumn(1, null);

  expect(listSkippedColumns([buildColumn(0, null, ''), filledColumn])).toEqual([filledColumn]);
});
