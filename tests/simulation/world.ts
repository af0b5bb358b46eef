import { randomUUID } from 'node:crypto';

import * as builders from '../support/builders';
import { createTestClinic, type TestClinic } from '../support/clinic';
import { seedRecords } from '../support/seed';
import { Ledger } from './ledger';
import { SimulatedPhone } from './simulatedPhone';
import { Traffic } from './traffic';

export interface World {
  /** The first phone's member stays an admin. The other two start as consultants. */
  phones: [SimulatedPhone, SimulatedPhone, SimulatedPhone];
  ledger: Ledger;
  traffic: Traffic;
}

/** Ids sort in creation order, so that a seed selects the same records in each run. */
function createIdSequence(): () => string {
  let idCount = 0;
  return () => (idCount++).toString(16).padStart(8, '0') + randomUUID().slice(8);
}

/** Two farmers that all three members see. The second has no bill, and so can be deleted. */
async function seedClinic(clinic: TestClinic, createId: () => string): Promise<void> {
  const { admin, consultant, colleague } = clinic;
  const type = builders.buildProductType();
  const product = builders.buildProduct({ id: createId(), typeId: type.id });
  const subProduct = builders.buildSubProduct({ id: createId(), productId: product.id });
  await seedRecords(admin, {
    productType: [type],
    product: [product],
    subProduct: [subProduct],
    variant: [builders.buildVariant({ id: createId(), subProductId: subProduct.id })],
  });

  const farmerIds = [createId(), createId()] as const;
  const [billedId, unbilledId] = farmerIds;
  const visitFields = { farmerId: unbilledId, memberId: consultant.id, status: 'planned' as const };
  await seedRecords(consultant, {
    farmer: farmerIds.map((id) => builders.buildFarmer({ id })),
    farmerShare: farmerIds.map((farmerId) =>
      builders.buildFarmerShare({ id: createId(), farmerId, memberId: colleague.id }),
    ),
    visit: [builders.buildVisit({ id: createId(), ...visitFields })],
    bill: [builders.buildBill({ id: createId(), farmerId: billedId })],
  });
}

export async function createWorld(): Promise<World> {
  const clinic = await createTestClinic();
  const createId = createIdSequence();
  await seedClinic(clinic, createId);

  const traffic = new Traffic();
  const phones = await Promise.all([
    SimulatedPhone.open(clinic.admin, traffic, createId),
    SimulatedPhone.open(clinic.consultant, traffic, createId),
    SimulatedPhone.open(clinic.colleague, traffic, createId),
  ]);
  return { phones, traffic, ledger: new Ledger() };
}
