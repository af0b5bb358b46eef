/** Loading a sample takes seconds and restoring it does not, so runs of one day share a snapshot. */
import { createHash, randomUUID } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { getRelativeInstant } from '../sample-data/dates';
import type { ApiServer } from '../scripts/apiServer';
import { PROJECT_DIRECTORY, SERVER_DIRECTORY } from '../scripts/python';
import { createNodeClient } from '../stand-ins/http';
import { createSample, type Sample } from './clinics';
import type { Variant } from './variants';

/** snapshots.py writes the rows and media of each snapshot to the same directory. */
const SNAPSHOTS_DIRECTORY = path.join(PROJECT_DIRECTORY, 'artifacts', 'samples');

export interface SampleSnapshot {
  id: string;
  sample: Sample;
}

/** Returns today's snapshot of the variant. When there is none, it fills the server to make one. */
export async function prepareSnapshot(
  server: ApiServer,
  variant: Variant,
): Promise<SampleSnapshot> {
  const indexPath = path.join(SNAPSHOTS_DIRECTORY, `${hashInputs(variant)}.json`);
  if (existsSync(indexPath)) return JSON.parse(readFileSync(indexPath, 'utf8')) as SampleSnapshot;

  const snapshot = { id: randomUUID(), sample: await createSample(server, variant) };
  await createNodeClient(server.apiUrl).post(`/testing/snapshots/${snapshot.id}/save`);
  // A concurrent run must never read half a file.
  writeFileSync(`${indexPath}.${snapshot.id}`, JSON.stringify(snapshot));
  renameSync(`${indexPath}.${snapshot.id}`, indexPath);
  return snapshot;
}

export async function restoreSnapshot(server: ApiServer, snapshot: SampleSnapshot): Promise<void> {
  await createNodeClient(server.apiUrl).post(`/testing/snapshots/${snapshot.id}/restore`);
}

/** Covers the date, the sample's sources and the database schema. */
function hashInputs(variant: Variant): string {
  const sourcePaths = [
    path.join(__dirname, 'clinics.ts'),
    ...listFiles(path.join(__dirname, '../sample-data')),
    ...listFiles(path.join(__dirname, '../sample-data/images')),
    ...readdirSync(SERVER_DIRECTORY).flatMap((name) =>
      listFiles(path.join(SERVER_DIRECTORY, name, 'migrations')),
    ),
  ];
  const hash = createHash('sha256');
  hash.update(JSON.stringify([variant, getRelativeInstant(0, '00:00')]));
  for (const sourcePath of sourcePaths) hash.update(readFileSync(sourcePath));
  return hash.digest('hex');
}

function listFiles(directory: string): string[] {
  if (!existsSync(directory)) return [];
  return readdirSync(directory, { withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(directory, entry.name));
}
