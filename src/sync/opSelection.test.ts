import { MAX_REQUEST_BYTES } from '@/domain/limits';

import { selectSendableOps, takeBatch, type OpSummary } from './opSelection';

const NOW_TIME = 1_000_000;

function buildOp(entityId: string, fields: Partial<OpSummary> = {}): OpSummary {
  return {
    sequence: 0,
    id: `op-${entityId}`,
    entity: 'visit',
    entityId,
    kind: 'upsert',
    queuedAt: '',
    updatedAt: '',
    baseOpId: null,
    parentIds: [],
    attempts: 0,
    retryTime: null,
    isRejected: false,
    lastError: null,
    byteCount: 100,
    isCreate: true,
    ...fields,
  };
}

function buildBackoff(code: string, delayMs = 5_000): Partial<OpSummary> {
  return {
    attempts: 1,
    retryTime: NOW_TIME + delayMs,
    lastError: { code, field: null, message: '' },
  };
}

test.each<[string, OpSummary[], string[]]>([
  [
    'a rejected create blocks its descendants and no other op',
    [
      buildOp('farmer', { isRejected: true }),
      buildOp('bill', { parentIds: ['farmer'] }),
      buildOp('payment', { parentIds: ['bill'] }),
      buildOp('unrelated'),
    ],
    ['unrelated'],
  ],
  [
    'a rejected edit does not block the children of its record',
    [
      buildOp('farmer', { isRejected: true, isCreate: false }),
      buildOp('visit', { parentIds: ['farmer'] }),
    ],
    ['visit'],
  ],
  [
    'a rejected op blocks the later ops of its record',
    [buildOp('visit', { isRejected: true }), buildOp('visit', { kind: 'patch' })],
    [],
  ],
  [
    'an op waits for a parent that is later in the queue',
    [buildOp('visit', { parentIds: ['consultancy'] }), buildOp('consultancy')],
    ['consultancy'],
  ],
  [
    'an op in backoff after parent_missing lets unrelated ops pass',
    [buildOp('visit', buildBackoff('parent_missing')), buildOp('unrelated')],
    ['unrelated'],
  ],
  [
    'a backoff ends when the clock is set back',
    [buildOp('visit', buildBackoff('parent_missing', 3_600_000))],
    ['visit'],
  ],
])('%s', (_name, ops, expectedIds) => {
  expect(selectSendableOps(ops, [], NOW_TIME).map((op) => op.entityId)).toEqual(expectedIds);
});

test('a batch of large ops stays inside the request limit', () => {
  const byteCount = 100_000;
  const ops = Array.from({ length: 200 }, (_value, index) => buildOp(`${index}`, { byteCount }));

  expect(takeBatch(ops).length * byteCount).toBeLessThan(MAX_REQUEST_BYTES);
});

test('an op past the batch size goes alone', () => {
  const ops = [buildOp('large', { byteCount: MAX_REQUEST_BYTES }), buildOp('small')];

  expect(takeBatch(ops)).toMatchObject([{ entityId: 'large' }]);
});

test('a batch that has failed is retried in smaller parts', () => {
  const backoff = buildBackoff('no_connection');
  const ops = Array.from({ length: 200 }, (_value, index) => buildOp(`${index}`, backoff));

  expect(takeBatch(ops)).toHaveLength(25);
});
