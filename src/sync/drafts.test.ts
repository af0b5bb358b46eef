import { buildVisit } from '../../tests/support/builders';
import { openLocalContext } from '../../tests/support/localContext';
import { addDraftPhoto, discardDraft, readDraft, saveDraft } from './drafts';
import { runWrite } from './writer';

async function openDraftWithTwoPhotos() {
  const context = await openLocalContext();
  const { imagePicker } = context.device;
  const firstKey = await addDraftPhoto(context, 'visit', imagePicker.createImage());
  await addDraftPhoto(context, 'visit', imagePicker.createImage());
  await saveDraft(context, 'visit', { observations: 'Thrips' });
  return { context, firstKey };
}

test('a draft reads back as its latest value', async () => {
  const context = await openLocalContext();

  await saveDraft(context, 'farmer', { name: 'Ki' });
  await saveDraft(context, 'farmer', { name: 'Kiran' });

  expect(await readDraft(context.database, 'farmer')).toEqual({ name: 'Kiran' });
});

test('discarding a draft deletes its photo files', async () => {
  const { context } = await openDraftWithTwoPhotos();

  await discardDraft(context, 'visit');

  expect(context.device.files.listDocuments()).toEqual([]);
});

test('saving the visit keeps the files of only the photos that it took', async () => {
  const { context, firstKey } = await openDraftWithTwoPhotos();
  const visit = buildVisit({ farmerId: 'farmer', memberId: context.memberId });

  await runWrite({ ...context, draftKey: 'visit' }, async (writer) => {
    await writer.save('visit', visit);
    await writer.addPhotos(visit.id, [firstKey]);
  });

  expect(context.device.files.listDocuments()).toEqual([
    expect.stringContaining(`${firstKey}.jpg`),
    expect.stringContaining(`${firstKey}.thumbnail.jpg`),
  ]);
});

test('a failed save keeps the draft and its photo files', async () => {
  const { context } = await openDraftWithTwoPhotos();
  const fileNames = context.device.files.listDocuments();

  const write = runWrite({ ...context, draftKey: 'visit' }, async (writer) => {
    await writer.save('visit', buildVisit({ farmerId: 'farmer', memberId: context.memberId }));
    throw new Error('refused');
  });

  await expect(write).rejects.toThrow('refused');
  expect(await readDraft(context.database, 'visit')).not.toBeNull();
  expect(context.device.files.listDocuments()).toEqual(fileNames);
});

test('a write that saves no record keeps the draft', async () => {
  const { context } = await openDraftWithTwoPhotos();

  await runWrite({ ...context, draftKey: 'visit' }, (writer) => writer.find('farmer', 'absent'));

  expect(await readDraft(context.database, 'visit')).not.toBeNull();
});
