import { randomUUID } from 'node:crypto';

import { buildFarmer, buildSeasonCycle, buildVisit } from '../support/builders';
import { buildCatalog } from '../support/catalog';
import { fetchServerRecords } from '../support/seed';
import {
  buildCreate,
  buildDelete,
  buildEdit,
  pushOps,
  SERVERS,
  type Accounts,
  type ContractOp,
} from './servers';

const PAST_INSTANT = '2020-01-01T00:00:00.000Z';

describe.each(SERVERS)('POST /sync/ops on %s', (_name, createClinic) => {
  let accounts: Accounts;
  let farmerOp: ContractOp;
  let farmerId: string;

  function buildVisitOp() {
    return buildCreate('visit', buildVisit({ farmerId, memberId: accounts.consultant.id }));
  }

  beforeEach(async () => {
    accounts = await createClinic();
    farmerOp = buildCreate('farmer', buildFarmer({ village: 'Sangola' }));
    farmerId = farmerOp.entityId;
    await pushOps(accounts.consultant, farmerOp);
  });

  test('fills optional fields and ignores those that the server owns', async () => {
    const op = buildEdit('farmer', randomUUID(), { name: 'Anita', createdBy: accounts.admin.id });
    const [result] = await pushOps(accounts.consultant, op);
    expect(result?.record).toMatchObject({
      createdBy: accounts.consultant.id,
      lastOpId: op.id,
      phone: '',
      areaAcres: null,
    });
  });

  test('applies an edit of the current version whatever its time', async () => {
    const overrides = { baseOpId: farmerOp.id, updatedAt: PAST_INSTANT };
    const op = buildEdit('farmer', farmerId, { village: 'Jat' }, overrides);
    expect(await pushOps(accounts.consultant, op)).toMatchObject([
      { status: 'accepted', record: { village: 'Jat' } },
    ]);
  });

  test('answers an older concurrent edit with the winning record', async () => {
    const op = buildEdit('farmer', farmerId, { village: 'Jat' }, { updatedAt: PAST_INSTANT });
    expect(await pushOps(accounts.admin, op)).toMatchObject([
      { status: 'conflict', record: { village: 'Sangola' } },
    ]);
  });

  test('rejects an invalid op without failing its batch', async () => {
    const invalidOp = buildCreate('farmer', buildFarmer({ phone: '123456789' }));
    expect(await pushOps(accounts.consultant, invalidOp, buildVisitOp())).toMatchObject([
      { status: 'rejected', error: { code: 'invalid_phone' } },
      { status: 'accepted' },
    ]);
  });

  test('accepts a child under the same op id once its parent has arrived', async () => {
    const parentOp = buildCreate('farmer', buildFarmer());
    farmerId = parentOp.entityId;
    const visitOp = buildVisitOp();
    expect(await pushOps(accounts.consultant, visitOp, parentOp, visitOp)).toMatchObject([
      { error: { code: 'parent_missing' } },
      { status: 'accepted' },
      { status: 'accepted' },
    ]);
  });

  test('answers an edit of a deleted record with a null record', async () => {
    const visitOp = buildVisitOp();
    await pushOps(accounts.consultant, visitOp, buildDelete(visitOp));
    const edit = buildEdit('visit', visitOp.entityId, visitOp.payload);
    expect(await pushOps(accounts.admin, edit)).toMatchObject([
      { status: 'conflict', record: null },
    ]);
  });

  test('rejects a visit under a farmer that is not shared', async () => {
    expect(await pushOps(accounts.colleague, buildVisitOp())).toMatchObject([
      { error: { code: 'farmer_not_shared' } },
    ]);
  });

  test("rejects a consultant's catalog write", async () => {
    const op = buildCreate('productType', buildCatalog().productType[0]!);
    expect(await pushOps(accounts.consultant, op)).toMatchObject([
      { error: { code: 'permission_denied' } },
    ]);
  });

  test('moves pdfGeneratedAt only forward', async () => {
    const visitOp = buildVisitOp();
    const pdfGeneratedAt = '2021-01-01T00:00:00.000Z';
    const results = await pushOps(
      accounts.consultant,
      visitOp,
      buildEdit('visit', visitOp.entityId, { pdfGeneratedAt }),
      buildEdit('visit', visitOp.entityId, { pdfGeneratedAt: PAST_INSTANT }),
    );
    expect(results.at(-1)?.record).toMatchObject({ pdfGeneratedAt, lastOpId: visitOp.id });
  });

  test('keeps the later of two active cycles', async () => {
    const laterOp = buildCreate('seasonCycle', buildSeasonCycle({ farmerId, status: 'active' }));
    const earlierOp = buildCreate('seasonCycle', buildSeasonCycle({ farmerId, status: 'active' }));
    await pushOps(accounts.consultant, { ...earlierOp, updatedAt: PAST_INSTANT }, laterOp);
    expect(await fetchServerRecords(accounts.admin, 'seasonCycle')).toMatchObject([
      { id: earlierOp.entityId, status: 'closed' },
      { id: laterOp.entityId, status: 'active' },
    ]);
  });

  test('refuses more than 200 ops', async () => {
    const ops = Array.from({ length: 201 }, buildVisitOp);
    await expect(pushOps(accounts.consultant, ...ops)).rejects.toMatchObject({
      response: { status: 400, data: { code: 'too_many_ops' } },
    });
  });
});
