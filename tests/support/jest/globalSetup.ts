import { startToolServer } from './toolServer';

export default async function setUpTestRun(): Promise<void> {
  globalThis.toolServer = await startToolServer();
  process.env.TOOL_SERVER_URL = globalThis.toolServer.url;
}
