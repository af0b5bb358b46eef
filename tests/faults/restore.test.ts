import type { Bill } from '@/domain/records';

import { Deployment, hasBackupPrograms } from './deployment';
import { runRestoreScenario, type RestoreOutcome } from './restoreScenario';

const SCENARIO_TIMEOUT_MS = 600_000;
const describeRestore = hasBackupPrograms() ? describe : describe.skip;

function summarizeBills(bills: Bill[]): string[] {
  return bills.map((bill) => `${bill.number} ${bill.status} ${bill.paidAmount}`).sort();
}

describeRestore('the documented backup and restore (needs pg_dump and rsync)', () => {
  let deployment: Deployment;
  let outcome: RestoreOutcome;

  beforeAll(async () => {
    deployment = new Deployment();
    outcome = await runRestoreScenario(deployment);
  }, SCENARIO_TIMEOUT_MS);

  afterAll(() => deployment.dispose());

  test('the restored server has the records and the images of the backup', () => {
    expect(outcome.restoredState).toEqual(outcome.stateAtBackup);
  });

  test('each phone lists the later work that it holds for Resend', () => {
    const formatItems = (names: string[]) => names.map((name) => `awaitingResend ${name}`);
    const records = ['bill', 'bill', 'bill', 'farmer', 'farmer', 'payment', 'payment', 'visit'];

    expect(outcome.queuesAfterRestore).toEqual([
      formatItems([...records, 'clinic']).sort(),
      formatItems([...records, 'uploadPhoto', 'uploadPhoto']).sort(),
    ]);
  });

  test('Resend empties both queues', () => {
    expect(outcome.finalQueues).toEqual([[], []]);
  });

  test("a lost farmer and a lost edit return, with the farmer's creator", () => {
    const farmers = outcome.finalState.farmers.map((farmer) => [farmer.village, farmer.createdBy]);

    expect(farmers.sort()).toEqual([
      ['Edited', outcome.consultantId],
      ['New', outcome.consultantId],
    ]);
  });

  test('the three photos and the newer logo can be downloaded again', () => {
    expect(outcome.finalState.mediaStatuses).toEqual(outcome.stateBeforeLoss.mediaStatuses);
    expect(Object.values(outcome.finalState.mediaStatuses)).toEqual([200, 200, 200, 200]);
  });

  test('resent bills keep their numbers, and a new bill takes an unused one', () => {
    const { bills } = outcome.finalState;
    const numbers = outcome.billIds.map((id) => bills.find((bill) => bill.id === id)?.number);

    expect(numbers).toEqual(['B-1', 'B-2', 'B-3', 'B-4', 'B-5']);
  });

  test('a payment that both phones resend is stored once', () => {
    const amounts = outcome.finalState.payments.map((payment) => payment.amount);

    expect(amounts.sort((first, second) => first - second)).toEqual([100_00, 200_00, 1000_00]);
  });

  test('the server and both phones agree on every balance', () => {
    const expected = [
      'B-1 partial 30000',
      'B-2 paid 100000',
      'B-3 cancelled 0',
      'B-4 unpaid 0',
      'B-5 unpaid 0',
    ];
    const copies = [outcome.finalState.bills, ...outcome.finalPhoneBills];

    expect(copies.map(summarizeBills)).toEqual([expected, expected, expected]);
  });
});
