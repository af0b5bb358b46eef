import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import axios from 'axios';

import { registerCleanup } from '../../tests/support/cleanup';
import { createTestDevice, type TestDevice } from '../../tests/support/device';
import { waitUntil } from '../../tests/support/waitUntil';
import { dropReply, dropRequest, duplicateRequest, replyWith, truncateRequest } from './faults';

function createClient({ services: { network } }: TestDevice) {
  return axios.create({ baseURL: network.apiUrl, adapter: network.httpAdapter });
}

async function connectToEchoServer() {
  const receivedRequests: IncomingMessage[] = [];
  const server = createServer((request, response) => {
    receivedRequests.push(request);
    text(request).then(
      (body) => response.end(body),
      () => response.destroy(),
    );
  });
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  registerCleanup(() => void server.close());
  const { port } = server.address() as AddressInfo;
  const device = createTestDevice({ apiUrl: `http://127.0.0.1:${port}` });
  return { device, client: createClient(device), receivedRequests };
}

test('a restart keeps committed rows and loses an open transaction', async () => {
  const device = createTestDevice();
  const connection = await device.services.sqlite.openDatabase('test.db');
  await connection.execute('CREATE TABLE rows (id); INSERT INTO rows VALUES (1)');
  await connection.execute('BEGIN; INSERT INTO rows VALUES (2)');

  device.restart();

  const reopenedConnection = await device.services.sqlite.openDatabase('test.db');
  expect(await reopenedConnection.query('SELECT id FROM rows', [])).toEqual([[1]]);
});

test('a moved document directory keeps its files under new URIs', async () => {
  const device = createTestDevice();
  const { files } = device.services;
  await files.writeFile('photos/a.jpg', Uint8Array.of(1));
  const previousUri = files.getUri('photos/a.jpg');

  device.files.moveDocumentDirectory();

  expect(files.getUri('photos/a.jpg')).not.toBe(previousUri);
  expect(device.files.listDocuments()).toEqual(['photos/a.jpg']);
});

test('advancing the clock fires the due timers in order', async () => {
  const device = createTestDevice();
  const firedDelays: number[] = [];
  device.clock.freeze();
  for (const delayMs of [30_000, 120_000, 5_000]) {
    device.services.clock.startTimer(() => firedDelays.push(delayMs), delayMs);
  }

  await device.clock.advance(30_000);

  expect(firedDelays).toEqual([5_000, 30_000]);
  expect(device.clock.getPendingDelays()).toEqual([90_000]);
});

test('an appended file is sent as a multipart file', async () => {
  const { device, client } = await connectToEchoServer();
  const form = new FormData();
  const uri = device.files.writeTemporaryFile('a.csv', Buffer.from('name,phone'));
  await device.services.network.appendFile(form, 'file', { uri, name: 'a.csv', mimeType: 'a/b' });

  const response = await client.post('/media', form);

  expect(response.data).toContain('filename="a.csv"\r\nContent-Type: a/b\r\n\r\nname,phone');
});

test.each([
  ['dropRequest', dropRequest, 0],
  ['dropReply', dropReply, 1],
])('%s fails as a network error', async (_name, fault, expectedRequestCount) => {
  const { device, client, receivedRequests } = await connectToEchoServer();
  device.network.addFault('POST /sync', fault);

  await expect(client.post('/sync/ops', {})).rejects.toMatchObject({ code: 'ERR_NETWORK' });
  expect(receivedRequests).toHaveLength(expectedRequestCount);
});

test('duplicateRequest reaches the server twice', async () => {
  const { device, client, receivedRequests } = await connectToEchoServer();
  device.network.addFault('/sync', duplicateRequest);

  await client.post('/sync/ops', {});

  expect(receivedRequests).toHaveLength(2);
});

test('truncateRequest leaves the server with an incomplete body', async () => {
  const { device, client, receivedRequests } = await connectToEchoServer();
  device.network.addFault('/media', truncateRequest);

  await expect(client.post('/media', { id: 1 })).rejects.toMatchObject({ code: 'ERR_NETWORK' });

  await waitUntil(() => expect(receivedRequests[0]?.complete).toBe(false));
});

test('a fault ends after its count', async () => {
  const { device, client } = await connectToEchoServer();
  device.network.addFault('/clinic', replyWith(503), 1);

  await expect(client.get('/clinic')).rejects.toMatchObject({ response: { status: 503 } });
  await expect(client.get('/clinic')).resolves.toMatchObject({ status: 200 });
});

test('a held request reaches the server only after its release', async () => {
  const { device, client, receivedRequests } = await connectToEchoServer();
  const hold = device.network.holdNext('request', '/clinic');
  const response = client.get('/clinic');
  await hold.reached;
  expect(receivedRequests).toHaveLength(0);

  hold.release();

  await expect(response).resolves.toMatchObject({ status: 200 });
});
