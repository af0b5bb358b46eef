import { runWrite } from '@/sync/writer';

import type { StandInServer } from '../../dev/stand-in-server/server';
import { buildFarmer } from '../support/builders';
import { openTestPhone, type TestPhone } from '../support/phone';
import { waitUntil } from '../support/waitUntil';
import { createStandInClinic } from './servers';

describe('a phone with one queued op, when the stand-in server', () => {
  let server: StandInServer;
  let phone: TestPhone;

  beforeEach(async () => {
    const clinic = await createStandInClinic();
    server = clinic.server;
    phone = await openTestPhone(clinic.consultant);
    await runWrite(phone, (writer) => writer.save('farmer', buildFarmer()));
  });

  test('fails, keeps the op', async () => {
    server.failureStatus = 503;
    await phone.sync();
    expect(phone.engine.getState()).toMatchObject({ pendingCount: 1, failure: 'server_error' });
  });

  test('answers 401, refreshes its token and sends the op', async () => {
    server.expireAccessTokens();
    await phone.sync();
    expect(phone.device.network.getRequests('/auth/refresh')).toHaveLength(1);
    expect(phone.engine.getState().pendingCount).toBe(0);
  });

  test('delays its reply, shows the op as being sent', async () => {
    server.delayMs = 3_600_000;
    void phone.sync();
    await waitUntil(() => expect(phone.device.network.getRequests('/sync/ops')).toHaveLength(1));
    expect(phone.engine.getState()).toMatchObject({ pendingCount: 1, isSyncing: true });
  });
});
