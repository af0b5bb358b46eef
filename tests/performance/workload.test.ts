import { parseChangesPage } from '@/sync/replies';

import { generateWorkload, listApiChanges } from '../../bench/generator/workload';

const options = { seed: 1, isSkewed: false };

test('a seed always gives the same clinic', () => {
  const [first, second] = [generateWorkload('usual', options), generateWorkload('usual', options)];

  expect(JSON.stringify(second) === JSON.stringify(first)).toBe(true);
});

test('the app accepts every generated record', () => {
  const changes = listApiChanges(generateWorkload('usual', options));

  const page = parseChangesPage({ changes, cursor: '', hasMore: false, remainingCount: 0 });

  expect(page.changes).toHaveLength(changes.length);
});

test('the skew gives one farmer 500 visits', () => {
  const { farmer, visit } = generateWorkload('usual', { ...options, isSkewed: true });

  expect(visit.filter(({ farmerId }) => farmerId === farmer[0]!.id)).toHaveLength(500);
});
