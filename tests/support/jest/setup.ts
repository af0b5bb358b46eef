import { format } from 'node:util';

import { runCleanups } from '../cleanup';

const errorMessages: string[] = [];

// A test that expects an error replaces this with jest.spyOn(console, 'error').mockImplementation().
beforeEach(() => {
  console.error = (...values: unknown[]) => {
    errorMessages.push(format(...values));
  };
});

afterEach(async () => {
  await runCleanups();
  if (errorMessages.length > 0) {
    throw new Error(`Unexpected console.error:\n${errorMessages.splice(0).join('\n\n')}`);
  }
});
