import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, PickerSheet } from '@/components';
import { joinParts } from '@/domain/text';
import { useIsAdmin } from '@/session/hooks';
import { usePagedQuery } from '@/store/useLocalQuery';

import { useScheduleText } from '../useScheduleText';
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
  const { formatNameAndPack } = useScheduleText();
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  const [searchText, setSearchText] = useState('');
  const query = usePagedQuery(searchAvailableVariants, { searchText });
  const options = query.data?.map(({ path, isRecent }) => {
    const { name, pack } = formatNameAndPack(path);
    const description = joinParts([
      pack,
      path.productType.name,
      isRecent && t('schedules.picker.recent'),
    ]);
    return { value: path.variant.id, label: name, description };
  });
  const newProductAction = {
    label: t('catalog.add.product'),
    onPress: () => navigation.navigate('ProductForm', {}),
  };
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
          action={isAdmin ? newProductAction : undefined}
        />
      }
      onSearchChange={setSearchText}
      onSelect={(option) => onSelect(option.value)}
      onClose={onClose}
    />
  );
}
