import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import type { Scene } from './types';

const SCENES_DIRECTORY = path.join(__dirname, 'scenes');

/** Returns the scenes of scenes/<feature>.ts, each renamed to <feature>-<name>. */
export async function loadScenes(): Promise<Scene[]> {
  const scenes: Scene[] = [];
  for (const fileName of (await readdir(SCENES_DIRECTORY)).sort()) {
    const feature = path.basename(fileName, '.ts');
    const url = pathToFileURL(path.join(SCENES_DIRECTORY, fileName));
    const file = (await import(url.href)) as { scenes: Scene[] };
    scenes.push(...file.scenes.map((scene) => ({ ...scene, name: `${feature}-${scene.name}` })));
  }
  return scenes;
}
