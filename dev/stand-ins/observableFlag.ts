import type { Unsubscribe } from '@/services/types';

import { onExit } from './appProcess';

type Listener = (value: boolean) => void;

/** A device state that the app subscribes to, such as being online or in the foreground. */
export class ObservableFlag {
  value = true;
  private readonly listeners = new Set<Listener>();

  setValue(value: boolean): void {
    if (value === this.value) return;
    this.value = value;
    for (const listener of [...this.listeners]) listener(value);
  }

  subscribe(listener: Listener, exitSignal: AbortSignal): Unsubscribe {
    const unsubscribe = (): void => void this.listeners.delete(listener);
    if (!exitSignal.aborted) this.listeners.add(listener);
    onExit(exitSignal, unsubscribe);
    return unsubscribe;
  }
}
