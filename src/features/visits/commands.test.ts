import { visits } from '@/database/tables/visits';
import type { Visit } from '@/domain/records';
import { addDraftPhoto, readDraft, saveDraft } from '@/sync/drafts';

import { buildConsultancy, buildPrescriptionLine } from '../../../tests/support/builders';
import { storeRecords } from '../../../tests/support/localContext';
import {
  farmerId,
  openVisitContext,
  readVisit,
  storeVisit,
} from '../../../tests/support/visitContext';
import { loadVisitFormValues, submitVisitForm } from '../../../tests/support/visits';
import { cancelVisit, deleteVisit, markVisitDone, saveVisit } from './commands';
import { visitSchema, type VisitFormValues } from './visitSchema';

describe('saving', () => {
  test('a new visit is stored as pending', async () => {
    const context = await openVisitContext();

    const { visitId } = await submitVisitForm(context, { farmerId }, { observations: ' Thrips ' });

    expect(await readVisit(context, visitId)).toMatchObject({
      farmerId,
      memberId: context.memberId,
      status: 'done',
      observations: 'Thrips',
      syncStatus: 'pending',
    });
  });

  test('the same values saved twice give one visit', async () => {
    const context = await openVisitContext();
    const input = visitSchema.parse(await loadVisitFormValues(context, { farmerId }));

    await Promise.all([saveVisit(context, input), saveVisit(context, input)]);

    expect(await context.database.$count(visits)).toBe(1);
  });

  test('the draft is deleted with the save', async () => {
    const context = await openVisitContext();
    const values = await loadVisitFormValues(context, { farmerId });
    await saveDraft(context, 'draft', values);

    await saveVisit({ ...context, draftKey: 'draft' }, visitSchema.parse(values));

    expect(await readDraft(context.database, 'draft')).toBeNull();
  });

  test('an edit does not bring back a deleted visit', async () => {
    const context = await openVisitContext();
    const { id: visitId } = await storeVisit(context);
    const input = visitSchema.parse(await loadVisitFormValues(context, { visitId }));
    await deleteVisit(context, { visitId });

    expect(await saveVisit(context, input)).toBe('removed');
    expect(await readVisit(context, visitId)).toBeNull();
  });

  test('a visit for a removed farmer is refused', async () => {
    const { result } = await submitVisitForm(await openVisitContext(), { farmerId: 'removed' });

    expect(result).toBe('farmer_removed');
  });

  test('the consultancy must belong to the same farmer', async () => {
    const context = await openVisitContext();
    const consultancy = buildConsultancy({ farmerId: 'other' });
    await storeRecords(context, { consultancy: [consultancy] });

    const changes = { consultancyId: consultancy.id };
    const { result } = await submitVisitForm(context, { farmerId }, changes);

    expect(result).toBe('consultancy_mismatch');
  });
});

describe('photos', () => {
  test('an edit keeps a photo that another phone added while the form was open', async () => {
    const context = await openVisitContext();
    const visit = await storeVisit(context, { photoKeys: ['removed', 'kept'] });
    const values = await loadVisitFormValues(context, { visitId: visit.id });
    await storeRecords(context, { visit: [{ ...visit, photoKeys: ['removed', 'kept', 'other'] }] });

    const photos = { addedKeys: [], removedKeys: ['removed'] };
    await saveVisit(context, visitSchema.parse({ ...values, photos }));

    expect((await readVisit(context, visit.id))?.photoKeys).toEqual(['kept', 'other']);
  });

  test.each([
    [29, 'saved'],
    [30, 'too_many_photos'],
  ])('adding a photo to a visit that has %i gives "%s"', async (length, expectedResult) => {
    const context = await openVisitContext();
    const photoKeys = Array.from({ length }, (_, index) => `photo-${index}`);
    const { id: visitId } = await storeVisit(context, { photoKeys });
    const key = await addDraftPhoto(context, 'draft', context.device.imagePicker.createImage());

    const photos = { addedKeys: [key], removedKeys: [] };
    const { result } = await submitVisitForm(context, { visitId }, { photos });

    expect(result).toBe(expectedResult);
  });
});

describe('revisedAt', () => {
  const pdfGeneratedAt = '2020-01-01T04:00:00.000Z';
  const line = buildPrescriptionLine({ variantId: 'variant' });

  async function editVisit(fields: Partial<Visit>, changes: Partial<VisitFormValues>) {
    const context = await openVisitContext();
    const { id: visitId } = await storeVisit(context, { lines: [line], ...fields });
    await submitVisitForm(context, { visitId }, changes);
    return (await readVisit(context, visitId))?.revisedAt;
  }

  test.each<[string, Partial<VisitFormValues>]>([
    ['a dose', { schedule: { lines: [{ ...line, dose: '3' }], instructions: [] } }],
    ['the observations', { observations: 'Mites' }],
    ['the date', { scheduledAt: '2020-02-01T04:00:00.000Z' }],
    ['the area', { purchase: { treatedAreaAcres: '2', treatedTreeCount: null, waterVolumes: [] } }],
  ])('is set when %s changes after the PDF was shared', async (_field, changes) => {
    expect(await editVisit({ pdfGeneratedAt }, changes)).toEqual(expect.any(String));
  });

  test('stays empty before the PDF is shared', async () => {
    expect(await editVisit({}, { observations: 'Mites' })).toBeNull();
  });

  test('stays empty when only unprinted content changes', async () => {
    const revisedAt = await editVisit(
      { pdfGeneratedAt, status: 'planned', photoKeys: ['photo'] },
      { status: 'done', photos: { addedKeys: [], removedKeys: ['photo'] } },
    );

    expect(revisedAt).toBeNull();
  });

  test('keeps its value through a save that changes nothing', async () => {
    const revisedAt = '2020-01-02T04:00:00.000Z';

    expect(await editVisit({ pdfGeneratedAt, revisedAt }, {})).toBe(revisedAt);
  });
});

describe('status', () => {
  test('marking a missed visit done keeps its time', async () => {
    const context = await openVisitContext();
    const scheduledAt = '2020-01-01T04:00:00.000Z';
    const { id: visitId } = await storeVisit(context, { status: 'planned', scheduledAt });

    await markVisitDone(context, { visitId });

    expect(await readVisit(context, visitId)).toMatchObject({ status: 'done', scheduledAt });
  });

  test('marking a future visit done moves it to now', async () => {
    const context = await openVisitContext();
    context.device.clock.freeze();
    const scheduledAt = '2999-01-01T04:00:00.000Z';
    const { id: visitId } = await storeVisit(context, { status: 'planned', scheduledAt });

    await markVisitDone(context, { visitId });

    const now = context.device.clock.getNow().toISOString();
    expect((await readVisit(context, visitId))?.scheduledAt).toBe(now);
  });

  test('a cancelled visit keeps its content', async () => {
    const context = await openVisitContext();
    const content = { observations: 'Thrips', photoKeys: ['photo'] };
    const { id: visitId } = await storeVisit(context, content);

    await cancelVisit(context, { visitId });

    expect(await readVisit(context, visitId)).toMatchObject({ status: 'cancelled', ...content });
  });
});
