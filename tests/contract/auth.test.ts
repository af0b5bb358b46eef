import { zSession } from '@/api/generated/zod.gen';

import { createNodeClient } from '../../dev/stand-ins/http';
import { SERVERS, type Accounts } from './servers';

describe.each(SERVERS)('sign-in on %s', (_name, createClinic) => {
  let admin: Accounts['admin'];
  let client: ReturnType<typeof createNodeClient>;

  beforeEach(async () => {
    ({ admin } = await createClinic());
    client = createNodeClient(admin.apiUrl);
    client.defaults.validateStatus = null;
  });

  test('returns tokens and the member for an email in any case', async () => {
    const email = admin.email.toUpperCase();
    const { data } = await client.post('/auth/login', { email, password: admin.password });
    expect(zSession.parse(data).member).toMatchObject({ id: admin.id, role: 'admin' });
  });

  test('refuses a wrong password', async () => {
    const reply = await client.post('/auth/login', { email: admin.email, password: 'wrong' });
    expect(reply).toMatchObject({ status: 401, data: { code: 'invalid_credentials' } });
  });

  test('refuses a request without a token', async () => {
    const reply = await client.get('/sync/changes');
    expect(reply).toMatchObject({ status: 401, data: { code: 'not_authenticated' } });
  });

  test('accepts a refresh token again, as after a lost reply', async () => {
    await client.post('/auth/refresh', admin.tokens);
    expect((await client.post('/auth/refresh', admin.tokens)).status).toBe(200);
  });

  test('refuses a refresh after logout', async () => {
    await client.post('/auth/logout', admin.tokens);
    expect((await client.post('/auth/refresh', admin.tokens)).status).toBe(401);
  });

  test('answers HEAD /health without a token', async () => {
    expect((await client.head('/health')).status).toBe(204);
  });
});
