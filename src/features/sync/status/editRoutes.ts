import type { RootRoutes } from '@/navigation/routes';
import type { QueueItem } from '@/sync/queueItems';

type EditRoute = {
  [Name in keyof RootRoutes]: { name: Name; params: RootRoutes[Name] };
}[keyof RootRoutes];

/** No edit of the record can resolve these refusals. */
const UNEDITABLE_CODES = [
  'permission_denied',
  'bill_paid',
  'bill_cancelled',
  'bill_has_payments',
  'bill_farmer_locked',
];
/** Only a visit or a bill can resolve these, by moving to another farmer. */
const MISSING_FARMER_CODES = ['farmer_deleted', 'farmer_not_shared'];

/** Returns the screen that corrects a rejected item, or null when it has none. */
export function getEditRoute(item: QueueItem): EditRoute | null {
  if (item.type !== 'record' || item.state !== 'rejected' || item.action === 'delete') return null;
  const code = item.lastError?.code ?? '';
  const canChangeFarmer = item.entity === 'visit' || item.entity === 'bill';
  if (UNEDITABLE_CODES.includes(code)) return null;
  if (MISSING_FARMER_CODES.includes(code) && !canChangeFarmer) return null;

  const id = item.entityId;
  switch (item.entity) {
    case 'farmer':
      return { name: 'FarmerForm', params: { farmerId: id } };
    case 'seasonCycle':
      return { name: 'CycleForm', params: { farmerId: item.record.farmerId, cycleId: id } };
    case 'consultancy':
      return { name: 'ConsultancyForm', params: { consultancyId: id } };
    case 'visit':
      return { name: 'VisitForm', params: { visitId: id } };
    case 'scheduleTemplate':
      return { name: 'TemplateForm', params: { templateId: id } };
    case 'bill':
      return { name: 'BillForm', params: { billId: id } };
    case 'payment':
      return { name: 'BillDetail', params: { billId: item.record.billId, editedPaymentId: id } };
    case 'clinic':
      return { name: 'ClinicSettings', params: undefined };
    case 'productType':
    case 'product':
    case 'subProduct':
    case 'variant':
      return { name: 'Catalog', params: { editedItem: { level: item.entity, id } } };
    case 'farmerShare':
    case 'member':
      return null;
  }
}
