import { createNodeClient } from '../../dev/stand-ins/http';
import type { Tools } from './jest/toolServer';

export async function callTool<Name extends keyof Tools>(
  name: Name,
  input = '',
): Promise<Awaited<ReturnType<Tools[Name]>>> {
  const client = createNodeClient(String(process.env.TOOL_SERVER_URL));
  const { data } = await client.post('/', { name, input });
  if (data.error) throw new Error(`${name} failed: ${data.error}`);
  return data.result;
}
