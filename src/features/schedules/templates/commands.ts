import type { MemberContext } from '@/database/types';
import { canManageTemplate } from '@/domain/permissions';
import type { ScheduleTemplate } from '@/domain/records';
import { runWrite, type RecordInput, type Writer } from '@/sync/writer';

export interface TemplateInput extends RecordInput<'scheduleTemplate'> {
  baseOpId: string | null;
  isNew: boolean;
}

export type TemplateWriteResult = 'done' | 'removed' | 'forbidden';

async function isWritePermitted(
  writer: Writer,
  context: MemberContext,
  template: Pick<ScheduleTemplate, 'ownerId'>,
): Promise<boolean> {
  const member = await writer.find('member', context.memberId);
  return member !== null && canManageTemplate(member, template);
}

/** A stored template keeps its ownerId, which the server treats as immutable. */
export function saveTemplate(
  context: MemberContext,
  { baseOpId, isNew, ...template }: TemplateInput,
): Promise<TemplateWriteResult> {
  return runWrite(context, async (writer) => {
    const storedTemplate = await writer.find('scheduleTemplate', template.id);
    if (storedTemplate === null && !isNew) return 'removed';
    const { ownerId } = storedTemplate ?? template;
    if (!(await isWritePermitted(writer, context, { ownerId }))) return 'forbidden';
    await writer.save('scheduleTemplate', { ...template, ownerId }, isNew ? {} : { baseOpId });
    return 'done';
  });
}

export function deleteTemplate(
  context: MemberContext,
  { templateId }: { templateId: string },
): Promise<TemplateWriteResult> {
  return runWrite(context, async (writer) => {
    const template = await writer.find('scheduleTemplate', templateId);
    if (template === null) return 'removed';
    if (!(await isWritePermitted(writer, context, template))) return 'forbidden';
    await writer.delete('scheduleTemplate', templateId);
    return 'done';
  });
}
