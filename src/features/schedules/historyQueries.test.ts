import { createDatabase } from '@/database/createDatabase';
import { upsertRows } from '@/database/rows';
import { parseCalendarDate } from '@/domain/dates';
import type { Visit } from '@/domain/records';
import type { SqlValue } from '@/services/types';

import {
  buildFarmer,
  buildPrescriptionLine,
  buildSeasonCycle,
  buildVisit,
} from '../../../tests/support/builders';
import { openLocalContext, storeRecords } from '../../../tests/support/localContext';
import {
  DOSE_HISTORY_VISIT_COUNT,
  getLastPrescription,
  getRunningSchedule,
  listPastSchedules,
  listRecentVariantIds,
} from './historyQueries';

const farmer = buildFarmer();
const otherFarmer = buildFarmer({ name: 'Anita Shinde' });
const scope = { farmerId: farmer.id, excludedVisitId: null };
let context: Awaited<ReturnType<typeof openLocalContext>>;

beforeEach(async () => {
  context = await openLocalContext();
  await storeRecords(context, { farmer: [farmer, otherFarmer] });
});

function buildDoseVisit(date: string, dose: string, fields: Partial<Visit> = {}) {
  return buildVisit({
    farmerId: farmer.id,
    memberId: context.memberId,
    scheduledAt: parseCalendarDate(date).toISOString(),
    lines: [buildPrescriptionLine({ variantId: 'mancozeb', dose, scheduledDate: date })],
    ...fields,
  });
}

function getLastMancozeb(excludedVisitId: string | null = null) {
  return getLastPrescription(context, { variantId: 'mancozeb', excludedVisitId });
}

describe('getLastPrescription', () => {
  test('returns the latest dose with its date, farmer and crop', async () => {
    const cycle = buildSeasonCycle({ farmerId: otherFarmer.id, crop: 'Grape' });
    const latestVisit = buildDoseVisit('2027-03-05', '3', {
      farmerId: otherFarmer.id,
      cycleId: cycle.id,
    });
    await storeRecords(context, {
      seasonCycle: [cycle],
      visit: [latestVisit, buildDoseVisit('2027-03-01', '2')],
    });

    expect(await getLastMancozeb()).toMatchObject({
      line: { dose: '3' },
      visitDate: '2027-03-05',
      farmerName: 'Anita Shinde',
      crop: 'Grape',
    });
  });

  test('never returns the dose of another variant', async () => {
    const lines = [buildPrescriptionLine({ variantId: 'sulphur', note: 'not mancozeb' })];
    await storeRecords(context, { visit: [buildDoseVisit('2027-03-05', '3', { lines })] });
    expect(await getLastMancozeb()).toBeNull();
  });

  test.each(['planned', 'cancelled'] as const)('skips a %s visit', async (status) => {
    await storeRecords(context, {
      visit: [buildDoseVisit('2027-03-01', '2'), buildDoseVisit('2027-03-05', '9', { status })],
    });
    expect((await getLastMancozeb())?.line.dose).toBe('2');
  });

  test('skips the visit being edited', async () => {
    const editedVisit = buildDoseVisit('2027-03-05', '9');
    await storeRecords(context, { visit: [buildDoseVisit('2027-03-01', '2'), editedVisit] });
    expect((await getLastMancozeb(editedVisit.id))?.line.dose).toBe('2');
  });

  test('reads no further back than DOSE_HISTORY_VISIT_COUNT visits', async () => {
    const laterVisits = Array.from({ length: DOSE_HISTORY_VISIT_COUNT }, () =>
      buildDoseVisit('2027-03-05', '1', { lines: [] }),
    );
    await context.database.transaction((transaction) =>
      upsertRows(transaction, 'visit', [buildDoseVisit('2027-03-01', '2'), ...laterVisits]),
    );
    expect(await getLastMancozeb()).toBeNull();
  });
});

test('listPastSchedules returns the farmer’s schedules up to endDate, the latest first', async () => {
  await storeRecords(context, {
    visit: [
      buildDoseVisit('2027-03-01', '1'),
      buildDoseVisit('2027-03-03', '2', { lines: [] }),
      buildDoseVisit('2027-03-04', '3', { farmerId: otherFarmer.id }),
      buildDoseVisit('2027-03-05', '4'),
      buildDoseVisit('2027-03-06', '5'),
    ],
  });
  const schedules = await listPastSchedules(context, {
    ...scope,
    endDate: '2027-03-05',
    limit: 10,
  });
  expect(schedules.map((schedule) => schedule.visitDate)).toEqual(['2027-03-05', '2027-03-01']);
});

test('getRunningSchedule keeps a schedule that later phone advice has not ended', async () => {
  const runningLine = buildPrescriptionLine({ variantId: 'sulphur', scheduledDate: '2027-03-12' });
  await storeRecords(context, {
    visit: [
      buildDoseVisit('2027-03-01', '1', { lines: [runningLine] }),
      buildDoseVisit('2027-03-04', '2', { visitType: 'call' }),
    ],
  });
  const schedule = await getRunningSchedule(context, { ...scope, today: '2027-03-05' });
  expect(schedule.lines).toEqual([runningLine]);
});

/** Runs `runQuery` on a second connection, and returns SQLite's plan for each of its statements. */
async function explainQueries(runQuery: () => Promise<unknown>) {
  const { sqlite } = context.services;
  const statements: [string, SqlValue[]][] = [];
  const [databaseName = ''] = context.device.sqlite.listDatabases();
  const connection = await sqlite.openDatabase(databaseName);
  context.database = await createDatabase({
    ...connection,
    query(sql, parameters) {
      if (sql.includes('"visits"')) statements.push([sql, parameters]);
      return connection.query(sql, parameters);
    },
  });
  await runQuery();
  const plans = await Promise.all(
    statements.map(([sql, parameters]) =>
      connection.query(`EXPLAIN QUERY PLAN ${sql}`, parameters),
    ),
  );
  return plans.flat().map((row) => String(row.at(-1)));
}

test.each([
  ['listRecentVariantIds', () => listRecentVariantIds(context)],
  ['getLastPrescription', () => getLastMancozeb('edited')],
  [
    'listPastSchedules',
    () => listPastSchedules(context, { ...scope, endDate: '2027-03-05', limit: 1 }),
  ],
  ['getRunningSchedule', () => getRunningSchedule(context, { ...scope, today: '2027-03-05' })],
])('%s reads visit rows by an index range and sorts nothing', async (_name, runQuery) => {
  const plan = await explainQueries(runQuery);
  expect(plan).toContainEqual(expect.stringMatching(/^SEARCH visits USING INDEX/));
  expect(plan.filter((step) => /TEMP B-TREE|^SCAN (?!.*COVERING INDEX)/.test(step))).toEqual([]);
});
