import { buildFarmer, buildVisit } from '../support/builders';
import type { TestAccount } from '../support/clinic';
import { createAccountClient, fetchServerRecords, seedPhoto } from '../support/seed';
import {
  buildCreate,
  buildDelete,
  pushOps,
  SERVERS,
  type Accounts,
  type ContractOp,
} from './servers';

describe.each(SERVERS)('a photo on %s', (_name, createClinic) => {
  let accounts: Accounts;
  let visitOp: ContractOp;
  let key: string;

  async function getDownloadStatus(account: TestAccount) {
    const reply = await createAccountClient(account).get(`/media/${key}`, { validateStatus: null });
    return reply.status;
  }

  beforeEach(async () => {
    accounts = await createClinic();
    const farmer = buildFarmer();
    const visit = buildVisit({ farmerId: farmer.id, memberId: accounts.consultant.id });
    visitOp = buildCreate('visit', visit);
    await pushOps(accounts.consultant, buildCreate('farmer', farmer), visitOp);
    key = await seedPhoto(accounts.consultant, visit.id);
  });

  test("is added to its visit's keys", async () => {
    expect(await fetchServerRecords(accounts.admin, 'visit')).toMatchObject([{ photoKeys: [key] }]);
  });

  test('is served only to those who see its visit', async () => {
    expect(await getDownloadStatus(accounts.admin)).toBe(200);
    expect(await getDownloadStatus(accounts.colleague)).toBe(404);
  });

  test('can be deleted twice', async () => {
    const client = createAccountClient(accounts.consultant);
    await client.delete(`/media/${key}`);
    expect((await client.delete(`/media/${key}`)).status).toBe(204);
    expect(await fetchServerRecords(accounts.admin, 'visit')).toMatchObject([{ photoKeys: [] }]);
  });

  test('is gone with its visit', async () => {
    await pushOps(accounts.consultant, buildDelete(visitOp));
    expect(await getDownloadStatus(accounts.admin)).toBe(404);
  });
});
