import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 20_000 });

// SQLite, HTTP and timers are real, so state also changes between a test's act() calls.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

// A killed app cannot cancel the timers of RTK Query and the charts, which would keep Jest running.
const timeouts = new Set<ReturnType<typeof setTimeout>>();
const startTimeout = setTimeout;
Object.assign(globalThis, {
  setTimeout(...parameters: Parameters<typeof setTimeout>) {
    const timeout = startTimeout(...parameters);
    timeouts.add(timeout);
    return timeout;
  },
});
afterAll(() => timeouts.forEach((timeout) => clearTimeout(timeout)));
