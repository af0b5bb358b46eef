import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, FormScreen, TextField } from '@/components';
import { FormLoader, RemovedRecordBanner } from '@/forms/FormLoader';
import { SheetHostContext } from '@/forms/formSheets';
import { useDraftForm } from '@/forms/useDraftForm';
import type { RootRoutes, RootScreenProps } from '@/navigation/routes';
import { useMemberContext } from '@/session/hooks';
import { useLocalQuery } from '@/store/useLocalQuery';

import { PhotoFields } from './form/PhotoFields';
import { ScheduleFields } from './form/ScheduleFields';
import { usePhotoPicker } from './form/usePhotoPicker';
import { useSaveVisit } from './form/useSaveVisit';
import { VisitFields } from './form/VisitFields';
import { getVisitFormSource, getVisitFormValues, type VisitFormSource } from './formValues';
import { visitSchema } from './visitSchema';

interface VisitFormProps {
  title: string;
  params: RootRoutes['VisitForm'];
  source: VisitFormSource;
  /** The stored visit's current photos, which another phone may change while the form is open. */
  storedPhotoKeys: readonly string[];
  isRemoved: boolean;
}

function VisitForm({
  title,
  params,
  source,
  storedPhotoKeys,
  isRemoved,
}: VisitFormProps): ReactElement {
  const { t } = useTranslation();
  const context = useMemberContext();
  const [defaultValues] = useState(() => getVisitFormValues(context, source, params));
  const draftForm = useDraftForm({ schema: visitSchema, defaultValues });
  const { control } = draftForm.form;
  const { isAdding, addPhotos } = usePhotoPicker(draftForm, storedPhotoKeys);
  const { save, saveAndShare } = useSaveVisit(draftForm);

  return (
    <FormScreen
      title={title}
      footer={
        <>
          <Button
            variant="outlined"
            className="min-w-[30%] shrink"
            label={t('common.save')}
            isDisabled={isAdding}
            onPress={save}
          />
          <Button
            icon="whatsapp"
            className="flex-1"
            label={t('visits.form.saveAndShare')}
            isDisabled={isAdding}
            onPress={saveAndShare}
          />
        </>
      }
    >
      {isRemoved && <RemovedRecordBanner />}
      <VisitFields form={draftForm.form} editedVisit={source.editedVisit} />
      <TextField
        control={control}
        name="observations"
        kind="multiline"
        label={t('visits.observations')}
        placeholder={t('visits.form.observationsPlaceholder')}
      />
      <SheetHostContext value={draftForm.sheetHost}>
        <ScheduleFields control={control} />
      </SheetHostContext>
      <PhotoFields control={control} storedKeys={storedPhotoKeys} onAdd={addPhotos} />
    </FormScreen>
  );
}

export function VisitFormScreen({ route: { params } }: RootScreenProps<'VisitForm'>): ReactElement {
  const { t } = useTranslation();
  const query = useLocalQuery(getVisitFormSource, params);
  const editTitle = t(params.startsVisit ? 'visits.form.record' : 'visits.edit');
  const title = params.visitId ? editTitle : t('visits.new');
  return (
    <FormLoader title={title} query={query}>
      {(source, isRemoved) => (
        <VisitForm
          title={title}
          params={params}
          source={source}
          storedPhotoKeys={query.data?.editedVisit?.photoKeys ?? []}
          isRemoved={isRemoved}
        />
      )}
    </FormLoader>
  );
}
