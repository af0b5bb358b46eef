import type { DoseUnit } from './records';

/** "ppm" is a concentration and "per acre" is a count, so neither takes a doseBasis. */
export function canUnitTakeBasis(unit: DoseUnit): boolean {
  return unit !== 'ppm' && unit !== 'per acre';
}
