import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../controls/IconButton';
import { ActionSheet, type SheetAction } from './ActionSheet';

interface MenuButtonProps {
  title: string;
  subtitle?: string;
  actions: (SheetAction | false)[];
  accessibilityLabel?: string;
  variant?: 'muted' | 'plain';
}

/** A three-dot button with its sheet. Renders nothing without an action. */
export function MenuButton({
  accessibilityLabel,
  variant,
  ...sheetProps
}: MenuButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (!sheetProps.actions.some(Boolean)) return null;
  return (
    <>
      <IconButton
        icon="dots-vertical"
        variant={variant}
        accessibilityLabel={accessibilityLabel ?? t('common.moreActions')}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet isOpen={isOpen} onClose={() => setIsOpen(false)} {...sheetProps} />
    </>
  );
}
