import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { createTestDevice } from '../../tests/support/device';
import { applyMigrations } from './migrate';
import bundle from './migrations/bundle.json';

const FIRST_MIGRATION = "CREATE TABLE notes (text TEXT); INSERT INTO notes VALUES ('kept');";

function openConnection() {
  return createTestDevice().services.sqlite.openDatabase('test.db');
}

test('only the migrations past the stored version run', async () => {
  const connection = await openConnection();
  await applyMigrations(connection, [FIRST_MIGRATION]);

  await applyMigrations(connection, [FIRST_MIGRATION, 'ALTER TABLE notes ADD author TEXT;']);

  expect(await connection.query('SELECT text, author FROM notes', [])).toEqual([['kept', null]]);
});

test('a failing migration changes neither the rows nor the version', async () => {
  const connection = await openConnection();

  const migration = applyMigrations(connection, [FIRST_MIGRATION, 'DELETE FROM notes; INVALID;']);

  await expect(migration).rejects.toThrow('syntax error');
  expect(await connection.query('SELECT text FROM notes', [])).toEqual([['kept']]);
  expect(await connection.query('PRAGMA user_version', [])).toEqual([[1]]);
});

test('a database from a newer app is refused', async () => {
  const connection = await openConnection();
  await applyMigrations(connection, [FIRST_MIGRATION]);

  await expect(applyMigrations(connection, [])).rejects.toThrow('schema version 1');
});

test('the bundle holds the SQL files', () => {
  const directory = path.join(__dirname, 'migrations');
  const fileNames = readdirSync(directory).filter((fileName) => fileName.endsWith('.sql'));

  expect(bundle).toEqual(
    fileNames.sort().map((fileName) => readFileSync(path.join(directory, fileName), 'utf8')),
  );
});
