/**
 * npm run screenshots -- [name-filter ...] [--variant en|mr] [--large-text]
 *
 * Writes the screens and PDFs to artifacts/screenshots. PREVIEW_URL names a running preview.
 */
import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { startApiServer } from '../scripts/apiServer';
import { launchChromium } from '../scripts/chromium';
import { createSample, type Sample } from './clinics';
import { captureDocuments } from './documents';
import { loadScenes } from './loadScenes';
import { startPreviewServer } from './previewServer';
import { runScene, type RunEnvironment, type SceneResult } from './runScene';
import type { Scene } from './types';
import { VARIANTS, type Variant } from './variants';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../artifacts/screenshots');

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

/** Scenes share a sample until one of them writes to the server. */
async function runVariant(
  scenes: Scene[],
  variant: Variant,
  environment: RunEnvironment,
): Promise<void> {
  let sample: Sample | null = null;
  for (const scene of scenes) {
    sample ??= await createSample(environment.server, variant);
    const result = await runScene(scene, variant, sample, environment);
    reportResult(scene, variant, result);
    if (result.hasChangedSample) sample = null;
  }
}

async function captureScenes(
  scenes: Scene[],
  variants: Variant[],
  hasLargeText: boolean,
): Promise<void> {
  const cleanups: (() => unknown)[] = [];
  try {
    const preview = await startPreviewServer(process.env.PREVIEW_URL);
    cleanups.push(preview.stop);
    const server = await startApiServer();
    cleanups.push(server.stop);
    const browser = await launchChromium();
    cleanups.push(() => browser.close());

    const environment = {
      browser,
      server,
      previewUrl: preview.url,
      outputDirectory: OUTPUT_DIRECTORY,
      hasLargeText,
    };
    await Promise.all(variants.map((variant) => runVariant(scenes, variant, environment)));
  } finally {
    for (const cleanup of cleanups.reverse()) await cleanup();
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

captureScreenshots().catch((error: Error) => {
  console.error(error.stack);
  process.exitCode = 1;
});
