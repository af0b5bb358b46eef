/** Runs each generator and fails when its output differs from the files that were there. */
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const GENERATORS = [
  { script: 'api:generate', outputPaths: ['server/openapi.yaml', 'src/api/generated'] },
  { script: 'db:generate', outputPaths: ['src/database/migrations'] },
];

function readContents(path: string): string {
  if (!statSync(path).isDirectory()) return readFileSync(path, 'utf8');
  const names = readdirSync(path).sort();
  return JSON.stringify(names.map((name) => [name, readContents(join(path, name))]));
}

for (const { script, outputPaths } of GENERATORS) {
  const previousContents = outputPaths.map(readContents);
  execFileSync('npm', ['run', '--silent', script], { stdio: 'inherit' });
  outputPaths.forEach((path, index) => {
    if (readContents(path) === previousContents[index]) return;
    console.error(`${path} was stale. "npm run ${script}" has rewritten it: commit the result.`);
    process.exitCode = 1;
  });
}
