import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, PickerSheet } from '@/components';
import { getVariantNameWithPack } from '@/domain/catalog';
import type { MinorUnits } from '@/domain/records';
import { joinParts } from '@/domain/text';
import { searchAvailableVariants } from '@/features/schedules/variantQueries';
import { useFormat } from '@/hooks/useFormat';
import { usePagedQuery } from '@/store/useLocalQuery';

interface CatalogSheetProps {
  onClose: () => void;
  onSelect: (description: string, price: MinorUnits | null) => void;
}

export function CatalogSheet({ onClose, onSelect }: CatalogSheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [searchText, setSearchText] = useState('');
  const query = usePagedQuery(searchAvailableVariants, { searchText });
  const options = query.data?.map(({ path }) => {
    const { id, price } = path.variant;
    return {
      value: id,
      label: getVariantNameWithPack(path),
      description: joinParts([path.productType.name, price !== null && format.formatMoney(price)]),
      price,
    };
  });
  return (
    <PickerSheet
      isOpen
      onClose={onClose}
      title={t('bills.form.fromCatalog')}
      options={{ ...query, data: options }}
      onSearchChange={setSearchText}
      onSelect={(option) => onSelect(option.label, option.price)}
      empty={<EmptyState isCompact illustration="catalog" title={t('bills.form.emptyCatalog')} />}
    />
  );
}
