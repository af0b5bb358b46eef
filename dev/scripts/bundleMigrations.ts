/** Copies drizzle-kit's SQL files into one JSON file, which Metro, Jest and Node all load. */
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const migrationsDirectory = path.resolve('src/database/migrations');
const migrations = readdirSync(migrationsDirectory)
  .filter((fileName) => fileName.endsWith('.sql'))
  .sort()
  .map((fileName) => readFileSync(path.join(migrationsDirectory, fileName), 'utf8'));

writeFileSync(
  path.join(migrationsDirectory, 'bundle.json'),
  `${JSON.stringify(migrations, null, 2)}\n`,
);
