import type { ClockService } from './types';

export const clock: ClockService = {
  getNow: () => new Date(),
  startTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
