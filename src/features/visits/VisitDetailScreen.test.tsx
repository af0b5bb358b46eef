import type { Farmer, Visit } from '@/domain/records';

import { openSignedInApp } from '../../../tests/support/app';
import { buildVisit } from '../../../tests/support/builders';
import { fetchServerRecords, seedPhoto, seedRecords } from '../../../tests/support/seed';
import { createClinicWithFarmer, openVisitOfToday } from '../../../tests/support/visitScreens';
import { waitUntil } from '../../../tests/support/waitUntil';

interface DetailOptions {
  visit?: Partial<Visit>;
  farmer?: Partial<Farmer>;
  photoCount?: number;
  isOnline?: boolean;
}

async function openDetail({ photoCount = 0, isOnline = true, ...fields }: DetailOptions = {}) {
  const { consultant, farmer } = await createClinicWithFarmer(fields.farmer);
  const visit = buildVisit({ farmerId: farmer.id, memberId: consultant.id, ...fields.visit });
  await seedRecords(consultant, { visit: [visit] });
  for (let index = 0; index < photoCount; index += 1) await seedPhoto(consultant, visit.id);
  const app = await openSignedInApp(consultant);
  app.device.setOnline(isOnline);
  await openVisitOfToday(app);
  return { app, fetchVisits: () => fetchServerRecords(consultant, 'visit') };
}

test('a planned visit can be marked done', async () => {
  const { app, fetchVisits } = await openDetail({ visit: { status: 'planned' } });

  await app.press('Mark done');

  await waitUntil(async () => expect(await fetchVisits()).toMatchObject([{ status: 'done' }]));
});

test('a visit is cancelled after confirmation', async () => {
  const { app, fetchVisits } = await openDetail();

  await app.press('More actions');
  await app.press('Cancel visit');
  await app.findByText('Cancel this visit?');
  await app.press('Cancel visit');

  await waitUntil(async () => expect(await fetchVisits()).toMatchObject([{ status: 'cancelled' }]));
});

test('the delete confirmation counts the photos', async () => {
  const { app, fetchVisits } = await openDetail({ photoCount: 2 });

  await app.press('More actions');
  await app.press('Delete visit');
  expect(await app.findByText(/and 2 photos are deleted/)).toBeOnTheScreen();
  await app.press('Delete');

  await waitUntil(async () => expect(await fetchVisits()).toEqual([]));
});

test('a visit plans the next one', async () => {
  const { app } = await openDetail();

  await app.press('Plan the next visit');
  await app.press('Save');

  expect(await app.findByRole('button', { name: /^Next visit/ })).toBeOnTheScreen();
});

describe('sharing', () => {
  test('"Share another way" opens the share sheet although WhatsApp is installed', async () => {
    const { app } = await openDetail();

    await app.press('Share another way');

    await waitUntil(() => expect(app.device.sharing.events).toMatchObject([{ type: 'files' }]));
  });

  test('"Open chat" opens the farmer’s number in WhatsApp', async () => {
    const { app } = await openDetail();

    await app.press('Open chat');

    await waitUntil(() =>
      expect(app.device.sharing.events).toEqual([
        { type: 'url', url: expect.stringMatching(/^whatsapp:.*919876543210/) },
      ]),
    );
  });

  test('a farmer without a phone is offered only the share sheet', async () => {
    const { app } = await openDetail({ farmer: { phone: '' } });

    await app.press('Share PDF');

    await waitUntil(() => expect(app.device.sharing.events).toMatchObject([{ type: 'files' }]));
    expect(app.queryByText('Open chat')).toBeNull();
  });

  test('a failed print gives a message', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    const { app } = await openDetail();
    app.device.printer.isFailing = true;

    await app.press('Share PDF');

    expect(await app.findByText(/The PDF could not be shared/)).toBeOnTheScreen();
  });
});

describe('photos', () => {
  test('only the selected photos are shared', async () => {
    const { app } = await openDetail({ photoCount: 3 });

    await app.press('Share photos');
    await app.findByText('Share 3 photos');
    await app.press('Photo 2');
    await app.press('Share 2 photos');

    const photo = { mimeType: 'image/jpeg' };
    await waitUntil(() =>
      expect(app.device.sharing.events).toMatchObject([{ type: 'files', files: [photo, photo] }]),
    );
  });

  test('a photo that is not on the phone cannot be shared offline', async () => {
    const { app } = await openDetail({ photoCount: 1, isOnline: false });

    await app.press('Share photos');
    await app.press('Share 1 photo');

    expect(await app.findByText(/A photo is not on this phone yet/)).toBeOnTheScreen();
    expect(app.device.sharing.events).toEqual([]);
  });

  test('an offline placeholder becomes the thumbnail after reconnecting', async () => {
    const { app } = await openDetail({ photoCount: 1, isOnline: false });
    await app.findByText('Needs a connection');

    app.device.setOnline(true);

    expect(await app.findByTestId('photo-thumbnail')).toBeOnTheScreen();
  });

  test('the grid downloads only thumbnails', async () => {
    const { app } = await openDetail({ photoCount: 1 });

    await app.findByTestId('photo-thumbnail');

    expect(app.device.network.getRequests('GET /media')).toMatchObject([
      { query: { size: 'thumbnail' } },
    ]);
  });

  test('the viewer steps through the photos', async () => {
    const { app } = await openDetail({ photoCount: 2 });

    await app.press('Photo 1');
    await app.press('Next photo');

    expect(await app.findByText('2 of 2')).toBeOnTheScreen();
  });
});
