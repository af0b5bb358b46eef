import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, FormScreen, useToast } from '@/components';
import type { MemberContext } from '@/database/types';
import type { SaveHandler } from '@/forms/useDraftForm';

interface SettingsFormScreenProps<Input> {
  title: string;
  handleSave: (save: SaveHandler<Input>) => () => Promise<void>;
  /** Resolves to false when the form must stay open. */
  save: SaveHandler<Input, boolean | void>;
  children: ReactNode;
}

/** The frame of each settings form, which returns to Clinic Settings after a save. */
export function SettingsFormScreen<Input>({
  title,
  handleSave,
  save,
  children,
}: SettingsFormScreenProps<Input>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();

  async function submitSettings(input: Input, saveContext: MemberContext): Promise<void> {
    if ((await save(input, saveContext)) === false) return;
    showToast(t('clinic.saved'));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={title}
      footer={
        <Button className="flex-1" label={t('common.save')} onPress={handleSave(submitSettings)} />
      }
    >
      {children}
    </FormScreen>
  );
}
