import { useRef, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Chip, FieldFrame, TextField } from '@/components';
import { getDefaultReminderTemplate } from '@/documents/reminderText';
import type { Language } from '@/domain/records';
import { REMINDER_PLACEHOLDERS, REMINDER_TEMPLATE_FIELDS } from '@/domain/reminders';
import { useDraftForm } from '@/forms/useDraftForm';

import { saveReminderTemplate } from '../commands';
import { ReminderPreview } from '../previews';
import type { ClinicSettings } from '../queries';
import { reminderSchema } from '../schemas';
import { SettingsFormScreen } from './SettingsFormScreen';

interface ReminderFormProps extends ClinicSettings {
  language: Language;
}

export function ReminderForm({ clinic, language }: ReminderFormProps): ReactElement {
  const { t } = useTranslation();
  const defaultTemplate = getDefaultReminderTemplate(language);
  const { form, handleSave } = useDraftForm({
    schema: reminderSchema,
    defaultValues: {
      baseOpId: clinic.lastOpId,
      language,
      template: clinic[REMINDER_TEMPLATE_FIELDS[language]] || defaultTemplate,
    },
  });
  const template = useWatch({ control: form.control, name: 'template' });
  /** Null until the field reports a caret. Placeholders then go at the end. */
  const selection = useRef<{ start: number; end: number } | null>(null);

  function setTemplate(text: string): void {
    form.setValue('template', text, { shouldDirty: true, shouldValidate: true });
  }

  function insertPlaceholder(placeholder: string): void {
    const { start, end } = selection.current ?? { start: template.length, end: template.length };
    const caretIndex = start + placeholder.length;
    selection.current = { start: caretIndex, end: caretIndex };
    setTemplate(template.slice(0, start) + placeholder + template.slice(end));
  }

  function restoreDefaultTemplate(): void {
    selection.current = null;
    setTemplate(defaultTemplate);
  }

  return (
    <SettingsFormScreen
      title={t('clinic.reminder.title')}
      handleSave={handleSave}
      save={(input, saveContext) => saveReminderTemplate(saveContext, input)}
    >
      <TextField
        control={form.control}
        name="template"
        kind="multiline"
        label={t('clinic.reminder.label', { language: t(`common.languageName.${language}`) })}
        onChange={() => void form.trigger('template')}
        onSelectionChange={({ nativeEvent }) => {
          selection.current = nativeEvent.selection;
        }}
      />
      <FieldFrame
        label={t('clinic.reminder.insert')}
        hint={clinic.upiId === '' ? t('clinic.reminder.noUpiId') : undefined}
      >
        <View className="flex-row flex-wrap gap-x-2">
          {REMINDER_PLACEHOLDERS.map((name) => (
            <Chip
              key={name}
              icon="plus"
              label={t(`clinic.reminder.placeholders.${name}`)}
              onPress={() => insertPlaceholder(`{${name}}`)}
            />
          ))}
        </View>
      </FieldFrame>
      <ReminderPreview clinic={clinic} language={language} template={template} />
      {template !== defaultTemplate && (
        <Button
          variant="link"
          icon="restore"
          className="self-center"
          label={t('clinic.reminder.useDefault')}
          onPress={restoreDefaultTemplate}
        />
      )}
    </SettingsFormScreen>
  );
}
