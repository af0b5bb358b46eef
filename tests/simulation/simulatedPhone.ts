import { expect } from 'expect';

import { registerCleanup } from '../support/cleanup';
import type { TestAccount } from '../support/clinic';
import { openTestPhone, type TestPhone } from '../support/phone';
import { FaultyLink } from './faultyLink';
import { KillableDevice } from './killableDevice';
import type { Traffic } from './traffic';

/** A phone whose started engine syncs on its own triggers, and which reopens after a kill. */
export class SimulatedPhone {
  clockErrorMs = 0;
  isOnline = true;

  private constructor(
    /** The running app process. A kill replaces it. */
    public app: TestPhone,
    readonly device: KillableDevice,
    readonly link: FaultyLink,
    private readonly traffic: Traffic,
  ) {}

  /** Returns a phone that has completed its first sync and gone offline. */
  static async open(
    account: TestAccount,
    traffic: Traffic,
    createId: () => string,
  ): Promise<SimulatedPhone> {
    const device = new KillableDevice(account.apiUrl, createId);
    registerCleanup(() => device.dispose());
    device.clock.freeze();
    const link = new FaultyLink(device.network, traffic);
    const app = await openTestPhone(account, { device, skipsFirstSync: true });
    const phone = new SimulatedPhone(app, device, link, traffic);
    await phone.run(async () => app.engine.start());
    phone.disconnect();
    return phone;
  }

  /** Runs `action` until it ends or the process is killed, then lets the engine finish. */
  async run(action: () => Promise<unknown>): Promise<void> {
    const { device, link } = this;
    const wasHolding = link.isHolding;
    // The clock is frozen so that backoff timers fire only when a step advances it.
    device.clock.setNow(new Date(Date.now() + this.clockErrorMs));
    await Promise.race([action(), device.killed]);
    if (wasHolding) link.releaseReply();

    await this.waitForEngine();
    while (device.isKilled) {
      this.traffic.events.add('process killed');
      this.app = await this.app.restart();
      this.app.engine.start();
      await this.waitForEngine();
    }
    expect(['storage_failed', 'invalid_reply']).not.toContain(this.app.engine.getState().failure);
  }

  /** Reconnects or returns to the foreground. Either requeues, pushes and pulls. */
  async sync(): Promise<void> {
    const lateRequests = this.link.takeLateRequests();
    if (this.isOnline) {
      this.device.setForeground(false);
      this.device.setForeground(true);
    }
    this.isOnline = true;
    this.device.setOnline(true);
    await this.waitForEngine();
    for (const deliverRequest of lateRequests) await deliverRequest();
  }

  disconnect(): void {
    this.isOnline = false;
    this.device.setOnline(false);
  }

  waitForEngine(): Promise<void> {
    const { app, link, device } = this;
    return Promise.race([app.engine.waitUntilIdle(), link.waitUntilHolding(), device.killed]);
  }
}
