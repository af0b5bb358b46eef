/** A server with a database of its own, backed up and restored by the commands of its manual. */
import { execFile, spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdirSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { startServerModule, type ApiServer } from '../../dev/scripts/apiServer';
import { PROJECT_DIRECTORY, SERVER_DIRECTORY } from '../../dev/scripts/python';

const MANUAL_PATH = join(PROJECT_DIRECTORY, 'docs/deployment.md');
const REQUIRED_PROGRAMS = ['psql', 'pg_dump', 'pg_restore', 'rsync'];

export function hasBackupPrograms(): boolean {
  return REQUIRED_PROGRAMS.every((program) => spawnSync(program, ['--version']).status === 0);
}

function createDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgres:///');
  url.pathname = `/${databaseName}`;
  return url.toString();
}

/** Returns the shell blocks under one heading of docs/deployment.md. */
function readDocumentedCommands(heading: string): string {
  const sections = readFileSync(MANUAL_PATH, 'utf8').split(/^## /m);
  const section = sections.find((text) => text.startsWith(`${heading}\n`)) ?? '';
  const blocks = [...section.matchAll(/```sh\n(.*?)```/gs)].map((match) => match[1]);
  if (blocks.length === 0) throw new Error(`${MANUAL_PATH} has no commands under "${heading}".`);
  return blocks.join('\n');
}

export class Deployment {
  private readonly directory = mkdtempSync(join(tmpdir(), 'baagmitra-restore-'));
  private readonly databaseName = `baagmitra_restore_${randomUUID().slice(0, 8)}`;
  private readonly environment = {
    DATABASE_URL: createDatabaseUrl(this.databaseName),
    DJANGO_SETTINGS_MODULE: 'dev.server.testing.existing_settings',
    MEDIA_ROOT: join(this.directory, 'media'),
    PYTHONPATH: `${PROJECT_DIRECTORY}:${SERVER_DIRECTORY}`,
    REDIS_URL: '',
  };
  private server: ApiServer | null = null;

  async install(): Promise<ApiServer> {
    await this.createEmptyStorage();
    await this.runScript('poetry run python manage.py migrate');
    return this.startServer();
  }

  async backUp(): Promise<void> {
    mkdirSync(join(this.directory, 'backup'));
    await this.runScript(this.relocateBackup(readDocumentedCommands('Backup')));
  }

  /** Destroys the database and the media, restores both, and returns a server on a new port. */
  async restore(clinicId: string, nextBillNo: number): Promise<ApiServer> {
    await this.destroyStorage();
    await this.createEmptyStorage();
    const script = this.relocateBackup(readDocumentedCommands('Restore'));
    await this.runScript(script.replace(/CLINIC_ID=\d+/, `${clinicId}=${nextBillNo}`));
    return this.startServer();
  }

  async dispose(): Promise<void> {
    await this.destroyStorage();
    rmSync(this.directory, { recursive: true });
  }

  private relocateBackup(script: string): string {
    return script.replace(/\/backup\//g, `"${this.directory}"/backup/`);
  }

  private async startServer(): Promise<ApiServer> {
    this.server = await startServerModule('dev.server.testing.serve_existing', this.environment);
    return this.server;
  }

  private async createEmptyStorage(): Promise<void> {
    await this.runSql(`CREATE DATABASE ${this.databaseName} TEMPLATE template0 ENCODING 'UTF8'`);
    mkdirSync(this.environment.MEDIA_ROOT);
  }

  private async destroyStorage(): Promise<void> {
    await this.server?.stop();
    await this.runSql(`DROP DATABASE IF EXISTS ${this.databaseName} WITH (FORCE)`);
    rmSync(this.environment.MEDIA_ROOT, { recursive: true, force: true });
  }

  private runSql(statement: string): Promise<void> {
    return this.runProgram('psql', ['--command', statement, createDatabaseUrl('postgres')]);
  }

  private runScript(script: string): Promise<void> {
    return this.runProgram('sh', ['-eu', '-c', script]);
  }

  private async runProgram(program: string, programArguments: string[]): Promise<void> {
    const env = { ...process.env, ...this.environment };
    await promisify(execFile)(program, programArguments, { cwd: SERVER_DIRECTORY, env });
  }
}
