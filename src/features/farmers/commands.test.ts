import { randomUUID } from 'node:crypto';

import type { MemberRole } from '@/domain/records';
import { listQueueItems } from '@/sync/queueItems';

import {
  buildBill,
  buildConsultancy,
  buildFarmer,
  buildFarmerShare,
  buildMember,
  buildSeasonCycle,
  buildVisit,
} from '../../../tests/support/builders';
import { openLocalContext, storeRecords } from '../../../tests/support/localContext';
import { addPlot, createFarmer, deleteFarmer, setFarmerArchived, updateFarmer } from './commands';
import { countFarmerRecords, getFarmer, getFarmerDetail, listMemberAccess } from './detailQueries';
import { farmerSchema, getNewFarmerValues, getStoredFarmerValues } from './farmerSchema';

const farmer = buildFarmer();
const farmerId = farmer.id;

async function openContext(role: MemberRole = 'admin') {
  const context = await openLocalContext(role);
  await storeRecords(context, { farmer: [farmer] });
  return context;
}

function buildNewInput(fields: object) {
  return farmerSchema.parse({ ...getNewFarmerValues(randomUUID(), farmer), ...fields });
}

function buildEditInput(fields: object) {
  return farmerSchema.parse({ ...getStoredFarmerValues(farmer), ...fields });
}

describe('createFarmer', () => {
  test('stores a pending farmer that belongs to the member', async () => {
    const context = await openLocalContext('consultant');
    const input = buildNewInput({});

    await createFarmer(context, input);

    expect(await getFarmer(context, { farmerId: input.id })).toMatchObject({
      createdBy: context.memberId,
      syncStatus: 'pending',
    });
  });

  test('saves a phone that another farmer has', async () => {
    const input = buildNewInput({ name: 'Suresh Patil', phone: farmer.phone });

    expect(await createFarmer(await openContext(), input)).toBe('saved');
  });

  test('queues one op when the same input is saved twice', async () => {
    const context = await openLocalContext();
    const input = buildNewInput({});

    await Promise.all([createFarmer(context, input), createFarmer(context, input)]);

    expect(await listQueueItems(context.database)).toHaveLength(1);
  });
});

describe('updateFarmer with linked plots', () => {
  const plot = buildFarmer({ plotGroupId: farmerId, plotName: 'East plot', village: 'Jat' });

  async function editAndReadPlot(fields: object, updatesLinkedPlots: boolean) {
    const context = await openContext();
    await storeRecords(context, { farmer: [plot] });
    await updateFarmer(context, buildEditInput(fields), { updatesLinkedPlots });
    return getFarmer(context, { farmerId: plot.id });
  }

  test('copies the name, phone and language when asked', async () => {
    const fields = { name: 'Ramesh B. Patil', phone: '9822012345', language: 'mr' };

    expect(await editAndReadPlot(fields, true)).toMatchObject(fields);
  });

  test('keeps the village of the other plot', async () => {
    const fields = { phone: '9822012345', village: 'Atpadi' };

    expect(await editAndReadPlot(fields, true)).toMatchObject({ village: 'Jat' });
  });

  test('leaves the other plot unless asked', async () => {
    expect(await editAndReadPlot({ phone: '9822012345' }, false)).toMatchObject({
      phone: plot.phone,
    });
  });

  test('refuses a copied name that would make two plots read alike', async () => {
    const context = await openContext();
    await storeRecords(context, { farmer: [plot] });
    const input = buildEditInput({ name: 'Ramesh B. Patil', plotName: 'East plot' });

    const result = await updateFarmer(context, input, { updatesLinkedPlots: true });

    expect(result).toBe('duplicate_plot_name');
  });
});

describe('updateFarmer', () => {
  test('keeps an archiving that happened while the form was open', async () => {
    const context = await openContext();
    await setFarmerArchived(context, { farmerId, isArchived: true });

    await updateFarmer(context, buildEditInput({ village: 'Atpadi' }));

    const stored = await getFarmer(context, { farmerId });
    expect(stored).toMatchObject({ village: 'Atpadi', archived: true });
  });

  test('reports a farmer that was removed while the form was open', async () => {
    expect(await updateFarmer(await openLocalContext(), buildEditInput({}))).toBe('removed');
  });
});

describe('addPlot', () => {
  test('links a plot of a plot to every plot of the farmer', async () => {
    const context = await openContext();
    const eastPlot = buildNewInput({ plotName: 'East' });
    const westPlot = buildNewInput({ plotName: 'West' });

    await addPlot(context, farmerId, eastPlot);
    await addPlot(context, eastPlot.id, westPlot);

    const detail = await getFarmerDetail(context, { farmerId: westPlot.id });
    expect(detail?.linkedPlots.map((plot) => plot.id)).toEqual([farmerId, eastPlot.id]);
  });

  test('refuses a plot that a picker could not tell from another', async () => {
    const result = await addPlot(await openContext(), farmerId, buildNewInput({ plotName: '' }));

    expect(result).toBe('duplicate_plot_name');
  });

  test('shares the plot with the creator and the colleagues of the first plot', async () => {
    const context = await openContext();
    const creator = buildMember({ id: farmer.createdBy, name: 'Anil' });
    const colleague = buildMember({ name: 'Bharat' });
    await storeRecords(context, {
      member: [creator, colleague, buildMember({ name: 'Chetan' })],
      farmerShare: [buildFarmerShare({ farmerId, memberId: colleague.id })],
    });
    const plot = buildNewInput({ plotName: 'East' });

    await addPlot(context, farmerId, plot);

    const accessList = await listMemberAccess(context, { farmerId: plot.id });
    const sharedNames = accessList.filter((row) => row.isShared).map((row) => row.member.name);
    expect(sharedNames).toEqual(['Anil', 'Bharat']);
  });
});

describe('deleteFarmer', () => {
  test('removes the cycles, consultancies and visits too', async () => {
    const context = await openContext();
    await storeRecords(context, {
      seasonCycle: [buildSeasonCycle({ farmerId })],
      consultancy: [buildConsultancy({ farmerId })],
      visit: [buildVisit({ farmerId, memberId: context.memberId })],
    });

    await deleteFarmer(context, { farmerId });

    const counts = await countFarmerRecords(context.database, farmerId);
    expect(counts).toEqual({ visits: 0, bills: 0, seasons: 0, consultancies: 0 });
  });

  test.each(['unpaid', 'cancelled'] as const)('is blocked by a bill that is %s', async (status) => {
    const context = await openContext();
    await storeRecords(context, { bill: [buildBill({ farmerId, status })] });

    expect(await deleteFarmer(context, { farmerId })).toBe('farmer_has_bills');
    expect(await getFarmer(context, { farmerId })).not.toBeNull();
  });

  test('is open to the consultant who created the farmer', async () => {
    const context = await openLocalContext('consultant');
    await storeRecords(context, { farmer: [{ ...farmer, createdBy: context.memberId }] });

    await deleteFarmer(context, { farmerId });

    expect(await getFarmer(context, { farmerId })).toBeNull();
  });

  test('is refused to any other consultant', async () => {
    const context = await openContext('consultant');

    await expect(deleteFarmer(context, { farmerId })).rejects.toThrow('may not manage');
  });
});
