import type { RecordRow } from '@/database/entities';
import { findRecord } from '@/database/rows';
import type { MemberContext } from '@/database/types';
import type { EntityName, Member, SyncedRecord } from '@/domain/records';

import type { SimulatedPhone } from '../simulatedPhone';
import { listRows } from '../snapshot';
import type { World } from '../world';

export interface StepDefinition {
  /** The step's relative frequency. */
  weight: number;
  /** The step runs on the first phone when the drawn phone's member is not an admin. */
  requiresAdmin?: boolean;
  run(step: StepContext): Promise<unknown>;
}

export async function readMember({ app }: SimulatedPhone): Promise<Member> {
  const member = await findRecord(app.database, 'member', app.memberId);
  if (member === null) throw new Error(`The phone has no member with id ${app.memberId}.`);
  return member;
}

/** What one step acts on, and the source of its random choices. */
export class StepContext {
  /** Pass it to commands, so that the ledger records what they save. */
  readonly context: MemberContext;
  private formRecord: SyncedRecord | null = null;
  private choiceCount = 0;

  constructor(
    readonly world: World,
    readonly phone: SimulatedPhone,
    private readonly choices: number[],
    /** Unique in the schedule, so that each saved version can be traced. */
    readonly text: string,
  ) {
    this.context = world.ledger.observeWrites(phone.app, () => this.formRecord);
  }

  createId(): string {
    return this.context.services.createId();
  }

  /** Returns an integer from 0 to `count` - 1. */
  chooseIndex(count: number): number {
    return (this.choices[this.choiceCount++ % this.choices.length] ?? 0) % count;
  }

  chooseItem<Item>(items: readonly [Item, ...Item[]]): Item;
  chooseItem<Item>(items: readonly Item[]): Item | undefined;
  chooseItem<Item>(items: readonly Item[]): Item | undefined {
    return items[this.chooseIndex(items.length)];
  }

  async chooseRecord<E extends EntityName>(
    entity: E,
    isEligible: (row: RecordRow<E>) => boolean = () => true,
  ): Promise<RecordRow<E> | undefined> {
    return this.chooseItem((await listRows(this.phone.app.database, entity)).filter(isEligible));
  }

  /** Opens a form on `record`. One time in five, the phone syncs before the form is saved. */
  async openForm(record: SyncedRecord): Promise<{ id: string; baseOpId: string | null }> {
    this.formRecord = record;
    if (this.chooseIndex(5) === 1) {
      await this.phone.sync();
      this.phone.disconnect();
    }
    return { id: record.id, baseOpId: record.lastOpId };
  }
}
