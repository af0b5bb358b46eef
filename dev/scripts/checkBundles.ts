/** Checks the output directory of `expo export --source-maps` for files that must not ship. */
import { readdirSync, readFileSync } from 'node:fs';
import { join, posix } from 'node:path';

import { findBundleViolations, type BundleContents } from './bundleRules';

interface SourceMap {
  sources: string[];
  sourcesContent: (string | null)[];
}

/** A bytecode bundle's source map omits JSON modules, so they are found through their importers. */
function listJsonImports(importerPath: string, source: string): string[] {
  return [...source.matchAll(/['"](\.\.?\/[^'"\n]+\.json)['"]/g)].map(([, specifier]) =>
    posix.join(posix.dirname(importerPath), String(specifier)),
  );
}

function readBundleContents(bundleDirectory: string): BundleContents {
  const mapName = readdirSync(bundleDirectory).find((name) => name.endsWith('.map'));
  if (!mapName) throw new Error(`${bundleDirectory} has no source map.`);
  const sourceMap = JSON.parse(readFileSync(join(bundleDirectory, mapName), 'utf8')) as SourceMap;
  const paths = sourceMap.sources.map((source) => source.replace(/^\//, ''));
  if (!paths.includes('src/App.tsx')) throw new Error(`${mapName} does not list src/App.tsx.`);
  const appSources = sourceMap.sourcesContent.filter((_, index) =>
    paths[index]?.startsWith('src/'),
  );
  const jsonPaths = paths.flatMap((path, index) =>
    listJsonImports(path, sourceMap.sourcesContent[index] ?? ''),
  );
  return { paths: [...paths, ...jsonPaths], appSource: appSources.join('\n') };
}

const [outputDirectory = 'dist'] = process.argv.slice(2);
for (const platform of ['android', 'ios']) {
  const contents = readBundleContents(join(outputDirectory, '_expo/static/js', platform));
  const violations = findBundleViolations(contents);
  console.log(`${platform}: ${contents.paths.length} files, ${violations.length} violations`);
  for (const violation of violations) console.error(`  ${violation}`);
  if (violations.length > 0) process.exitCode = 1;
}
