import type { Farmer } from './records';
import { joinParts } from './text';

export type Recipient = Pick<Farmer, 'id' | 'plotGroupId' | 'name' | 'phone'>;

/** "Ramesh Patil · East plot" */
export function getFarmerDisplayName(farmer: Pick<Farmer, 'name' | 'plotName'>): string {
  return joinParts([farmer.name, farmer.plotName]);
}

/** Linked plots have the same value. */
export function getPlotGroupId(farmer: Pick<Farmer, 'id' | 'plotGroupId'>): string {
  return farmer.plotGroupId ?? farmer.id;
}

/** Linked plots share one reminder, unless they differ in name or phone and so in recipient. */
export function isSameRecipient(first: Recipient, second: Recipient): boolean {
  return (
    getPlotGroupId(first) === getPlotGroupId(second) &&
    first.name === second.name &&
    first.phone === second.phone
  );
}
