import type { TestApp } from './app';

/** Opens Farmer Detail from the Farmers tab. */
export async function openFarmer(app: TestApp, rowName = /^Ramesh Patil/): Promise<void> {
  await app.pressTab('Farmers');
  await app.press(rowName);
}
