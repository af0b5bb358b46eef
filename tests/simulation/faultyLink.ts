import {
  createHold,
  dropReply,
  dropRequest,
  duplicateRequest,
  replyWith,
  timeOut,
  type Fault,
  type Hold,
} from '../../dev/stand-ins/faults';
import type { NetworkStandIn } from '../../dev/stand-ins/network';
import type { Traffic } from './traffic';

export type FaultName = keyof FaultyLink['faults'];

/** Stands between one phone and the server, and applies each armed fault to one request. */
export class FaultyLink {
  isHolding = false;
  private hold: Hold = this.createReplyHold();
  private armedFaults: { path: string; name: FaultName }[] = [];
  private readonly lateRequests: (() => Promise<unknown>)[] = [];

  readonly faults = {
    dropRequest,
    dropReply,
    duplicateRequest,
    serverError: replyWith(503),
    duplicateConcurrently: async (config, send) =>
      (await Promise.all([send(config), send(config)]))[1],
    /** The phone times out, and the server gets the request after the phone's next sync. */
    deliverLate: (config, send) => {
      this.lateRequests.push(() => send(config));
      return timeOut(config, send);
    },
    /** The reply arrives after the phone's next step. */
    holdReply: (config, send) => this.hold.fault(config, send),
  } satisfies Record<string, Fault>;

  constructor(network: NetworkStandIn, traffic: Traffic) {
    network.setSocketsEnabled(false);
    network.addFault('/', (config, send) => {
      const name = this.takeFaultName(String(config.url));
      if (name === undefined) return traffic.observe(send)(config);
      traffic.events.add(`fault: ${name}`);
      const fault: Fault = this.faults[name];
      return fault(config, traffic.observe(send));
    });
  }

  armFault(name: FaultName, path: string): void {
    this.armedFaults.push({ name, path });
  }

  clearFaults(): void {
    this.armedFaults = [];
  }

  waitUntilHolding(): Promise<void> {
    return this.hold.reached;
  }

  releaseReply(): void {
    this.hold.release();
    this.isHolding = false;
    this.hold = this.createReplyHold();
  }

  takeLateRequests(): (() => Promise<unknown>)[] {
    return this.lateRequests.splice(0);
  }

  private createReplyHold(): Hold {
    const hold = createHold('reply');
    void hold.reached.then(() => (this.isHolding = hold === this.hold));
    return hold;
  }

  private takeFaultName(url: string): FaultName | undefined {
    const index = this.armedFaults.findIndex(({ path }) => url.startsWith(path));
    return index < 0 ? undefined : this.armedFaults.splice(index, 1)[0]?.name;
  }
}
