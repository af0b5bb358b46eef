import { readUri } from '../../dev/stand-ins/files';
import { readSampleImage } from '../../dev/stand-ins/pickers';
import { openSignedInApp, type TestApp } from '../support/app';
import { buildPrescriptionLine, buildVisit, getDateFromToday } from '../support/builders';
import { printHtmlToPdf, readPdf } from '../support/pdf';
import { fetchServerRecords, seedRecords } from '../support/seed';
import { createClinicWithFarmer, openNewVisit, openVisitOfToday } from '../support/visitScreens';
import { waitUntil } from '../support/waitUntil';

const NEXT_YEAR = new Date().getFullYear() + 1;

async function addProduct(app: TestApp, name: RegExp, date?: string) {
  await app.press('Add product');
  await app.press(name);
  await app.fillField('Dose', '2');
  await app.press('g');
  await app.press('per L');
  await app.press('Spray');
  if (date) {
    app.device.datePicker.queueDate(date);
    await app.press('Apply on');
    await app.findByText(new RegExp(`Mar ${NEXT_YEAR}`));
  }
  await app.press('Add to schedule');
}

test('acceptance 4: the visit PDF lists 5 Mar first with the logo, and goes to the farmer’s WhatsApp', async () => {
  const { consultant } = await createClinicWithFarmer({ phone: '9876543210' }, { hasLogo: true });
  const app = await openSignedInApp(consultant);
  await openNewVisit(app);
  await addProduct(app, /Leafguard/, `${NEXT_YEAR}-03-10`);
  await addProduct(app, /Sunshield/, `${NEXT_YEAR}-03-05`);
  await app.press('Save');

  await app.press('Share PDF');

  await waitUntil(() => expect(app.device.sharing.events).toHaveLength(1));
  const [job] = app.device.printer.jobs;
  expect(app.device.sharing.events).toEqual([
    { type: 'whatsAppChat', whatsAppNumber: '919876543210', file: job?.file },
  ]);
  const { text, imageCount } = await readPdf(await printHtmlToPdf(job?.html ?? ''));
  expect(text).toMatch(/\b5 Mar\b.*Sunshield.*\b10 Mar\b.*Leafguard/s);
  expect(imageCount).toBe(1);
});

test('acceptance 9: an offline visit is pending, then syncs and shows its photo on a second phone', async () => {
  const { admin, consultant } = await createClinicWithFarmer();
  const fieldApp = await openSignedInApp(consultant);
  const officeApp = await openSignedInApp(admin);
  fieldApp.device.setOnline(false);
  await openNewVisit(fieldApp);
  await addProduct(fieldApp, /Leafguard/);
  await fieldApp.press('Camera');
  await fieldApp.findByRole('button', { name: 'Photo 1' });
  await fieldApp.press('Save');
  await fieldApp.findByRole('heading', { name: 'Visit' });
  expect(await fieldApp.findByText('Pending')).toBeOnTheScreen();
  expect(await fetchServerRecords(admin, 'visit')).toEqual([]);

  fieldApp.device.setOnline(true);

  await waitUntil(() => expect(fieldApp.queryByText('Pending')).not.toBeOnTheScreen());
  await openVisitOfToday(officeApp);
  expect(await officeApp.findByText(/Leafguard/)).toBeOnTheScreen();
  const thumbnail = await officeApp.findByTestId('photo-thumbnail');
  const jpegSignature = [...readSampleImage('leaf.jpg').subarray(0, 3)];
  const bytes = readUri(thumbnail.props.source.uri);
  expect([...bytes.subarray(0, 3)]).toEqual(jpegSignature);
});

test('a planned visit with the last schedule copied reaches WhatsApp from Home in at most 6 taps', async () => {
  const { consultant, farmer, variants } = await createClinicWithFarmer();
  const owner = { farmerId: farmer.id, memberId: consultant.id };
  const lastDate = getDateFromToday(-10);
  const lastVisit = buildVisit({
    ...owner,
    scheduledAt: new Date(`${lastDate}T09:00`).toISOString(),
    lines: [buildPrescriptionLine({ variantId: variants[0].id, scheduledDate: lastDate })],
  });
  const plannedVisit = buildVisit({ ...owner, status: 'planned' });
  await seedRecords(consultant, { visit: [lastVisit, plannedVisit] });
  const app = await openSignedInApp(consultant);
  const taps = [
    /^Ramesh Patil · /,
    'Start visit',
    'Copy last visit',
    'Add to schedule',
    'Save and share',
  ];

  for (const name of taps) await app.press(name);

  await waitUntil(() =>
    expect(app.device.sharing.events).toMatchObject([{ type: 'whatsAppChat' }]),
  );
  expect(taps.length).toBeLessThanOrEqual(6);
  expect(app.device.printer.jobs[0]?.html).toContain('Leafguard');
  await waitUntil(async () =>
    expect(await fetchServerRecords(consultant, 'visit')).toContainEqual(
      expect.objectContaining({ id: plannedVisit.id, status: 'done' }),
    ),
  );
});
