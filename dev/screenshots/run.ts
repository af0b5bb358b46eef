/**
 * npm run screenshots -- [name-filter ...] [--variant en|mr] [--large-text]
 *
 * Writes the screens and PDFs to artifacts/screenshots. PREVIEW_URL names a running preview.
 */
import { mkdir, rm } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import type { Browser } from 'playwright-core';

import { startApiServer } from '../scripts/apiServer';
import { launchChromium } from '../scripts/chromium';
import { captureDocuments } from './documents';
import { loadScenes } from './loadScenes';
import { startPreviewServer } from './previewServer';
import { runScene, type RunEnvironment, type SceneResult } from './runScene';
import { prepareSnapshot, restoreSnapshot } from './sampleSnapshot';
import type { Scene } from './types';
import { VARIANTS, type Variant } from './variants';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../artifacts/screenshots');
const WORKERS_PER_VARIANT = Math.ceil(availableParallelism() / VARIANTS.length);

type RunOptions = Omit<RunEnvironment, 'server' | 'browser'>;

const reportedWarnings = new Set<string>();

function reportResult(scene: Scene, variant: Variant, result: SceneResult): void {
  const status = result.errors.length > 0 ? 'FAIL' : 'pass';
  console.log(`${status}  ${scene.name} (${variant.language}): ${result.fileNames.join(' ')}`);
  for (const error of new Set(result.errors)) console.log(`      ${error}`);
  for (const warning of result.warnings) {
    if (!reportedWarnings.has(warning)) console.log(`      warning: ${warning}`);
    reportedWarnings.add(warning);
  }
  if (result.errors.length > 0) process.exitCode = 1;
}

/** Each worker has its own browser and server. The data is restored before each scene. */
async function runWorker(queue: Scene[], variant: Variant, environment: RunOptions): Promise<void> {
  const server = await startApiServer();
  let browser: Browser | undefined;
  try {
    browser = await launchChromium();
    const snapshot = await prepareSnapshot(server, variant);
    for (let scene = queue.shift(); scene; scene = queue.shift()) {
      await restoreSnapshot(server, snapshot);
      const result = await runScene(scene, variant, snapshot.sample, {
        ...environment,
        server,
        browser,
      });
      reportResult(scene, variant, result);
    }
  } finally {
    await browser?.close();
    await server.stop();
  }
}

async function runVariant(
  scenes: Scene[],
  variant: Variant,
  environment: RunOptions,
): Promise<void> {
  const queue = [...scenes];
  const workerCount = Math.min(WORKERS_PER_VARIANT, scenes.length);
  await Promise.all(
    Array.from({ length: workerCount }, () => runWorker(queue, variant, environment)),
  );
}

async function captureScenes(
  scenes: Scene[],
  variants: Variant[],
  hasLargeText: boolean,
): Promise<void> {
  const preview = await startPreviewServer(process.env.PREVIEW_URL);
  try {
    const environment = {
      previewUrl: preview.url,
      outputDirectory: OUTPUT_DIRECTORY,
      hasLargeText,
    };
    await Promise.all(variants.map((variant) => runVariant(scenes, variant, environment)));
  } finally {
    preview.stop();
  }
}

async function captureScreenshots(): Promise<void> {
  const { values, positionals: filters } = parseArgs({
    allowPositionals: true,
    options: { variant: { type: 'string' }, 'large-text': { type: 'boolean' } },
  });
  const isSelected = (name: string): boolean =>
    filters.length === 0 || filters.some((filter) => name.includes(filter));

  const variants = VARIANTS.filter(({ language }) => (values.variant ?? language) === language);
  if (variants.length === 0) throw new Error(`--variant must be en or mr, not ${values.variant}.`);
  const scenes = (await loadScenes()).filter((scene) => isSelected(scene.name));
  if (scenes.length === 0 && !isSelected('documents')) {
    throw new Error(`No scene name contains "${filters.join('" or "')}".`);
  }

  // A run without arguments replaces everything, so no picture of a removed scene stays.
  if (process.argv.length === 2) await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  if (scenes.length > 0) await captureScenes(scenes, variants, values['large-text'] ?? false);
  if (isSelected('documents')) await captureDocuments(OUTPUT_DIRECTORY);
}

// Throttle counters in Redis would outlive the restore between scenes.
process.env.REDIS_URL = '';

captureScreenshots().catch((error: Error) => {
  console.error(error.stack);
  process.exitCode = 1;
});
