import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button } from '../controls/Button';
import { IconBadge } from '../display/Icon';
import { Text } from '../display/Text';
import type { ConfirmOptions } from './confirmContext';
import { Backdrop, Overlay } from './Overlay';

interface ConfirmDialogProps extends ConfirmOptions {
  onAnswer: (isConfirmed: boolean) => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onAnswer,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Overlay onDismiss={() => onAnswer(false)}>
      <Backdrop onPress={() => onAnswer(false)} />
      <View
        role="alertdialog"
        aria-modal
        aria-label={title}
        className="m-auto max-h-[80%] w-[88%] max-w-sm gap-5 rounded-sheet bg-surface p-gutter"
      >
        <ScrollView alwaysBounceVertical={false} contentContainerClassName="items-center gap-1">
          <IconBadge
            name={isDestructive ? 'alert-outline' : 'information-outline'}
            tone={isDestructive ? 'danger' : 'primary'}
          />
          <Text role="heading" variant="section" className="mt-2 text-center">
            {title}
          </Text>
          {message ? (
            <Text color="secondary" className="text-center">
              {message}
            </Text>
          ) : null}
        </ScrollView>
        <View className="gap-2.5">
          <Button
            variant={isDestructive ? 'danger' : 'gradient'}
            label={confirmLabel}
            onPress={() => onAnswer(true)}
          />
          {cancelLabel !== null && (
            <Button
              variant="muted"
              label={cancelLabel ?? t('common.cancel')}
              onPress={() => onAnswer(false)}
            />
          )}
        </View>
      </View>
    </Overlay>
  );
}
