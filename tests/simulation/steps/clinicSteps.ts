import { ApiError } from '@/api/errors';
import type { ScheduleTemplate } from '@/domain/records';
import * as catalog from '@/features/catalog/commands';
import * as settings from '@/features/clinic/commands';
import { deleteTemplate, saveTemplate } from '@/features/schedules/templates/commands';
import { transferWork, updateMember } from '@/features/team/requests';

import { buildScheduleTemplate } from '../../support/builders';
import { IMAGE_BYTES } from './images';
import { readMember, type StepContext, type StepDefinition } from './stepContext';

export async function editTemplate(step: StepContext, template: ScheduleTemplate): Promise<void> {
  const form = await step.openForm(template);
  const isNew = template.lastOpId === null;
  await saveTemplate(step.context, { ...template, ...form, isNew, name: step.text });
}

async function editCatalogItem(step: StepContext): Promise<unknown> {
  const { context, text } = step;
  const level = step.chooseItem(['productType', 'product', 'subProduct', 'variant'] as const);
  const item = await step.chooseRecord(level);
  if (!item) return;
  const form = { id: item.id, baseOpId: item.lastOpId, name: text };
  if (step.chooseIndex(3) === 1) {
    return catalog.setItemActive(context, { level, id: item.id, active: !item.active });
  }
  if ('label' in item) return catalog.saveVariant(context, { ...item, ...form, label: text });
  if ('productId' in item) return catalog.saveSubProduct(context, { ...item, ...form });
  if ('typeId' in item) return catalog.saveProduct(context, { ...form, typeName: 'Fungicide' });
  return catalog.saveProductType(context, form);
}

async function editClinic(step: StepContext): Promise<unknown> {
  const { context, text, phone } = step;
  const clinic = await step.chooseRecord('clinic');
  if (!clinic) return;
  const { name, primaryColor, currency, billPrefix, nextBillNo, lastOpId: baseOpId } = clinic;
  const profile = { baseOpId, name, primaryColor, phone: clinic.phone, address: text };
  const numbering = { baseOpId, currency: currency as 'INR', billPrefix, nextBillNo };
  const upiId = `${text}@upi`;
  const uri = phone.device.files.writeTemporaryFile('logo.png', IMAGE_BYTES);
  const saveSetting = step.chooseItem<() => Promise<unknown>>([
    () => settings.saveClinicProfile(context, profile),
    () => settings.saveBillingSettings(context, { ...numbering, upiId, initialBillNo: nextBillNo }),
    () => settings.saveReminderTemplate(context, { baseOpId, language: 'en', template: text }),
    () => settings.setClinicLogo(context, { uri, name: 'logo.png', mimeType: 'image/png' }),
  ]);
  return saveSetting();
}

/** Team works only online, and an armed fault may fail its request. */
async function requestTeamChange(step: StepContext, send: () => Promise<unknown>): Promise<void> {
  await step.phone.sync();
  try {
    await send();
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
  }
  await step.phone.sync();
  step.phone.disconnect();
}

export const CLINIC_STEPS = {
  saveTemplate: {
    weight: 2,
    async run(step) {
      const member = await readMember(step.phone);
      const ownerId = member.role === 'admin' ? null : member.id;
      const newTemplate = buildScheduleTemplate({ id: step.createId(), ownerId });
      await editTemplate(step, (await step.chooseRecord('scheduleTemplate')) ?? newTemplate);
    },
  },
  deleteTemplate: {
    weight: 1,
    async run(step) {
      const template = await step.chooseRecord('scheduleTemplate');
      if (template) await deleteTemplate(step.context, { templateId: template.id });
    },
  },
  addProduct: {
    weight: 1,
    requiresAdmin: true,
    run: (step) =>
      catalog.addProductWithVariant(step.context, {
        id: step.createId(),
        name: step.text,
        typeName: step.chooseItem(['Fungicide', 'Insecticide']),
        subProductName: '',
        label: '',
        packSize: '1 L',
        price: null,
        preHarvestIntervals: [],
      }),
  },
  editCatalogItem: { weight: 1, requiresAdmin: true, run: editCatalogItem },
  editClinic: { weight: 2, requiresAdmin: true, run: editClinic },
  toggleRole: {
    weight: 3,
    requiresAdmin: true,
    async run(step) {
      const [, ...otherPhones] = step.world.phones;
      const { memberId } = step.chooseItem(otherPhones).app;
      const member = await step.chooseRecord('member', ({ id }) => id === memberId);
      const role = member?.role === 'admin' ? 'consultant' : 'admin';
      await requestTeamChange(step, () => updateMember(step.phone.app.api, memberId, { role }));
    },
  },
  transferWork: {
    weight: 1,
    requiresAdmin: true,
    run(step) {
      const memberIds = step.world.phones.map((phone) => phone.app.memberId);
      const [fromMemberId = ''] = memberIds.splice(step.chooseIndex(3), 1);
      const body = { fromMemberId, toMemberId: step.chooseItem(memberIds) ?? '' };
      return requestTeamChange(step, () => transferWork(step.phone.app.api, body));
    },
  },
} satisfies Record<string, StepDefinition>;
