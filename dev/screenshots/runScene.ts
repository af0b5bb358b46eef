import path from 'node:path';

import type { Browser, Page } from 'playwright-core';

import { i18n } from '@/i18n';

import { signInMember } from '../sample-data/client';
import type { ApiServer } from '../scripts/apiServer';
import { auditPage, type Findings } from './audit';
import type { Sample } from './clinics';
import { createDeviceSteps, waitForApp } from './deviceSteps';
import { createSteps, scrollTallestView, STEP_TIMEOUT_MS } from './steps';
import type { CaptureOptions, Scene } from './types';
import type { Variant } from './variants';

const MAX_VIEWPORT_HEIGHT = 2400;
const LARGE_TEXT_CSS = 'html { text-size-adjust: 130% !important; }';
/** Chromium logs each 4xx, 5xx and closed socket itself. The app handles those. */
const NETWORK_LOG = /^(Failed to load resource|WebSocket connection to)/;
/** react-native-svg passes these two native props to the DOM, which only a browser reports. */
const SVG_PROP_WARNING =
  /non-boolean attribute.*collapsable|Invalid DOM property.*transform-origin/s;

export interface RunEnvironment {
  browser: Browser;
  server: ApiServer;
  previewUrl: string;
  outputDirectory: string;
  hasLargeText: boolean;
}

export interface SceneResult extends Findings {
  fileNames: string[];
}

export async function runScene(
  scene: Scene,
  variant: Variant,
  sample: Sample,
  environment: RunEnvironment,
): Promise<SceneResult> {
  const { server, outputDirectory, hasLargeText } = environment;
  const { language, viewport } = variant;
  const result: SceneResult = { errors: [], warnings: [], fileNames: [] };
  const page = await openPage(variant, environment);
  const t = i18n.getFixedT(language);
  const state = { hasHeldRequests: false };
  const steps = createSteps(page, sample, t, state);

  function recordError(message: string): void {
    if (!scene.expectedErrors?.some((pattern) => pattern.test(message))) {
      result.errors.push(`Console error: ${message.slice(0, 800)}`);
    }
  }
  page.on('pageerror', (error) => recordError(error.stack ?? error.message));
  page.on('console', (message) => {
    const text = message.text();
    if (message.type() === 'error' && !NETWORK_LOG.test(text) && !SVG_PROP_WARNING.test(text)) {
      recordError(text);
    }
  });

  async function writeScreenshot(suffix?: string): Promise<void> {
    const name = suffix ? `${scene.name}-${suffix}` : scene.name;
    const fileName = `${name}.${language}${hasLargeText ? '.large' : ''}.png`;
    await page.screenshot({ path: path.join(outputDirectory, fileName) });
    result.fileNames.push(fileName);
  }

  async function growViewport(): Promise<void> {
    const height = (page.viewportSize() ?? viewport).height + (await scrollTallestView(page, 0));
    await page.setViewportSize({ ...viewport, height: Math.min(height, MAX_VIEWPORT_HEIGHT) });
    await steps.waitUntilIdle();
  }

  async function capture(suffix?: string, options: CaptureOptions = {}): Promise<void> {
    await steps.waitUntilIdle();
    if (options.isFullHeight) {
      await growViewport();
      // A taller viewport has larger safe-area insets, which hide some content again.
      await growViewport();
    }
    await writeScreenshot(suffix);
    const { errors, warnings } = await auditPage(page, language);
    result.errors.push(...errors);
    result.warnings.push(...warnings);
    if (options.isFullHeight) await page.setViewportSize(viewport);
  }

  try {
    await page.goto(environment.previewUrl, { waitUntil: 'commit' });
    // An uncaught error at launch leaves a blank page, which is not worth waiting for.
    await Promise.race([waitForApp(page), rejectOnPageError(page)]);
    await scene.run({
      ...steps,
      ...createDeviceSteps(page, server.apiUrl, state),
      page,
      t,
      language,
      sample,
      capture,
      connectAs: (accountKey) => signInMember(server.apiUrl, sample.accounts[accountKey]),
      getServer: () => server,
    });
    // A request still in flight would reach the next scene's data.
    await steps.waitUntilIdle();
  } catch (error) {
    result.errors.push(error instanceof Error ? (error.stack ?? error.message) : String(error));
    await writeScreenshot('FAILED');
  } finally {
    await page.context().close();
  }
  return result;
}

function rejectOnPageError(page: Page): Promise<never> {
  return new Promise((_resolve, reject) => page.once('pageerror', reject));
}

/** A browser context has its own storage, like a new phone. */
async function openPage(variant: Variant, environment: RunEnvironment): Promise<Page> {
  const context = await environment.browser.newContext({
    viewport: variant.viewport,
    isMobile: true,
    reducedMotion: 'reduce',
  });
  context.setDefaultTimeout(STEP_TIMEOUT_MS);
  // Metro's sockets stay silent, so the page never reloads.
  await context.routeWebSocket(/\/(hot|message)$/, () => {});
  // tsx wraps named functions in __name(), including those that run in the page.
  await context.addInitScript('window.__name = (value) => value');
  await context.addInitScript(
    ({ apiUrl, language, css }) => {
      window.previewApiUrl = apiUrl;
      // The printer stand-in would open a tab.
      window.open = () => null;
      if (!localStorage.getItem('language')) localStorage.setItem('language', language);
      const sheet = new CSSStyleSheet();
      sheet.replaceSync(css);
      document.adoptedStyleSheets = [sheet];
    },
    {
      apiUrl: environment.server.apiUrl,
      language: variant.language,
      css: environment.hasLargeText ? LARGE_TEXT_CSS : '',
    },
  );
  return context.newPage();
}
