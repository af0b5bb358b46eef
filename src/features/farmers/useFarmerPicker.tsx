import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, type PagedQuery, type PickerOption } from '@/components';
import { getFarmerDisplayName } from '@/domain/farmers';
import { getDayNumber } from '@/domain/seasons';
import { joinParts } from '@/domain/text';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { usePagedQuery } from '@/store/useLocalQuery';

import { searchFarmers, type FarmerSummary } from './listQueries';

interface FarmerPicker {
  createOption: (summary: FarmerSummary) => PickerOption;
  listProps: {
    options: PagedQuery<PickerOption>;
    onSearchChange: (searchText: string) => void;
    searchPlaceholder: string;
    hasAvatars: true;
    empty: ReactElement;
  };
}

/** The searchable list of a farmer picker. It omits archived farmers. */
export function useFarmerPicker(): FarmerPicker {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const [searchText, setSearchText] = useState('');
  const query = usePagedQuery(searchFarmers, { searchText, isArchived: false });

  function createOption({ farmer, activeCycle }: FarmerSummary): PickerOption {
    return {
      value: farmer.id,
      label: getFarmerDisplayName(farmer),
      description: joinParts([
        farmer.village,
        farmer.crop,
        activeCycle && format.formatDayNumber(getDayNumber(activeCycle, today)),
      ]),
    };
  }

  return {
    createOption,
    listProps: {
      options: { ...query, data: query.data?.map(createOption) },
      onSearchChange: setSearchText,
      searchPlaceholder: t('farmers.search'),
      hasAvatars: true,
      empty: <EmptyState isCompact illustration="farmers" title={t('farmers.empty.noActive')} />,
    },
  };
}
