/**
 * Runs Django and Chromium for all of Jest's workers, outside their sandboxes. Each starts at its
 * first use, so a run whose tests need neither pays for neither.
 */
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

import type { Browser } from 'playwright-core';

import { startApiServer, type ApiServer } from '../../../dev/scripts/apiServer';
import { launchChromium } from '../../../dev/scripts/chromium';
import { printHtmlToPdf, readPdf, renderPdfPages } from '../../../dev/scripts/pdf';

export interface ToolServer {
  url: string;
  stop(): Promise<void>;
}

declare global {
  /** Passed from the global set-up to the global teardown. */
  var toolServer: ToolServer;
}

let apiServer: Promise<ApiServer> | undefined;
let browser: Promise<Browser> | undefined;

// Files travel as base64.
const tools = {
  getApiUrl: async () => (await (apiServer ??= startApiServer())).apiUrl,
  printHtmlToPdf: async (html: string) =>
    (await printHtmlToPdf(await (browser ??= launchChromium()), html)).toString('base64'),
  readPdf: (pdf: string) => readPdf(Buffer.from(pdf, 'base64')),
  renderPdfPages: async (pdf: string) =>
    (await renderPdfPages(Buffer.from(pdf, 'base64'))).map((png) => png.toString('base64')),
};

export type Tools = typeof tools;

export async function startToolServer(): Promise<ToolServer> {
  const server = createServer(async (request, response) => {
    try {
      const { name, input } = (await json(request)) as { name: keyof Tools; input: string };
      response.end(JSON.stringify({ result: await tools[name](input) }));
    } catch (error) {
      response.end(JSON.stringify({ error: String(error) }));
    }
  });
  server.keepAliveTimeout = 0;
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async stop() {
      server.close();
      server.closeAllConnections();
      await Promise.allSettled([
        apiServer?.then((startedServer) => startedServer.stop()),
        browser?.then((launchedBrowser) => launchedBrowser.close()),
      ]);
      apiServer = browser = undefined;
    },
  };
}
