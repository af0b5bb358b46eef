/** Runs each screen's real queries, and checks SQLite's plan for every statement. */
import { openMemberDatabase } from '@/database/memberDatabase';
import type { SqlValue } from '@/services/types';

import { SAVES } from '../../bench/phone/saves';
import { BOUNDED_SCREENS, GROWING_SCREENS, type Screen } from '../../bench/phone/screens';
import * as builders from '../support/builders';
import { buildCatalog } from '../support/catalog';
import { openLocalContext, storeRecords } from '../support/localContext';

const SCAN_OF_GROWING_TABLE = /^SCAN (farmers|seasonCycles|consultancies|visits|bills|payments)\b/;
/** The farmers' counts and search read an index whole. The other two stop at their LIMIT. */
const ALLOWED_SCANS = [
  /^SCAN farmers USING COVERING INDEX/,
  /^SCAN bills USING INDEX billsByIssueDate/,
  /^SCAN visits USING COVERING INDEX visitsByTime/,
];
/** The All count of the bill list reads an index whole. Without a search it only counts its cells. */
const BILL_COUNT_SCANS: Record<string, string> = {
  Bills: 'SCAN bills USING COVERING INDEX sqlite_autoindex_bills_1',
  'Paid bills': 'SCAN bills USING COVERING INDEX sqlite_autoindex_bills_1',
  'Overdue bills': 'SCAN bills USING COVERING INDEX sqlite_autoindex_bills_1',
  'Bill search': 'SCAN bills USING COVERING INDEX billsByFarmer',
};
const SCREENS: Record<string, Screen> = { ...BOUNDED_SCREENS, ...GROWING_SCREENS, ...SAVES };

async function openContextWithFarmer() {
  const context = await openLocalContext();
  const catalog = buildCatalog();
  const farmer = builders.buildFarmer();
  const farmerId = farmer.id;
  const cycle = builders.buildSeasonCycle({ farmerId });
  const consultancy = builders.buildConsultancy({ farmerId, cycleId: cycle.id });
  const links = { farmerId, consultancyId: consultancy.id };
  const lines = catalog.variant.map(({ id }) => builders.buildPrescriptionLine({ variantId: id }));
  const visit = builders.buildVisit({
    ...links,
    cycleId: cycle.id,
    memberId: context.memberId,
    lines,
  });
  const bill = builders.buildBill(links);
  const payment = builders.buildPayment({ billId: bill.id });
  await storeRecords(context, {
    ...catalog,
    farmer: [farmer],
    seasonCycle: [cycle],
    consultancy: [consultancy],
    visit: [visit],
    bill: [bill],
    payment: [payment],
  });
  const subject = { ...links, visitId: visit.id, billId: bill.id, receiptId: payment.id, lines };
  return { context, subject };
}

/** The app never runs ANALYZE, so a plan does not depend on the number of rows. */
async function listPlanSteps(screenName: string): Promise<string[]> {
  const { context, subject } = await openContextWithFarmer();
  const { sqlite } = context.services;
  const steps: string[] = [];
  async function openDatabase(name: string) {
    const connection = await sqlite.openDatabase(name);
    async function query(sql: string, parameters: SqlValue[]) {
      const plan = await connection.query(`EXPLAIN QUERY PLAN ${sql}`, parameters);
      steps.push(...plan.map(([, , , detail]) => String(detail)));
      return connection.query(sql, parameters);
    }
    return { ...connection, query };
  }
  const database = await openMemberDatabase({ ...sqlite, openDatabase }, context.memberId);
  await SCREENS[screenName]!({ ...context, database }, subject);
  return steps;
}

test.each(Object.keys(SCREENS))('%s scans no table of farmers or their records', async (name) => {
  const scans = (await listPlanSteps(name)).filter(
    (step) => SCAN_OF_GROWING_TABLE.test(step) && step !== BILL_COUNT_SCANS[name],
  );

  expect(scans.filter((scan) => !ALLOWED_SCANS.some((pattern) => pattern.test(scan)))).toEqual([]);
});

test.each([
  ['Home', 'SEARCH visits USING INDEX visitsByTime'],
  ['Home', 'SEARCH bills USING COVERING INDEX billsByStatus'],
  ['Due for a visit', 'SEARCH seasonCycles USING COVERING INDEX seasonCyclesByStatus'],
  ['Due for a visit', 'SEARCH visits USING COVERING INDEX visitsByFarmer'],
  ['Farmers', 'SEARCH farmers USING INDEX farmersByName'],
  ['Farmers', 'SEARCH bills USING COVERING INDEX billsByFarmer'],
  ['Farmer search', 'SCAN farmers USING COVERING INDEX farmersByName'],
  ['Farmer detail', 'SEARCH visits USING INDEX visitsByFarmer'],
  ['Consultancy detail', 'SEARCH bills USING INDEX billsByConsultancy'],
  ['Calendar', 'SEARCH visits USING INDEX visitsByTime'],
  ['Bills', 'SCAN bills USING INDEX billsByIssueDate'],
  ['Bills', 'SCAN missingFarmers'],
  ['Paid bills', 'SEARCH bills USING INDEX billsByStatus'],
  ['Overdue bills', 'SEARCH bills USING INDEX billsByStatus (status=? AND issueDate>?)'],
  ['Bill search', 'SEARCH bills USING COVERING INDEX billsByFarmer'],
  ['Bill detail', 'SEARCH payments USING INDEX paymentsByBill'],
  ['Collect dues', 'SEARCH bills USING COVERING INDEX billsByStatus'],
  ['Reports', 'SEARCH payments USING INDEX paymentsByDate'],
  ['Reports', 'SEARCH consultancies USING INDEX consultanciesByStatus'],
  ['Month end', 'SEARCH bills USING COVERING INDEX billsByConsultancy'],
])('the plan of %s has the step %s', async (name, expectedStep) => {
  expect(await listPlanSteps(name)).toContainEqual(expect.stringContaining(expectedStep));
});

test.each(['Bills', 'Paid bills'])('%s reads its page without sorting every bill', async (name) => {
  expect(await listPlanSteps(name)).not.toContain('USE TEMP B-TREE FOR ORDER BY');
});
