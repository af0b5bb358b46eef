import type { Farmer } from './records';
import { joinParts } from './text';

/** "Ramesh Patil · East plot" */
export function getFarmerDisplayName(farmer: Pick<Farmer, 'name' | 'plotName'>): string {
  return joinParts([farmer.name, farmer.plotName]);
}

/** Linked plots have the same value. */
export function getPlotGroupId(farmer: Pick<Farmer, 'id' | 'plotGroupId'>): string {
  return farmer.plotGroupId ?? farmer.id;
}
