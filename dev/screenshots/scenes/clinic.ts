import type { AccountKey } from '../clinics';
import type { Scene, SceneContext } from '../types';

async function openClinicSettings(steps: SceneContext, account?: AccountKey): Promise<void> {
  await steps.signIn(account);
  await steps.openTab(steps.t('tabs.More'));
  await steps.press(steps.t('clinic.title'));
}

export const scenes = [
  {
    name: 'settings',
    async run(steps) {
      const { press, fill, capture, t, language } = steps;
      await openClinicSettings(steps);
      await capture('admin', { isFullHeight: true });
      await press(t('clinic.logo.change'));
      await capture('logo');
      await press(t('common.close'));
      await press(t('clinic.reminder.edit'));
      await capture('reminder');
      const label = t('clinic.reminder.label', { language: t(`common.languageName.${language}`) });
      await fill(label, '{name}: {balance}');
      await capture('reminder-error');
    },
  },
  {
    name: 'billing',
    async run(steps) {
      const { press, fill, capture, t } = steps;
      await openClinicSettings(steps);
      await press(t('clinic.billing.edit'));
      await capture();
      await fill(t('clinic.billing.nextBillNo'), '500');
      await press(t('common.save'));
      await capture('raise');
      await press(t('common.cancel'));
      await press(t('clinic.billing.currency'));
      await press(t('clinic.currencies.NPR'));
      await fill(t('clinic.billing.prefix'), 'GREENVALLEY/27/');
      await fill(t('clinic.billing.upiId'), 'clinic');
      await press(t('common.save'));
      await capture('errors', { isFullHeight: true });
    },
  },
  {
    name: 'new-clinic',
    async run(steps) {
      const { press, fill, capture, setOnline, t } = steps;
      await openClinicSettings(steps, 'emptyAdmin');
      await setOnline(false);
      await press(t('clinic.profile.edit'));
      await capture('details');
      await fill(t('clinic.profile.colorCode'), '#FFE14D');
      await capture('light-colour', { isFullHeight: true });
      await press(t('common.save'));
      await capture('offline');
    },
  },
  {
    name: 'consultant',
    async run(steps) {
      await openClinicSettings(steps, 'consultant');
      await steps.capture();
    },
  },
] satisfies Scene[];
