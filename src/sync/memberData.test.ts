import { buildFarmer } from '../../tests/support/builders';
import { openLocalContext } from '../../tests/support/localContext';
import { addDraftPhoto, saveDraft } from './drafts';
import { countUnsentWork, eraseMemberData } from './memberData';
import { runWrite } from './writer';

test('a record with several ops counts once as unsent work', async () => {
  const context = await openLocalContext();
  const farmer = buildFarmer();

  await runWrite(context, async (writer) => {
    await writer.save('farmer', farmer);
    await writer.update('farmer', farmer.id, { village: 'Atpadi' });
  });

  expect(await countUnsentWork(context)).toBe(1);
});

test('a draft counts as unsent work', async () => {
  const context = await openLocalContext();

  await saveDraft(context, 'farmer', { name: 'Kiran' });

  expect(await countUnsentWork(context)).toBe(1);
});

test("erasing removes the member's database and files, and no other member's", async () => {
  const context = await openLocalContext();
  const { device, services } = context;
  await addDraftPhoto(context, 'visit', device.imagePicker.createImage());
  await services.files.writeFile('members/other/media/photo.jpg', new Uint8Array(1));
  await context.database.close();

  await eraseMemberData(services, context.memberId);

  expect(device.sqlite.listDatabases()).toEqual([]);
  expect(device.files.listDocuments()).toEqual(['members/other/media/photo.jpg']);
});
