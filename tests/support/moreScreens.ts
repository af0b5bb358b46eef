import type { TestApp } from './app';

/** Opens the screen behind a row of the More tab. */
export async function openMoreRow(app: TestApp, name: string | RegExp): Promise<void> {
  await app.pressTab('More');
  await app.press(name);
}
