import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldFrame, TextField } from '@/components';
import { parsePhone } from '@/domain/phones';
import { useDraftForm } from '@/forms/useDraftForm';

import { saveClinicProfile } from '../commands';
import { PdfHeaderPreview } from '../previews';
import type { ClinicSettings } from '../queries';
import { colorSchema, profileSchema } from '../schemas';
import { ColorSwatches } from './ColorSwatches';
import { SettingsFormScreen } from './SettingsFormScreen';

export function ProfileForm({ clinic, logoDataUri }: ClinicSettings): ReactElement {
  const { t } = useTranslation();
  const { form, handleSave } = useDraftForm({
    schema: profileSchema,
    defaultValues: {
      baseOpId: clinic.lastOpId,
      name: clinic.name,
      address: clinic.address,
      phone: clinic.phone,
      primaryColor: clinic.primaryColor,
    },
  });
  const { control } = form;
  const [name, address, phoneText, colorText] = useWatch({
    control,
    name: ['name', 'address', 'phone', 'primaryColor'],
  });
  const color = colorSchema.safeParse(colorText).data;
  const previewClinic = {
    ...clinic,
    name: name.trim(),
    address: address.trim(),
    phone: parsePhone(phoneText) ?? '',
    primaryColor: color ?? clinic.primaryColor,
  };

  return (
    <SettingsFormScreen
      title={t('clinic.profile.title')}
      handleSave={handleSave}
      save={(input, saveContext) => saveClinicProfile(saveContext, input)}
    >
      <TextField control={control} name="name" kind="name" label={t('clinic.profile.name')} />
      <TextField
        control={control}
        name="address"
        kind="multiline"
        label={t('clinic.profile.address')}
        placeholder={t('common.optional')}
      />
      <TextField
        control={control}
        name="phone"
        kind="phone"
        label={t('clinic.profile.phone')}
        placeholder={t('common.optional')}
      />
      <FieldFrame label={t('clinic.profile.color')}>
        <ColorSwatches
          value={color}
          onChange={(swatch) =>
            form.setValue('primaryColor', swatch, { shouldDirty: true, shouldValidate: true })
          }
        />
      </FieldFrame>
      <TextField
        control={control}
        name="primaryColor"
        kind="uppercase"
        icon="palette-outline"
        label={t('clinic.profile.colorCode')}
        hint={t('clinic.profile.colorHint')}
      />
      <PdfHeaderPreview clinic={previewClinic} logoDataUri={logoDataUri} />
    </SettingsFormScreen>
  );
}
