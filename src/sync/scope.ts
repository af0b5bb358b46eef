import type { MemberContext, Transaction } from '@/database/types';
import type { Instant } from '@/domain/records';

/** An open transaction on a member's database. */
export interface WriteScope {
  context: MemberContext;
  transaction: Transaction;
}

export function runInScope<T>(
  context: MemberContext,
  work: (scope: WriteScope) => Promise<T>,
): Promise<T> {
  return context.database.transaction((transaction) => work({ context, transaction }));
}

export function getCurrentInstant(context: MemberContext): Instant {
  return context.services.clock.getNow().toISOString();
}

/** Returns epoch milliseconds. */
export function getCurrentTime(context: MemberContext): number {
  return context.services.clock.getNow().getTime();
}
