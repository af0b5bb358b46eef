import dayjs from 'dayjs';

import { buildBills, type BillKey } from './bills';
import { buildCatalog, type SampleCatalog } from './catalog';
import type { MemberClient, OpResult } from './client';
import type { Dataset } from './datasets';
import { getRelativeInstant } from './dates';
import type { FarmerKey } from './farmerRows';
import { buildFarmers, type SampleFarmer, type SampleFarmers } from './farmers';
import { createOp, mapValues, type MemberKey, type SampleOp } from './ops';
import { buildTemplates, type SampleTemplates } from './templates';
import { buildVisits } from './visits';

const MAX_OPS_PER_REQUEST = 200;

export type MemberClients = Record<MemberKey, MemberClient>;

/** The ids and names of what fillClinic stored. */
export interface SampleRecords {
  farmers: Record<FarmerKey, SampleFarmer & { visitIds: string[] }>;
  products: SampleCatalog['products'];
  templates: SampleTemplates;
  bills: Record<BillKey, { id: string; number: string }>;
}

/** Fills an empty clinic through the API, as its three members would from their phones. */
export async function fillClinic(clients: MemberClients, dataset: Dataset): Promise<SampleRecords> {
  const memberIds = mapValues(clients, (client) => client.member.id);
  const catalog = buildCatalog(dataset);
  const { templates, ops: templateOps } = buildTemplates(dataset, catalog, memberIds.consultant);
  const { farmers, ops: farmerOps } = buildFarmers(dataset, memberIds);
  const { billIds, ops: billOps } = buildBills(dataset, farmers);
  const visits = mapValues(farmers, (farmer) =>
    buildVisits(dataset, catalog, farmer, memberIds[farmer.row.creator]),
  );

  const results = await pushOps(clients, [
    await buildClinicOp(clients.admin, dataset),
    ...catalog.ops,
    ...templateOps,
    ...farmerOps,
    ...Object.values(visits).flatMap(({ ops }) => ops),
    ...billOps,
    createOp('admin', 'farmer', farmers.kiran.id, {
      lastRemindedAt: getRelativeInstant(-2, '18:30'),
    }),
  ]);
  for (const { visitId, name } of Object.values(visits).flatMap(({ photos }) => photos)) {
    await clients.admin.uploadImage(name, { visitId });
  }
  await pushLosingEdit(clients.consultant, farmers);

  return {
    farmers: mapValues(farmers, (farmer, key) => ({
      ...farmer,
      visitIds: visits[key].ops.map((op) => op.entityId),
    })),
    products: catalog.products,
    templates,
    bills: mapValues(billIds, (id) => ({
      id,
      number: String(results.find(({ record }) => record?.id === id)?.record?.number),
    })),
  };
}

async function buildClinicOp(admin: MemberClient, dataset: Dataset): Promise<SampleOp> {
  const logoKey = await admin.uploadImage('logo.png', { purpose: 'logo' });
  return createOp('admin', 'clinic', admin.member.clinicId, {
    ...dataset.clinic,
    logoUrl: `/media/${logoKey}`,
    phone: '5000012300',
    primaryColor: '#1B5E3A',
    nextBillNo: 122,
  });
}

/** Sends each run of consecutive ops by one author as one request. */
async function pushOps(clients: MemberClients, ops: SampleOp[]): Promise<OpResult[]> {
  const batches: { author: MemberKey; ops: SampleOp[] }[] = [];
  for (const op of ops) {
    const batch = batches.at(-1);
    if (batch?.author === op.author && batch.ops.length < MAX_OPS_PER_REQUEST) batch.ops.push(op);
    else batches.push({ author: op.author, ops: [op] });
  }

  const results: OpResult[] = [];
  for (const batch of batches) {
    results.push(...(await clients[batch.author].pushUpserts(batch.ops)));
  }
  return results;
}

/** An edit older than the stored farmer loses the conflict, which gives the sync log an entry. */
async function pushLosingEdit(client: MemberClient, { anita }: SampleFarmers): Promise<void> {
  const { name, phone, row } = anita;
  const payload = { name, phone, crop: row.crop, village: 'Daphalapur', notes: 'Moved in June.' };
  await client.pushUpserts(
    [{ entity: 'farmer', entityId: anita.id, payload }],
    dayjs().subtract(1, 'day').toDate(),
  );
}
