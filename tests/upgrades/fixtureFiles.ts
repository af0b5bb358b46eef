import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import type { OpRequest } from '@/api/generated/types.gen';

const FIXTURE_DIRECTORY = join(__dirname, 'fixtures');

/** An admin's phone as one release of the app left it. */
export interface Fixture {
  /** The schema and rows of the member's database. */
  sql: string;
  clinicId: string;
  memberId: string;
  colleagueId: string;
  cursor: string;
  /** The files of the queued photo and of the draft's photo. */
  filePaths: string[];
  /** The ops that reached the server, which rebuild its side. */
  syncedOps: OpRequest[];
  /** The ops in the queue, as that release sends them. */
  queuedOps: OpRequest[];
}

export function listFixtureVersions(): string[] {
  const fileNames = readdirSync(FIXTURE_DIRECTORY).filter((name) => name.endsWith('.sql'));
  return fileNames.map((name) => name.replace(/\.sql$/, ''));
}

export function readFixture(appVersion: string): Fixture {
  const path = join(FIXTURE_DIRECTORY, appVersion);
  const manifest = JSON.parse(readFileSync(`${path}.json`, 'utf8'));
  return { ...manifest, sql: readFileSync(`${path}.sql`, 'utf8') };
}

export function writeFixture(appVersion: string, { sql, ...manifest }: Fixture): void {
  const path = join(FIXTURE_DIRECTORY, appVersion);
  writeFileSync(`${path}.sql`, sql);
  writeFileSync(`${path}.json`, `${JSON.stringify(manifest, null, 2)}\n`);
}
