import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PickerSheet } from '@/components';

import { useFarmerPicker } from './useFarmerPicker';

interface FarmerPickerSheetProps {
  isOpen: boolean;
  title?: string;
  onClose: () => void;
  onSelect: (farmerId: string) => unknown;
}

function OpenPickerSheet({ title, onClose, onSelect }: FarmerPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const { listProps } = useFarmerPicker();
  return (
    <PickerSheet
      {...listProps}
      isOpen
      title={title ?? t('farmers.choose')}
      onClose={onClose}
      onSelect={(option) => onSelect(option.value)}
    />
  );
}

/** Runs no query while it is closed. */
export function FarmerPickerSheet(props: FarmerPickerSheetProps): ReactElement | null {
  return props.isOpen ? <OpenPickerSheet {...props} /> : null;
}
