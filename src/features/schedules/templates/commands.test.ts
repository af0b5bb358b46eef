import { findRecord } from '@/database/rows';
import type { ScheduleTemplate } from '@/domain/records';

import { buildScheduleTemplate } from '../../../../tests/support/builders';
import { openLocalContext, storeRecords } from '../../../../tests/support/localContext';
import { deleteTemplate, saveTemplate } from './commands';

function buildInput({ updatedAt, lastOpId, ...template }: ScheduleTemplate, isNew: boolean) {
  return { ...template, baseOpId: null, isNew };
}

test.each([
  ['admin', 'done'],
  ['consultant', 'forbidden'],
] as const)('a clinic template saved by the role %s is %s', async (role, expected) => {
  const context = await openLocalContext(role);
  expect(await saveTemplate(context, buildInput(buildScheduleTemplate(), true))).toBe(expected);
});

test('a consultant saves their own template', async () => {
  const context = await openLocalContext('consultant');
  const template = buildScheduleTemplate({ ownerId: context.memberId });
  await saveTemplate(context, buildInput(template, true));
  expect(await findRecord(context.database, 'scheduleTemplate', template.id)).toMatchObject({
    instructions: template.instructions,
    syncStatus: 'pending',
  });
});

test('a consultant cannot take over a clinic template', async () => {
  const context = await openLocalContext('consultant');
  const template = buildScheduleTemplate();
  await storeRecords(context, { scheduleTemplate: [template] });
  const input = buildInput({ ...template, ownerId: context.memberId }, false);
  expect(await saveTemplate(context, input)).toBe('forbidden');
});

test('an edit does not restore a template that was deleted meanwhile', async () => {
  const context = await openLocalContext();
  expect(await saveTemplate(context, buildInput(buildScheduleTemplate(), false))).toBe('removed');
});

test.each([
  ['admin', false],
  ['consultant', true],
] as const)(
  'after a delete by the role %s, a clinic template exists: %p',
  async (role, expected) => {
    const context = await openLocalContext(role);
    const template = buildScheduleTemplate();
    await storeRecords(context, { scheduleTemplate: [template] });
    await deleteTemplate(context, { templateId: template.id });
    expect((await findRecord(context.database, 'scheduleTemplate', template.id)) !== null).toBe(
      expected,
    );
  },
);
