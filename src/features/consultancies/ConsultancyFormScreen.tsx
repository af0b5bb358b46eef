import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, FormScreen, useToast } from '@/components';
import type { MemberContext } from '@/database/types';
import { FormLoader, RemovedRecordBanner } from '@/forms/FormLoader';
import { useDraftForm } from '@/forms/useDraftForm';
import { useToday } from '@/hooks/useToday';
import type { RootScreenProps } from '@/navigation/routes';
import { useMemberContext } from '@/session/hooks';
import { useLocalQuery } from '@/store/useLocalQuery';

import { saveConsultancy } from './commands';
import { ConsultancyFields } from './ConsultancyFields';
import {
  consultancySchema,
  getNewConsultancyValues,
  getStoredConsultancyValues,
  type ConsultancyInput,
} from './consultancySchema';
import { getConsultancyFormSource, type ConsultancyFormSource } from './formSource';

type ScreenProps = RootScreenProps<'ConsultancyForm'>;

interface ConsultancyFormProps {
  title: string;
  source: ConsultancyFormSource;
  isRemoved: boolean;
}

function ConsultancyForm({ title, source, isRemoved }: ConsultancyFormProps): ReactElement {
  const { t } = useTranslation();
  const context = useMemberContext();
  const navigation = useNavigation<ScreenProps['navigation']>();
  const showToast = useToast();
  const today = useToday();
  const { editedConsultancy, farmerId, activeCycle } = source;
  const [defaultValues] = useState(() =>
    editedConsultancy
      ? getStoredConsultancyValues(editedConsultancy)
      : getNewConsultancyValues({ id: context.services.createId(), farmerId, activeCycle, today }),
  );
  const { form, handleSave } = useDraftForm({ schema: consultancySchema, defaultValues });

  async function submitConsultancy(
    input: ConsultancyInput,
    saveContext: MemberContext,
  ): Promise<void> {
    const result = await saveConsultancy(saveContext, input);
    if (result === 'removed') {
      showToast(t('errors.recordRemoved'), 'danger');
    } else if (result === 'farmer_mismatch') {
      form.setValue('cycleId', null, { shouldDirty: true });
      showToast(t('consultancies.form.cycleRemoved'), 'danger');
    } else {
      showToast(t('consultancies.form.saved'));
      if (editedConsultancy) navigation.goBack();
      else navigation.replace('ConsultancyDetail', { consultancyId: input.id });
    }
  }

  return (
    <FormScreen
      title={title}
      footer={
        <Button
          className="flex-1"
          label={t('common.save')}
          onPress={handleSave(submitConsultancy)}
        />
      }
    >
      {isRemoved && <RemovedRecordBanner />}
      <ConsultancyFields form={form} isNew={editedConsultancy === null} />
    </FormScreen>
  );
}

export function ConsultancyFormScreen({ route }: ScreenProps): ReactElement {
  const { t } = useTranslation();
  const query = useLocalQuery(getConsultancyFormSource, route.params);
  const title = t(route.params.consultancyId ? 'consultancies.edit' : 'consultancies.new');
  return (
    <FormLoader title={title} query={query}>
      {(source, isRemoved) => (
        <ConsultancyForm title={title} source={source} isRemoved={isRemoved} />
      )}
    </FormLoader>
  );
}
