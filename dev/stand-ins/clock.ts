import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import type { ClockService } from '@/services/types';

import { onExit } from './appProcess';

interface Timer {
  callback: () => void;
  dueTime: number;
  /** React Native's types, which declare a number, can take precedence over Node's. */
  timeout?: NodeJS.Timeout | number;
}

/** Follows real time until frozen. Timers fire when real time or `advance` reaches them. */
export class ClockStandIn {
  private offsetMs = 0;
  private frozenTime: number | null = null;
  private readonly timers = new Set<Timer>();

  getNow(): Date {
    return new Date(this.getTime());
  }

  /** Stops real time from moving the clock, so that only `advance` fires timers. */
  freeze(): void {
    this.frozenTime = this.getRealTime();
    this.timers.forEach((timer) => this.schedule(timer));
  }

  /** Sets the date, as in the phone's settings. Timers keep their remaining delays. */
  setNow(now: Date | string): void {
    const shiftMs = new Date(now).getTime() - this.getTime();
    this.offsetMs += shiftMs;
    for (const timer of this.timers) timer.dueTime += shiftMs;
  }

  /** Moves time forward and fires the timers that fall due, in order. */
  async advance(durationMs: number): Promise<void> {
    const endTime = this.getTime() + durationMs;
    for (;;) {
      const [timer] = this.getTimersInOrder();
      if (!timer || timer.dueTime > endTime) break;
      this.moveForwardTo(timer.dueTime);
      this.fire(timer);
      await yieldToEventLoop();
    }
    this.moveForwardTo(endTime);
  }

  /** Returns the remaining delay of each timer, shortest first. */
  getPendingDelays(): number[] {
    return this.getTimersInOrder().map((timer) => timer.dueTime - this.getTime());
  }

  createService(exitSignal: AbortSignal): ClockService {
    onExit(exitSignal, () => this.timers.forEach((timer) => this.cancel(timer)));
    return {
      getNow: () => this.getNow(),
      startTimer: (callback, delayMs) => {
        const timer = { callback, dueTime: this.getTime() + delayMs };
        if (!exitSignal.aborted) {
          this.timers.add(timer);
          this.schedule(timer);
        }
        return () => this.cancel(timer);
      },
    };
  }

  private getRealTime(): number {
    return this.frozenTime ?? Date.now();
  }

  private getTime(): number {
    return this.getRealTime() + this.offsetMs;
  }

  private getTimersInOrder(): Timer[] {
    return [...this.timers].sort((first, second) => first.dueTime - second.dueTime);
  }

  private moveForwardTo(time: number): void {
    this.offsetMs += Math.max(0, time - this.getTime());
    this.timers.forEach((timer) => this.schedule(timer));
  }

  private schedule(timer: Timer): void {
    clearTimeout(timer.timeout);
    const delayMs = timer.dueTime - this.getTime();
    if (this.frozenTime === null || delayMs <= 0) {
      timer.timeout = setTimeout(() => this.fire(timer), Math.max(0, delayMs));
    }
  }

  private fire(timer: Timer): void {
    this.cancel(timer);
    timer.callback();
  }

  private cancel(timer: Timer): void {
    clearTimeout(timer.timeout);
    this.timers.delete(timer);
  }
}
