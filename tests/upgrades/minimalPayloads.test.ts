import { randomUUID } from 'node:crypto';

import { createTestClinic } from '../support/clinic';
import { fetchServerRecords } from '../support/seed';
import { listRefusedOps } from './restoreFixture';

/** Has neither baseOpId nor, in its request, sentAt. */
function buildOp(entity: string, fields: object, entityId: string = randomUUID()) {
  const updatedAt = new Date().toISOString();
  const payload = { id: entityId, ...fields };
  return { id: randomUUID(), entity, entityId, op: 'upsert', payload, updatedAt };
}

/** These payloads are frozen: every field that was added later stays optional. */
function buildOriginalOps(clinicId: string, memberId: string) {
  const [visitId, billId] = [randomUUID(), randomUUID()];
  const type = buildOp('productType', { clinicId, name: 'Fungicide' });
  const product = buildOp('product', { typeId: type.entityId, name: 'Mancozeb', active: true });
  const subProduct = buildOp('subProduct', {
    productId: product.entityId,
    name: '75 WP',
    active: true,
  });
  const variant = buildOp('variant', {
    subProductId: subProduct.entityId,
    label: 'Leafguard',
    packSize: '500 g',
    price: null,
    active: true,
  });
  const farmer = buildOp('farmer', {
    clinicId,
    createdBy: memberId,
    name: 'Ramesh Patil',
    phone: '9876543210',
    village: 'Sangola',
    crop: 'Pomegranate',
    areaAcres: '2.5',
    treeCount: 800,
    notes: '',
    archived: false,
  });
  const farmerId = farmer.entityId;
  const cycle = buildOp('seasonCycle', {
    farmerId,
    label: 'Ambe bahar',
    crop: 'Pomegranate',
    defoliationDate: '2025-01-10',
    expectedHarvestDate: null,
    status: 'active',
  });
  const consultancy = buildOp('consultancy', {
    farmerId,
    cycleId: cycle.entityId,
    startDate: '2025-01-10',
    endDate: '2025-07-10',
    fee: '12000.00',
    visitsIncluded: 6,
    status: 'active',
    notes: '',
  });
  const consultancyId = consultancy.entityId;
  const prescriptionLine = {
    id: randomUUID(),
    visitId,
    variantId: variant.entityId,
    dose: '2.5',
    unit: 'g',
    method: 'spray',
    scheduledDate: '2025-03-05',
    note: '',
  };
  const visit = {
    farmerId,
    consultancyId,
    memberId,
    scheduledAt: '2025-03-01T04:30:00.000Z',
    status: 'done',
    observations: 'Leaf spot',
    photoKeys: [],
    pdfGeneratedAt: null,
    lines: [prescriptionLine],
  };
  const billLine = {
    id: randomUUID(),
    billId,
    description: 'Field visit',
    qty: '2',
    rate: '650.00',
    amount: '1300.00',
  };
  const bill = {
    clinicId,
    number: 'DRAFT-1A2B',
    farmerId,
    consultancyId,
    issueDate: '2025-03-01',
    dueDate: '2025-03-15',
    discountType: 'percent',
    discountValue: '10',
    subtotal: '1300.00',
    total: '1170.00',
    paidAmount: '0.00',
    status: 'unpaid',
    lines: [billLine],
  };
  const payment = {
    billId,
    amount: '500.00',
    paidOn: '2025-03-02',
    method: 'UPI',
    reference: '',
    recordedBy: memberId,
  };
  const clinic = {
    name: 'Green Valley',
    logoUrl: null,
    address: 'Nashik',
    phone: '9822012345',
    primaryColor: '#1B5E3A',
    currency: 'INR',
    billPrefix: 'GV-',
    nextBillNo: 7,
    reminderTemplate: '{farmer}: {balance}',
  };
  return [
    buildOp('clinic', clinic, clinicId),
    type,
    product,
    subProduct,
    variant,
    farmer,
    cycle,
    consultancy,
    buildOp('visit', visit, visitId),
    buildOp('bill', bill, billId),
    buildOp('payment', payment),
  ];
}

test('the server accepts payloads that hold only the original fields', async () => {
  const { id, admin } = await createTestClinic();

  expect(await listRefusedOps(admin, buildOriginalOps(id, admin.id))).toEqual([]);
  expect(await fetchServerRecords(admin, 'bill')).toMatchObject([
    { number: 'GV-7', total: 1170_00, paidAmount: 500_00 },
  ]);
});
