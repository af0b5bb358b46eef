import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomSheet, Button, useConfirm } from '@/components';

interface EntrySheetProps {
  title: string;
  /** Names the entry in the confirmation of its removal. */
  entryName: string;
  /** Stays visible above the buttons while the fields scroll. */
  summary?: ReactNode;
  isDirty: boolean;
  onSubmit: () => Promise<void>;
  /** Absent for a new entry. */
  onRemove?: () => void;
  onClose: () => void;
  children: ReactNode;
}

export function EntrySheet({
  entryName,
  summary,
  onSubmit,
  onRemove,
  ...sheetProps
}: EntrySheetProps): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();

  async function removeAfterConfirmation(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('schedules.entry.removeTitle'),
      message: entryName,
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) onRemove?.();
  }

  const footer = (
    <View className="flex-1 gap-2">
      {summary}
      <View className="flex-row gap-2.5">
        {onRemove && (
          <Button
            variant="danger-tint"
            className="px-6"
            label={t('common.remove')}
            onPress={removeAfterConfirmation}
          />
        )}
        <Button
          className="flex-1"
          label={t(onRemove ? 'schedules.entry.update' : 'schedules.entry.add')}
          onPress={onSubmit}
        />
      </View>
    </View>
  );
  return <BottomSheet isOpen footer={footer} {...sheetProps} />;
}
