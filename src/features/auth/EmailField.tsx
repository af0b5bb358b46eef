import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components';

interface EmailFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
}

export function EmailField<Values extends FieldValues>(
  props: EmailFieldProps<Values>,
): ReactElement {
  const { t } = useTranslation();
  return <TextField {...props} kind="email" icon="email-outline" label={t('auth.email')} />;
}
