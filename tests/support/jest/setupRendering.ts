import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 20_000 });

// SQLite, HTTP and timers are real, so state also changes between a test's act() calls.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});
