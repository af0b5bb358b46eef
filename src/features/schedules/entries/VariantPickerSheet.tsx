import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, PickerSheet } from '@/components';
import { getVariantName } from '@/domain/catalog';
import { joinParts } from '@/domain/text';
import { useIsAdmin } from '@/session/hooks';
import { usePagedQuery } from '@/store/useLocalQuery';

import { searchAvailableVariants } from '../variantQueries';

interface VariantPickerSheetProps {
  selectedVariantId?: string;
  onSelect: (variantId: string) => void;
  onClose: () => void;
}

export function VariantPickerSheet({
  selectedVariantId,
  onSelect,
  onClose,
}: VariantPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const isAdmin = useIsAdmin();
  const [searchText, setSearchText] = useState('');
  const query = usePagedQuery(searchAvailableVariants, { searchText });
  const options = query.data?.map(({ path, isRecent }) => ({
    value: path.variant.id,
    label: getVariantName(path),
    description: joinParts([
      path.productType.name,
      path.variant.packSize,
      isRecent && t('schedules.picker.recent'),
    ]),
  }));
  return (
    <PickerSheet
      isOpen
      title={t('schedules.picker.title')}
      searchPlaceholder={t('schedules.picker.search')}
      options={{ ...query, data: options }}
      selectedValue={selectedVariantId}
      empty={
        <EmptyState
          isCompact
          illustration="catalog"
          title={t('schedules.picker.emptyTitle')}
          message={t(isAdmin ? 'schedules.picker.emptyAdmin' : 'schedules.picker.emptyConsultant')}
        />
      }
      onSearchChange={setSearchText}
      onSelect={(option) => onSelect(option.value)}
      onClose={onClose}
    />
  );
}
