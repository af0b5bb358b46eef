import { findRecord } from '@/database/rows';
import type { Farmer, Visit } from '@/domain/records';

import {
  buildFarmer,
  buildPrescriptionLine,
  buildSeasonCycle,
  buildVisit,
  getDateFromToday,
} from '../../../tests/support/builders';
import { buildCatalog } from '../../../tests/support/catalog';
import { openLocalContext, storeRecords } from '../../../tests/support/localContext';
import { submitVisitForm } from '../../../tests/support/visits';
import { shareVisitPdf } from './sharing';

const catalog = buildCatalog();

async function openContext(visitFields: Partial<Visit> = {}, farmerFields: Partial<Farmer> = {}) {
  const context = await openLocalContext();
  const farmer = buildFarmer(farmerFields);
  const lines = [buildPrescriptionLine({ variantId: catalog.variant[0].id })];
  const { memberId } = context;
  const visit = buildVisit({ farmerId: farmer.id, memberId, lines, ...visitFields });
  await storeRecords(context, { ...catalog, farmer: [farmer], visit: [visit] });
  return { context, device: context.device, visit, visitId: visit.id };
}

test('the PDF goes to the farmer’s WhatsApp chat', async () => {
  const { context, device, visitId } = await openContext();

  await shareVisitPdf(context, { visitId });

  expect(device.sharing.events).toMatchObject([
    { type: 'whatsAppChat', whatsAppNumber: '919876543210' },
  ]);
});

test('without WhatsApp the share sheet opens', async () => {
  const { context, device, visitId } = await openContext();
  device.sharing.isWhatsAppInstalled = false;

  await shareVisitPdf(context, { visitId });

  expect(device.sharing.events).toMatchObject([{ type: 'files' }]);
});

test('a farmer without a phone gets the PDF through the share sheet', async () => {
  const { context, device, visitId } = await openContext({}, { phone: '' });

  await shareVisitPdf(context, { visitId });

  expect(device.sharing.events).toMatchObject([{ type: 'files' }]);
});

test('a product that has not reached the phone blocks the PDF', async () => {
  const lines = [buildPrescriptionLine({ variantId: 'unknown' })];
  const { context, device, visitId } = await openContext({ lines });

  expect(await shareVisitPdf(context, { visitId })).toBe('unknown_product');
  expect(device.printer.jobs).toEqual([]);
});

test('a cycle that has not reached the phone blocks the PDF', async () => {
  const { context, visitId } = await openContext({ cycleId: 'unknown' });

  expect(await shareVisitPdf(context, { visitId })).toBe('missing_records');
});

test('a visit saved before its season was added prints the pre-harvest warning', async () => {
  const { context, device, visit, visitId } = await openContext();
  const cycle = buildSeasonCycle({
    farmerId: visit.farmerId,
    expectedHarvestDate: getDateFromToday(10),
  });
  const preHarvestIntervals = [{ crop: cycle.crop, days: 30 }];
  await storeRecords(context, {
    seasonCycle: [cycle],
    subProduct: catalog.subProduct.map((subProduct) => ({ ...subProduct, preHarvestIntervals })),
  });

  await shareVisitPdf(context, { visitId });

  expect(device.printer.jobs[0]?.html).toContain('wait 30 days');
});

test('an inactive variant still prints on its old visit', async () => {
  const { context, device, visitId } = await openContext();
  await storeRecords(context, { variant: [{ ...catalog.variant[0], active: false }] });

  await shareVisitPdf(context, { visitId });

  expect(device.printer.jobs[0]?.html).toContain('Leafguard');
});

test('the PDF names the next planned visit', async () => {
  const { context, device, visit, visitId } = await openContext();
  const scheduledAt = new Date(2999, 2, 5, 9).toISOString();
  const nextVisit = buildVisit({ ...visit, id: 'next', status: 'planned', scheduledAt });
  await storeRecords(context, { visit: [nextVisit] });

  await shareVisitPdf(context, { visitId });

  expect(device.printer.jobs[0]?.html).toContain('5 Mar 2999');
});

test('a visit edited after its PDF was shared prints "Revised"', async () => {
  const { context, device, visitId } = await openContext();
  await shareVisitPdf(context, { visitId });
  await submitVisitForm(context, { visitId }, { observations: 'Mites' });

  await shareVisitPdf(context, { visitId });

  expect(device.printer.jobs.map(({ html }) => html.includes('Revised'))).toEqual([false, true]);
});

test('a PDF that failed to print is not recorded as generated', async () => {
  const { context, device, visitId } = await openContext();
  device.printer.isFailing = true;

  await expect(shareVisitPdf(context, { visitId })).rejects.toThrow();

  expect((await findRecord(context.database, 'visit', visitId))?.pdfGeneratedAt).toBeNull();
});
