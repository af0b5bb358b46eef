import type { MemberContext } from '@/database/types';
import { getDefaultReminderTemplate } from '@/documents/reminderText';
import type { Clinic } from '@/domain/records';

import { buildBill, buildFarmer } from '../../../tests/support/builders';
import { createTestClinic, type TestAccount } from '../../../tests/support/clinic';
import { openLocalContext, storeRecords } from '../../../tests/support/localContext';
import { openTestPhone } from '../../../tests/support/phone';
import { fetchServerRecords, seedRecords } from '../../../tests/support/seed';
import {
  saveBillingSettings,
  saveClinicProfile,
  saveReminderTemplate,
  setClinicLogo,
} from './commands';
import { getClinicSettings } from './queries';

async function readClinic(context: MemberContext) {
  return (await getClinicSettings(context))!.clinic;
}

async function storeClinic(context: MemberContext, changes: Partial<Clinic>) {
  await storeRecords(context, { clinic: [{ ...(await readClinic(context)), ...changes }] });
}

/** Returns the input of a billing form that opens now and is not edited. */
async function openBillingForm(context: MemberContext) {
  const { lastOpId, billPrefix, nextBillNo, upiId } = await readClinic(context);
  const currency = 'INR' as const;
  return { baseOpId: lastOpId, currency, billPrefix, nextBillNo, initialBillNo: nextBillNo, upiId };
}

function seedBill(account: TestAccount) {
  const farmer = buildFarmer();
  return seedRecords(account, { farmer: [farmer], bill: [buildBill({ farmerId: farmer.id })] });
}

describe('the next bill number', () => {
  test('can be raised', async () => {
    const context = await openLocalContext();

    await saveBillingSettings(context, { ...(await openBillingForm(context)), nextBillNo: 100 });

    expect((await readClinic(context)).nextBillNo).toBe(100);
  });

  test('cannot be set below a number that bills reached while the form was open', async () => {
    const context = await openLocalContext();
    const input = await openBillingForm(context);
    await storeClinic(context, { nextBillNo: 4 });

    const result = await saveBillingSettings(context, { ...input, nextBillNo: 3 });

    expect(result).toEqual({ status: 'number_lowered', minBillNo: 4 });
  });

  test.each([
    ['has', true],
    ['has not', false],
  ])(
    'unedited, lets a save pass when the phone %s pulled a newer bill',
    async (_case, isPulled) => {
      const { admin, consultant } = await createTestClinic();
      const phone = await openTestPhone(admin);
      const input = await openBillingForm(phone);
      await seedBill(consultant);
      if (isPulled) await phone.sync();

      await saveBillingSettings(phone, { ...input, upiId: 'clinic@bank' });
      await phone.sync();

      expect(await fetchServerRecords(admin, 'clinic')).toMatchObject([
        { upiId: 'clinic@bank', nextBillNo: 2 },
      ]);
    },
  );

  test('unedited, lets a save pass when a newer bill took it past 16 characters', async () => {
    const context = await openLocalContext();
    await storeClinic(context, { billPrefix: 'GREENVALLEY/27/', nextBillNo: 9 });
    const input = await openBillingForm(context);
    await storeClinic(context, { nextBillNo: 10 });

    const result = await saveBillingSettings(context, { ...input, upiId: 'clinic@bank' });

    expect(result).toEqual({ status: 'saved' });
  });

  test('as stored, decides whether a new prefix fits', async () => {
    const context = await openLocalContext();
    const input = await openBillingForm(context);
    await storeClinic(context, { nextBillNo: 10 });

    const result = await saveBillingSettings(context, { ...input, billPrefix: 'GREENVALLEY/27/' });

    expect(result).toEqual({ status: 'invalid_prefix', error: 'number_too_long' });
  });
});

test('saving the details keeps what another phone changed in the bill settings', async () => {
  const context = await openLocalContext();
  const { lastOpId, address, phone, primaryColor } = await readClinic(context);
  await storeClinic(context, { upiId: 'clinic@bank' });

  const input = { baseOpId: lastOpId, name: 'Krushi Seva', address, phone, primaryColor };
  await saveClinicProfile(context, input);

  expect(await readClinic(context)).toMatchObject({ name: 'Krushi Seva', upiId: 'clinic@bank' });
});

describe('a reminder template', () => {
  test('is stored for its own language', async () => {
    const context = await openLocalContext();

    await saveReminderTemplate(context, { baseOpId: null, language: 'mr', template: '{balance}' });

    expect(await readClinic(context)).toMatchObject({
      reminderTemplate: '',
      reminderTemplateMarathi: '{balance}',
      reminderTemplateHindi: '',
    });
  });

  test('that equals the default is stored empty', async () => {
    const context = await openLocalContext();
    await storeClinic(context, { reminderTemplate: '{balance}' });
    const template = getDefaultReminderTemplate('en');

    await saveReminderTemplate(context, { baseOpId: null, language: 'en', template });

    expect((await readClinic(context)).reminderTemplate).toBe('');
  });
});

describe('the logo', () => {
  async function pickLogo(context: MemberContext) {
    await setClinicLogo(context, await context.services.imagePicker.pickLogo());
  }

  test('is readable before it is uploaded', async () => {
    const context = await openLocalContext();

    await pickLogo(context);

    expect((await getClinicSettings(context))?.logoDataUri).toMatch(/^data:image\/png;base64,/);
  });

  test('replaced twice between syncs reaches a consultant as the last one', async () => {
    const { admin, consultant } = await createTestClinic({ hasLogo: true });
    const phone = await openTestPhone(admin);
    await pickLogo(phone);
    await pickLogo(phone);
    const { logoUrl } = await readClinic(phone);

    await phone.sync();

    expect(await getClinicSettings(await openTestPhone(consultant))).toMatchObject({
      clinic: { logoUrl },
      logoDataUri: expect.stringMatching(/^data:image/),
    });
  });

  test('picked and removed between syncs leaves the clinic without one', async () => {
    const { admin } = await createTestClinic({ hasLogo: true });
    const phone = await openTestPhone(admin);
    await pickLogo(phone);
    await setClinicLogo(phone, null);

    await phone.sync();

    expect(await fetchServerRecords(admin, 'clinic')).toMatchObject([{ logoUrl: null }]);
  });
});

test('a consultant cannot change the settings', async () => {
  const context = await openLocalContext('consultant');

  await expect(setClinicLogo(context, null)).rejects.toThrow('role admin');
});
