import type { Page } from 'playwright-core';

import type { DeviceSteps, SceneState } from './types';

const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
const APP_START_TIMEOUT_MS = 90_000;

export async function waitForApp(page: Page): Promise<void> {
  await page.getByRole('button').first().waitFor({ timeout: APP_START_TIMEOUT_MS });
}

export function createDeviceSteps(page: Page, apiUrl: string, state: SceneState): DeviceSteps {
  const matchPath = (pathPrefix: string) => (url: URL) => url.href.startsWith(apiUrl + pathPrefix);

  return {
    setOnline: (isOnline) => page.evaluate((value) => window.device.setOnline(value), isOnline),
    async setWhatsAppInstalled(isInstalled) {
      await page.evaluate((value) => (window.device.isWhatsAppInstalled = value), isInstalled);
    },
    async advanceClock(durationMs) {
      await page.evaluate((value) => (window.device.clockOffsetMs += value), durationMs);
    },
    async queueDate(date) {
      await page.evaluate((value) => window.device.nextDates.push(value), date);
    },
    async queueImages(script) {
      await page.evaluate((value) => window.device.nextImages.push(value), script);
    },
    async queueSpreadsheet(name, content) {
      const mimeType = name.endsWith('.xlsx') ? XLSX_MIME_TYPE : 'text/csv';
      const script = { name, mimeType, base64: Buffer.from(content).toString('base64') };
      await page.evaluate((value) => window.device.nextSpreadsheets.push(value), script);
    },
    getShares: () => page.evaluate(() => window.device.shares),
    async stubRequests(pathPrefix, status, body = {}) {
      await page.route(matchPath(pathPrefix), (route) => route.fulfill({ status, json: body }));
    },
    async holdRequests(pathPrefix) {
      state.hasHeldRequests = true;
      await page.route(matchPath(pathPrefix), () => {});
    },
    async restoreRequests() {
      state.hasHeldRequests = false;
      await page.unrouteAll({ behavior: 'ignoreErrors' });
    },
    async failStatements(pattern) {
      await page.evaluate((value) => (window.device.failingStatements = value), pattern);
    },
    async restartApp() {
      await page.reload();
      await waitForApp(page);
    },
  };
}
