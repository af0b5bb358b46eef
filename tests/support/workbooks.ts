import { buffer, json } from 'node:stream/consumers';

import { spawnPython } from '../../dev/scripts/python';

type Cell = string | number | null;

function runWorkbookTool(command: 'write' | 'read', input: string | Uint8Array) {
  const child = spawnPython(['dev.workbooks', command], {}, ['pipe', 'pipe', 'inherit']);
  if (!child.stdin || !child.stdout) throw new Error('dev.workbooks has no stdin or stdout pipe.');
  child.stdin.end(input);
  return child.stdout;
}

export function writeWorkbook(rows: Cell[][]): Promise<Uint8Array> {
  return buffer(runWorkbookTool('write', JSON.stringify(rows)));
}

/** Returns the rows of each sheet by its name. A date is ISO 8601 text. */
export async function readWorkbook(bytes: Uint8Array): Promise<Record<string, Cell[][]>> {
  return (await json(runWorkbookTool('read', bytes))) as Record<string, Cell[][]>;
}
