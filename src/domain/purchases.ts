/** Purchase totals. A missing input gives no total: nothing here has a default. */
import Big from 'big.js';

import { groupBy } from './groupBy';
import { QUANTITY_DECIMAL_PLACES } from './limits';
import type { DecimalString, Dosage, DoseBasis, DoseUnit, ProductLine, Visit } from './records';

export type PurchaseInputs = Pick<Visit, 'treatedAreaAcres' | 'treatedTreeCount' | 'waterVolumes'>;

export interface Quantity {
  value: DecimalString;
  unit: 'ml' | 'L' | 'g' | 'kg' | 'count';
}

export interface PurchaseItem {
  variantId: string;
  total: Quantity | null;
}

type BaseUnit = 'ml' | 'g' | 'count';

const BASE_UNITS: Record<DoseUnit, { baseUnit: BaseUnit; factor: number } | null> = {
  ml: { baseUnit: 'ml', factor: 1 },
  L: { baseUnit: 'ml', factor: 1000 },
  g: { baseUnit: 'g', factor: 1 },
  kg: { baseUnit: 'g', factor: 1000 },
  'per acre': { baseUnit: 'count', factor: 1 },
  ppm: null,
};
const LARGE_UNITS = { ml: 'L', g: 'kg' } as const;
const SMALL_UNIT_SIGNIFICANT_DIGITS = 4;

const LITRES_BY_BASIS: Partial<Record<DoseBasis, number>> = {
  '1L': 1,
  '15L': 15,
  '100L': 100,
  '200L': 200,
};
/** A multiple of every LITRES_BY_BASIS value. Sums are scaled by it, so that thirds stay exact. */
const SCALE = 600;

export function isWaterBasis(doseBasis: DoseBasis | null): boolean {
  return doseBasis !== null && doseBasis in LITRES_BY_BASIS;
}

/** Returns SCALE times the number of doses that the treated plot takes. */
function countScaledDoses(dosage: Dosage, inputs: PurchaseInputs): Big | null {
  const basis = dosage.unit === 'per acre' ? 'acre' : dosage.doseBasis;
  if (basis === null) return null;
  if (basis === 'tree') {
    return inputs.treatedTreeCount === null ? null : Big(inputs.treatedTreeCount).times(SCALE);
  }
  if (inputs.treatedAreaAcres === null) return null;
  const area = Big(inputs.treatedAreaAcres);
  const basisLitres = LITRES_BY_BASIS[basis];
  if (basisLitres === undefined) return area.times(SCALE);
  const water = inputs.waterVolumes.find(({ method }) => method === dosage.method);
  return water ? area.times(water.litresPerAcre).times(SCALE / basisLitres) : null;
}

/** Rounds up, so that the farmer never buys too little. */
function roundQuantity(amount: Big, baseUnit: BaseUnit): Quantity {
  if (baseUnit === 'count') return { value: amount.toFixed(0, Big.roundUp), unit: 'count' };
  if (amount.lt(1000)) {
    const value = amount.prec(SMALL_UNIT_SIGNIFICANT_DIGITS, Big.roundUp).toFixed();
    return { value, unit: baseUnit };
  }
  const value = amount.div(1000).round(QUANTITY_DECIMAL_PLACES, Big.roundUp).toFixed();
  return { value, unit: LARGE_UNITS[baseUnit] };
}

/** Returns null when any dosage lacks an input, or when the dosages mix mass, volume and count. */
export function calculateTotalQuantity(
  dosages: readonly Dosage[],
  inputs: PurchaseInputs,
): Quantity | null {
  let scaledTotal = Big(0);
  let baseUnit: BaseUnit | null = null;
  for (const dosage of dosages) {
    const conversion = BASE_UNITS[dosage.unit];
    const scaledDoseCount = countScaledDoses(dosage, inputs);
    if (conversion === null || scaledDoseCount === null || scaledDoseCount.eq(0)) return null;
    if (baseUnit !== null && baseUnit !== conversion.baseUnit) return null;
    baseUnit = conversion.baseUnit;
    scaledTotal = scaledTotal.plus(scaledDoseCount.times(dosage.dose).times(conversion.factor));
  }
  return baseUnit === null ? null : roundQuantity(scaledTotal.div(SCALE), baseUnit);
}

/** Lists each variant once, in the order of its first line. */
export function createPurchaseList(
  lines: readonly (Dosage & Pick<ProductLine, 'variantId'>)[],
  inputs: PurchaseInputs,
): PurchaseItem[] {
  return [...groupBy(lines, (line) => line.variantId)].map(([variantId, variantLines]) => ({
    variantId,
    total: calculateTotalQuantity(variantLines, inputs),
  }));
}
