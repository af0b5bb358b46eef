import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  ChoiceField,
  FieldFrame,
  FormScreen,
  TextField,
  useToast,
} from '@/components';
import type { MemberContext } from '@/database/types';
import { ANCHOR_TYPES } from '@/domain/records';
import { RemovedRecordBanner } from '@/forms/FormLoader';
import { SheetHostContext } from '@/forms/formSheets';
import { useDraftForm } from '@/forms/useDraftForm';
import { useCurrentMember, useMemberContext } from '@/session/hooks';

import { EntryEditor } from '../entries/EntryEditor';
import { REFERENCE_CYCLE } from '../timeline';
import { saveTemplate, type TemplateInput } from './commands';
import type { TemplateFormSource } from './queries';
import {
  getNewTemplateValues,
  getStoredTemplateValues,
  templateSchema,
  type TemplateValues,
} from './templateSchema';

const FAILURE_MESSAGE_KEYS = {
  removed: 'errors.recordRemoved',
  forbidden: 'errors.codes.permission_denied',
} as const;

function ScheduleField({
  control,
}: {
  control: Control<TemplateValues, unknown, TemplateInput>;
}): ReactElement {
  const { field, fieldState } = useController({ control, name: 'schedule' });
  const [anchorType, crop] = useWatch({ control, name: ['anchorType', 'crop'] });
  return (
    <FieldFrame errorMessage={fieldState.error?.message}>
      <EntryEditor
        value={field.value}
        onChange={field.onChange}
        timeline={{ kind: 'dayNumbers', anchorType }}
        defaultDate={REFERENCE_CYCLE.defoliationDate}
        visitId={null}
        crop={crop}
      />
    </FieldFrame>
  );
}

interface TemplateFormProps {
  title: string;
  source: Exclude<TemplateFormSource, { type: 'visitWithoutCycle' }>;
  isRemoved: boolean;
}

export function TemplateForm({ title, source, isRemoved }: TemplateFormProps): ReactElement {
  const { t } = useTranslation();
  const context = useMemberContext();
  const member = useCurrentMember();
  const navigation = useNavigation();
  const showToast = useToast();
  const [defaultValues] = useState(() =>
    source.type === 'stored'
      ? getStoredTemplateValues(source.template)
      : getNewTemplateValues(context.services.createId(), member, source.content),
  );
  const { form, handleSave, sheetHost } = useDraftForm({ schema: templateSchema, defaultValues });
  const { control } = form;
  const { isNew, ownerId } = defaultValues;

  async function submitTemplate(input: TemplateInput, saveContext: MemberContext): Promise<void> {
    const result = await saveTemplate(saveContext, input);
    if (result !== 'done') {
      showToast(t(FAILURE_MESSAGE_KEYS[result]), 'danger');
      return;
    }
    showToast(t('schedules.templates.form.saved'));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={title}
      footer={
        <Button className="flex-1" label={t('common.save')} onPress={handleSave(submitTemplate)} />
      }
    >
      {isRemoved && !isNew && <RemovedRecordBanner />}
      <TextField control={control} name="name" label={t('schedules.templates.form.name')} />
      <TextField
        control={control}
        name="crop"
        kind="name"
        label={t('schedules.templates.form.crop')}
      />
      <ChoiceField
        control={control}
        name="anchorType"
        variant="segmented"
        label={t('schedules.templates.form.anchorType')}
        options={ANCHOR_TYPES.map((value) => ({ value, label: t(`common.anchorType.${value}`) }))}
      />
      {isNew && member.role === 'admin' ? (
        <ChoiceField
          control={control}
          name="ownerId"
          variant="segmented"
          label={t('schedules.templates.form.owner')}
          options={[
            { value: member.id, label: t('schedules.templates.form.ownerOption.own') },
            { value: null, label: t('schedules.templates.form.ownerOption.clinic') },
          ]}
        />
      ) : (
        <Banner
          tone="info"
          icon={ownerId === null ? 'account-group-outline' : 'account-outline'}
          message={t(`schedules.templates.form.ownerNotice.${ownerId === null ? 'clinic' : 'own'}`)}
        />
      )}
      <SheetHostContext value={sheetHost}>
        <ScheduleField control={control} />
      </SheetHostContext>
    </FormScreen>
  );
}
