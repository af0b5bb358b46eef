/** Each command changes only its own fields, so it keeps what other phones did to the rest. */
import type { MemberContext } from '@/database/types';
import { getDefaultReminderTemplate } from '@/documents/reminderText';
import { getBillPrefixError, type BillPrefixError } from '@/domain/billNumbers';
import { REMINDER_TEMPLATE_FIELDS } from '@/domain/reminders';
import type { LocalFile } from '@/services/types';

import { runAdminWrite } from './adminWrite';
import type { BillingInput, ProfileInput, ReminderTemplateInput } from './schemas';

export type BillingResult =
  | { status: 'saved' }
  | { status: 'number_lowered'; minBillNo: number }
  | { status: 'invalid_prefix'; error: BillPrefixError };

export function saveClinicProfile(
  context: MemberContext,
  { baseOpId, ...fields }: ProfileInput,
): Promise<void> {
  return runAdminWrite(context, (writer) =>
    writer.update('clinic', context.clinicId, fields, { baseOpId }),
  );
}

/** A null `file` removes the logo. */
export function setClinicLogo(context: MemberContext, file: LocalFile | null): Promise<void> {
  return runAdminWrite(context, async (writer) => {
    const logoUrl = file && (await writer.addLogo(file));
    await writer.update('clinic', context.clinicId, { logoUrl });
  });
}

/** An unedited nextBillNo follows the stored one, which each bill on any phone raises. */
export function saveBillingSettings(
  context: MemberContext,
  { baseOpId, initialBillNo, ...fields }: BillingInput,
): Promise<BillingResult> {
  return runAdminWrite(context, async (writer) => {
    const stored = await writer.find('clinic', context.clinicId);
    if (stored === null) throw new Error(`No clinic has clinicId ${context.clinicId}.`);

    const nextBillNo = fields.nextBillNo === initialBillNo ? stored.nextBillNo : fields.nextBillNo;
    if (nextBillNo < stored.nextBillNo) {
      return { status: 'number_lowered', minBillNo: stored.nextBillNo };
    }
    const isRenumbered = fields.billPrefix !== stored.billPrefix || nextBillNo > stored.nextBillNo;
    const error = isRenumbered ? getBillPrefixError(fields.billPrefix, nextBillNo) : null;
    if (error !== null) return { status: 'invalid_prefix', error };

    await writer.update('clinic', stored.id, { ...fields, nextBillNo }, { baseOpId });
    return { status: 'saved' };
  });
}

/** The default text is stored as an empty template, so that it follows the app's updates. */
export function saveReminderTemplate(
  context: MemberContext,
  { baseOpId, language, template }: ReminderTemplateInput,
): Promise<void> {
  const storedTemplate = template === getDefaultReminderTemplate(language) ? '' : template;
  const changes = { [REMINDER_TEMPLATE_FIELDS[language]]: storedTemplate };
  return runAdminWrite(context, (writer) =>
    writer.update('clinic', context.clinicId, changes, { baseOpId }),
  );
}
