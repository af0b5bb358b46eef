import { createPublicClient } from '@/api/client';
import { farmers } from '@/database/tables/farmers';
import { credentialsSchema } from '@/session/credentials';
import { createSessionController, type SessionController } from '@/session/sessionController';
import { addDraftPhoto, saveDraft } from '@/sync/drafts';
import { runWrite } from '@/sync/writer';

import { dropReply, replyWith, timeOut } from '../../dev/stand-ins/faults';
import { buildFarmer, buildVisit } from '../support/builders';
import { registerCleanup } from '../support/cleanup';
import { createTestClinic, type TestAccount, type TestClinic } from '../support/clinic';
import { createTestDevice, type TestDevice } from '../support/device';
import { fetchServerRecords } from '../support/seed';
import { endSessions, expireAccessTokens } from '../support/server';
import { waitUntil } from '../support/waitUntil';

let clinic: TestClinic;
let device: TestDevice;
let controller: SessionController;

function getSession() {
  const state = controller.getState();
  if (state.status !== 'signedIn') throw new Error(`The session status is ${state.status}`);
  return state.session;
}

async function syncSession() {
  const { syncEngine } = getSession();
  await syncEngine.syncNow();
  await syncEngine.waitUntilIdle();
}

async function signIn({ email, password }: TestAccount) {
  const client = createPublicClient(device.services.network);
  const reply = await client.post('/auth/login', { email, password });
  await controller.signIn(credentialsSchema.parse(reply.data));
  await syncSession();
}

async function relaunchApp() {
  device.restart();
  controller = createSessionController(device.services);
  await controller.restore();
}

async function saveFarmersOffline(farmerCount: number) {
  device.setOnline(false);
  await runWrite(getSession().context, async (writer) => {
    for (let index = 0; index < farmerCount; index += 1) await writer.save('farmer', buildFarmer());
  });
}

beforeEach(async () => {
  clinic = await createTestClinic();
  device = createTestDevice({ apiUrl: clinic.apiUrl });
  controller = createSessionController(device.services);
  registerCleanup(() => controller.close());
  await signIn(clinic.consultant);
});

describe('launch', () => {
  test('opens the session with no connection and an expired access token', async () => {
    await expireAccessTokens(clinic.consultant);
    device.setOnline(false);
    await relaunchApp();
    expect(getSession().member.id).toBe(clinic.consultant.id);
  });

  test('ignores tokens that survived a reinstall', async () => {
    await controller.close();
    for (const name of device.sqlite.listDatabases()) {
      await device.services.sqlite.deleteDatabase(name);
    }
    await relaunchApp();
    expect(controller.getState()).toEqual({ status: 'signedOut' });
  });
});

describe('an expired access token', () => {
  beforeEach(() => expireAccessTokens(clinic.consultant));

  test('is refreshed once for concurrent requests', async () => {
    const { api } = getSession();
    await Promise.all([api.get('/clinic'), api.get('/sync/catalog'), api.get('/sync/changes')]);
    expect(device.network.getRequests('/auth/refresh')).toHaveLength(1);
  });

  test('is refreshed after a lost refresh reply', async () => {
    device.network.addFault('/auth/refresh', dropReply, 1);
    await expect(getSession().api.get('/clinic')).rejects.toMatchObject({ status: null });
    await expect(getSession().api.get('/clinic')).resolves.toMatchObject({ status: 200 });
  });

  test('failure case 8: keeps the member signed in when the refresh times out', async () => {
    await saveFarmersOffline(3);
    device.network.addFault('/auth/refresh', timeOut);
    device.setOnline(true);
    await syncSession();
    expect(device.network.getRequests('/auth/refresh')).not.toHaveLength(0);
    expect(getSession().syncEngine.getState().pendingCount).toBe(3);
  });
});

test('failure case 8: a refused refresh leads to Sign In and keeps the queued ops', async () => {
  await saveFarmersOffline(3);
  await endSessions(clinic.consultant);
  device.setOnline(true);
  await waitUntil(() =>
    expect(controller.getState()).toEqual({
      status: 'signedOut',
      expiredEmail: clinic.consultant.email,
    }),
  );
  await signIn(clinic.consultant);
  expect(await fetchServerRecords(clinic.admin, 'farmer')).toHaveLength(3);
});

describe('failure case 9: after a member with pending ops signs out', () => {
  beforeEach(async () => {
    await saveFarmersOffline(2);
    await controller.signOut();
    device.setOnline(true);
    await signIn(clinic.admin);
  });

  test('the next member neither sees nor sends them', async () => {
    expect(await getSession().context.database.$count(farmers)).toBe(0);
    expect(await fetchServerRecords(clinic.admin, 'farmer')).toEqual([]);
  });

  test('they sync when their author returns', async () => {
    await controller.signOut();
    await signIn(clinic.consultant);
    expect(await fetchServerRecords(clinic.admin, 'farmer')).toHaveLength(2);
  });
});

describe('sign-out', () => {
  test('erases the database when everything is sent', async () => {
    await controller.signOut();
    expect(device.sqlite.listDatabases()).toEqual([]);
  });

  test('keeps the database while a draft exists', async () => {
    await saveDraft(getSession().context, 'FarmerForm:{}', { name: 'Ramesh' });
    await controller.signOut();
    expect(device.sqlite.listDatabases()).toHaveLength(1);
  });

  test('ends the session on the server', async () => {
    const { api } = getSession();
    await controller.signOut();
    await waitUntil(() => expect(device.network.getRequests('/auth/logout')[0]?.status).toBe(204));
    await expect(api.get('/clinic')).rejects.toMatchObject({ status: 401 });
  });

  test('failure case 25: keeps an unsent photo, which uploads after the next sign-in', async () => {
    device.network.addFault('POST /media', replyWith(503));
    const { context } = getSession();
    const farmer = buildFarmer();
    const visit = buildVisit({ farmerId: farmer.id, memberId: clinic.consultant.id });
    const photoKey = await addDraftPhoto(context, 'visit', device.imagePicker.createImage());
    await runWrite(context, async (writer) => {
      await writer.save('farmer', farmer);
      await writer.save('visit', visit);
      await writer.addPhotos(visit.id, [photoKey]);
    });
    await syncSession();
    await controller.signOut();

    device.network.clearFaults();
    await signIn(clinic.consultant);
    expect(await fetchServerRecords(clinic.admin, 'visit')).toMatchObject([
      { photoKeys: [photoKey] },
    ]);
  });
});
