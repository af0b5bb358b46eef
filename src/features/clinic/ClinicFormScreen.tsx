import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormLoader } from '@/forms/FormLoader';
import type { RootScreenProps } from '@/navigation/routes';
import { useLocalQuery } from '@/store/useLocalQuery';

import { BillingForm } from './forms/BillingForm';
import { ProfileForm } from './forms/ProfileForm';
import { ReminderForm } from './forms/ReminderForm';
import { getClinicSettings, type ClinicSettings } from './queries';

export function ClinicFormScreen({
  route: { params },
}: RootScreenProps<'ClinicForm'>): ReactElement {
  const { t } = useTranslation();
  const query = useLocalQuery(getClinicSettings);

  function renderForm(settings: ClinicSettings): ReactElement {
    switch (params.section) {
      case 'profile':
        return <ProfileForm {...settings} />;
      case 'billing':
        return <BillingForm {...settings} />;
      case 'reminder':
        return <ReminderForm {...settings} language={params.language} />;
    }
  }

  return (
    <FormLoader title={t(`clinic.${params.section}.title`)} query={query}>
      {/* The fields start from the first result. The previews follow the latest one. */}
      {(firstSettings) => renderForm(query.data ?? firstSettings)}
    </FormLoader>
  );
}
