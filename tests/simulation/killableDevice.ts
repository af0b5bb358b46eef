import type { SqlConnection } from '@/services/types';

import { NodeDevice } from '../../dev/stand-ins/device';

const NEVER = new Promise<never>(() => {});

/** A device whose app process can be killed just before or just after a transaction. */
export class KillableDevice extends NodeDevice {
  isKilled = false;
  /** Resolves when the running process is killed. */
  killed: Promise<void> = NEVER;
  private remainingBoundaryCount = Infinity;
  private markKilled = (): void => {};

  constructor(
    apiUrl: string,
    private readonly createId: () => string,
  ) {
    super(apiUrl);
    this.instrumentServices();
  }

  /** Each transaction has two boundaries. Infinity cancels the kill. */
  killAfterBoundaries(boundaryCount: number): void {
    this.remainingBoundaryCount = boundaryCount;
  }

  override restart(): void {
    super.restart();
    this.instrumentServices();
  }

  private instrumentServices(): void {
    this.isKilled = false;
    this.killed = new Promise((resolve) => (this.markKilled = resolve));
    const { sqlite } = this.services;
    const openDatabase = async (name: string) => this.instrument(await sqlite.openDatabase(name));
    this.services = {
      ...this.services,
      sqlite: { ...sqlite, openDatabase },
      createId: this.createId,
    };
  }

  private instrument(connection: SqlConnection): SqlConnection {
    return {
      ...connection,
      execute: async (sql) => {
        if (sql.startsWith('BEGIN')) await this.passBoundary();
        // A commit survives a killed process without fsync, which only slows the simulation.
        await connection.execute(sql.replace('synchronous = FULL', 'synchronous = OFF'));
        if (sql === 'COMMIT') await this.passBoundary();
      },
    };
  }

  private async passBoundary(): Promise<void> {
    this.remainingBoundaryCount -= 1;
    if (this.remainingBoundaryCount >= 0) return;
    this.remainingBoundaryCount = Infinity;
    super.restart();
    this.isKilled = true;
    this.markKilled();
    await NEVER;
  }
}
