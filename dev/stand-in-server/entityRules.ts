/** The rules that differ by entity. Each checks before it writes, so a refusal changes nothing. */
import { formatBillNumber } from '@/domain/billNumbers';
import {
  calculateBillTotals,
  calculateLineAmount,
  getBillChangeError,
  getBillStatus,
  getBillTotalsError,
  getPaymentError,
} from '@/domain/bills';
import { parsePhone } from '@/domain/phones';
import type { Bill, Member, RecordsByEntity } from '@/domain/records';
import type { WritableEntity } from '@/sync/writer';

import { checkRule, Refusal } from './refusal';
import type { RecordStore } from './store';

export interface RuleContext {
  store: RecordStore;
  member: Member;
}

export interface EntityRules<R> {
  /** The default permits an admin only. */
  canWrite?: (context: RuleContext, record: R) => boolean;
  /** Returns the record to store. */
  prepare?: (context: RuleContext, record: R, stored: R | undefined) => R;
  /** Runs before a delete. An entity without it is never deleted. */
  prepareDelete?: (context: RuleContext, stored: R) => void;
}

const permitAnyMember = (): boolean => true;
const permitDelete = (): void => undefined;

function requireRecord<R>(record: R | undefined): R {
  if (record === undefined) throw new Refusal('parent_missing');
  return record;
}

function takeBillNumber({ store, member }: RuleContext): string {
  const clinic = requireRecord(store.find('clinic', member.clinicId));
  store.save('clinic', { ...clinic, nextBillNo: clinic.nextBillNo + 1 });
  return formatBillNumber(clinic.billPrefix, clinic.nextBillNo);
}

function addToPaidAmount(store: RecordStore, bill: Bill, amount: number): void {
  const paidAmount = bill.paidAmount + amount;
  store.save('bill', { ...bill, paidAmount, status: getBillStatus({ ...bill, paidAmount }) });
}

export const ENTITY_RULES: { [E in WritableEntity]?: EntityRules<RecordsByEntity[E]> } = {
  clinic: {
    prepare: (_context, clinic, stored) => ({
      ...clinic,
      nextBillNo: Math.max(clinic.nextBillNo, stored?.nextBillNo ?? 1),
    }),
  },
  farmer: {
    canWrite: permitAnyMember,
    prepare(_context, farmer) {
      const phone = farmer.phone && parsePhone(farmer.phone);
      if (phone === null) throw new Refusal('invalid_phone', 'phone');
      return { ...farmer, phone };
    },
    prepareDelete({ store, member }, { id }) {
      checkRule(!store.canManageFarmer(member, id) && 'permission_denied');
      checkRule(store.list('bill').some((bill) => bill.farmerId === id) && 'farmer_has_bills');
    },
  },
  farmerShare: {
    canWrite: ({ store, member }, share) => store.canManageFarmer(member, share.farmerId),
    prepareDelete({ store }, { farmerId, memberId }) {
      for (const share of store.list('farmerShare')) {
        if (share.farmerId === farmerId && share.memberId === memberId) store.delete(share.id);
      }
    },
  },
  seasonCycle: {
    canWrite: permitAnyMember,
    prepare({ store }, cycle) {
      const otherCycle = store
        .list('seasonCycle')
        .filter(({ id, farmerId }) => id !== cycle.id && farmerId === cycle.farmerId)
        .find(({ status }) => status === 'active');
      if (cycle.status !== 'active' || !otherCycle) return cycle;
      if (cycle.updatedAt <= otherCycle.updatedAt) return { ...cycle, status: 'closed' };
      store.save('seasonCycle', { ...otherCycle, status: 'closed' });
      return cycle;
    },
  },
  consultancy: {
    canWrite: permitAnyMember,
    prepare(_context, consultancy) {
      checkRule(consultancy.endDate < consultancy.startDate && 'invalid_date_range');
      return consultancy;
    },
  },
  visit: { canWrite: permitAnyMember, prepareDelete: permitDelete },
  scheduleTemplate: {
    canWrite: ({ member }, { ownerId }) =>
      ownerId === null ? member.role === 'admin' : ownerId === member.id,
    prepareDelete: permitDelete,
  },
  bill: {
    canWrite: permitAnyMember,
    prepare(context, bill, stored) {
      checkRule(bill.dueDate < bill.issueDate && 'invalid_date_range');
      checkRule(getBillTotalsError(bill));
      const { subtotal, total } = calculateBillTotals(bill);
      checkRule(stored ? getBillChangeError(stored, { total, farmerId: bill.farmerId }) : null);
      const paidAmount = stored?.paidAmount ?? 0;
      return {
        ...bill,
        number: stored?.number ?? takeBillNumber(context),
        lines: bill.lines.map((line) => ({ ...line, amount: calculateLineAmount(line) })),
        subtotal,
        total,
        paidAmount,
        status: getBillStatus({ total, paidAmount }),
      };
    },
  },
  payment: {
    canWrite: permitAnyMember,
    prepare({ store }, payment, stored) {
      checkRule(stored !== undefined && 'immutable_field');
      const bill = requireRecord(store.find('bill', payment.billId));
      checkRule(getPaymentError(bill, payment.amount));
      addToPaidAmount(store, bill, payment.amount);
      return payment;
    },
    prepareDelete({ store, member }, payment) {
      checkRule(member.role !== 'admin' && payment.recordedBy !== member.id && 'permission_denied');
      addToPaidAmount(store, requireRecord(store.find('bill', payment.billId)), -payment.amount);
    },
  },
};
