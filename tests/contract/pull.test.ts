import { parseCatalog } from '@/sync/replies';

import { loadSampleData } from '../../dev/sample-data/loadSampleData';
import { buildFarmer, buildFarmerShare, buildVisit } from '../support/builders';
import { buildCatalog } from '../support/catalog';
import { createAccountClient, fetchServerRecords, seedRecords } from '../support/seed';
import { buildCreate, buildDelete, pullPage, pushOps, SERVERS, type Accounts } from './servers';

describe.each(SERVERS)('reads on %s', (_name, createClinic) => {
  let accounts: Accounts;

  beforeEach(async () => {
    accounts = await createClinic();
  });

  describe('of a farmer with a visit', () => {
    let farmerId: string;

    function buildShareOp() {
      const share = buildFarmerShare({ farmerId, memberId: accounts.colleague.id });
      return buildCreate('farmerShare', share);
    }

    beforeEach(async () => {
      const farmer = buildFarmer();
      farmerId = farmer.id;
      const visit = buildVisit({ farmerId, memberId: accounts.consultant.id });
      await seedRecords(accounts.consultant, { farmer: [farmer], visit: [visit] });
    });

    test('hide them from a colleague', async () => {
      const { changes } = await pullPage(accounts.colleague);
      expect(new Set(changes.map(({ entity }) => entity))).toEqual(new Set(['clinic', 'member']));
    });

    test('bring their history after a share', async () => {
      const { cursor } = await pullPage(accounts.colleague);
      await pushOps(accounts.consultant, buildShareOp());
      const { changes } = await pullPage(accounts.colleague, { cursor });
      expect(changes.map(({ entity }) => entity).sort()).toEqual([
        'farmer',
        'farmerShare',
        'visit',
      ]);
    });

    test('remove them after an unshare', async () => {
      const shareOp = buildShareOp();
      await pushOps(accounts.consultant, shareOp);
      const { cursor } = await pullPage(accounts.colleague);
      await pushOps(accounts.consultant, buildDelete(shareOp));
      const { changes } = await pullPage(accounts.colleague, { cursor });
      expect(changes.map(({ record }) => record)).toEqual([null, null, null]);
    });

    test('continue from the cursor of a full page', async () => {
      const firstPage = await pullPage(accounts.admin, { limit: 4 });
      expect(firstPage).toMatchObject({ hasMore: true, remainingCount: 2 });
      expect(await pullPage(accounts.admin, { cursor: firstPage.cursor })).toMatchObject({
        changes: [{ entity: 'farmer' }, { entity: 'visit' }],
        hasMore: false,
      });
    });
  });

  test("give a consultant the admin's catalog", async () => {
    const catalog = buildCatalog();
    await seedRecords(accounts.admin, catalog);
    const { data } = await createAccountClient(accounts.consultant).get('/sync/catalog');
    expect(parseCatalog(data)).toHaveLength(Object.values(catalog).flat().length);
  });

  test.each(['/clinic', '/sync/catalog'])('answer 304 for an unchanged %s', async (path) => {
    const client = createAccountClient(accounts.consultant);
    const headers = { 'If-None-Match': String((await client.get(path)).headers.etag) };
    expect((await client.get(path, { headers, validateStatus: null })).status).toBe(304);
  });

  test('return bills of every status after the sample clinic is loaded', async () => {
    const { admin, consultant, colleague } = accounts;
    await loadSampleData({ apiUrl: admin.apiUrl, accounts: [admin, consultant, colleague] });
    const bills = await fetchServerRecords(admin, 'bill');
    expect(new Set(bills.map(({ status }) => status))).toEqual(
      new Set(['unpaid', 'partial', 'paid', 'cancelled']),
    );
  });
});
