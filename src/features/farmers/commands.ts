import { eq } from 'drizzle-orm';

import { listRecords } from '@/database/rows';
import { farmerShares } from '@/database/tables/farmerShares';
import type { MemberContext } from '@/database/types';
import { getFarmerDisplayName, getPlotGroupId } from '@/domain/farmers';
import type { Farmer } from '@/domain/records';
import { runWrite, type Writer } from '@/sync/writer';

import { countFarmerRecords, listLinkedPlots } from './detailQueries';
import type { FarmerInput } from './farmerSchema';
import { getPersonChanges } from './linkedPlots';
import { requireManagedFarmer, shareFarmer } from './sharing';

export type SaveFarmerResult = 'saved' | 'removed' | 'duplicate_plot_name';

/** Pickers and PDFs tell linked plots apart only by their display names. */
function hasDuplicatePlotName(farmer: Pick<Farmer, 'name' | 'plotName'>, plots: Farmer[]): boolean {
  const displayName = getFarmerDisplayName(farmer).toLowerCase();
  return plots.some((plot) => getFarmerDisplayName(plot).toLowerCase() === displayName);
}

function saveNewFarmer(
  writer: Writer,
  context: MemberContext,
  fields: Omit<FarmerInput, 'baseOpId'> & Pick<Farmer, 'plotGroupId'>,
): Promise<void> {
  return writer.save('farmer', {
    ...fields,
    clinicId: context.clinicId,
    createdBy: context.memberId,
    archived: false,
    lastRemindedAt: null,
  });
}

export function createFarmer(
  context: MemberContext,
  input: FarmerInput,
): Promise<SaveFarmerResult> {
  return runWrite(context, async (writer) => {
    await saveNewFarmer(writer, context, { ...input, plotGroupId: null });
    return 'saved' as const;
  });
}

/** Creates a linked plot, and shares it with the colleagues who see the source plot. */
export function addPlot(
  context: MemberContext,
  sourceFarmerId: string,
  input: FarmerInput,
): Promise<SaveFarmerResult> {
  return runWrite(context, async (writer) => {
    const source = await writer.find('farmer', sourceFarmerId);
    if (source === null) return 'removed';
    const plot = { ...input, plotGroupId: getPlotGroupId(source) };
    const linkedPlots = await listLinkedPlots(writer.reader, plot);
    if (hasDuplicatePlotName(plot, linkedPlots)) return 'duplicate_plot_name';
    await saveNewFarmer(writer, context, plot);

    const shares = await writer.reader
      .select({ memberId: farmerShares.memberId })
      .from(farmerShares)
      .where(eq(farmerShares.farmerId, source.id));
    const memberIds = [source.createdBy, ...shares.map((share) => share.memberId)];
    for (const member of await listRecords(writer.reader, 'member', memberIds)) {
      if (member.active) await shareFarmer(writer, context, plot.id, member.id);
    }
    return 'saved';
  });
}

/** `updatesLinkedPlots` copies a changed name, phone or language to the farmer's other plots. */
export function updateFarmer(
  context: MemberContext,
  { baseOpId, ...fields }: FarmerInput,
  { updatesLinkedPlots = false } = {},
): Promise<SaveFarmerResult> {
  return runWrite(context, async (writer) => {
    const stored = await writer.find('farmer', fields.id);
    if (stored === null) return 'removed';
    const farmer = { ...stored, ...fields };
    const changes = updatesLinkedPlots ? getPersonChanges(stored, farmer) : {};
    const storedPlots = await listLinkedPlots(writer.reader, farmer);
    const plots = storedPlots.map((plot) => ({ ...plot, ...changes }));
    if (hasDuplicatePlotName(farmer, plots)) return 'duplicate_plot_name';

    await writer.save('farmer', farmer, { baseOpId });
    if (updatesLinkedPlots) {
      for (const plot of plots) await writer.save('farmer', plot);
    }
    return 'saved';
  });
}

export function setFarmerArchived(
  context: MemberContext,
  { farmerId, isArchived }: { farmerId: string; isArchived: boolean },
): Promise<void> {
  return runWrite(context, (writer) => writer.update('farmer', farmerId, { archived: isArchived }));
}

/** Any bill blocks the delete, a cancelled one too. */
export function deleteFarmer(
  context: MemberContext,
  { farmerId }: { farmerId: string },
): Promise<'deleted' | 'farmer_has_bills'> {
  return runWrite(context, async (writer) => {
    await requireManagedFarmer(writer, context, farmerId);
    const counts = await countFarmerRecords(writer.reader, farmerId);
    if (counts.bills > 0) return 'farmer_has_bills';
    await writer.delete('farmer', farmerId);
    return 'deleted';
  });
}
