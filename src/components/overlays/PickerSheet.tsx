import { useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, type Action } from '../controls/Button';
import { SearchField } from '../controls/SearchField';
import { Avatar } from '../display/Avatar';
import { Icon } from '../display/Icon';
import { ListRow } from '../display/ListRow';
import { PagedList, type PagedQuery } from '../layout/PagedList';
import { EmptyState } from '../states/EmptyState';
import type { SheetProps } from './BottomSheet';
import { Overlay } from './Overlay';
import { SheetPanel } from './SheetPanel';

export interface PickerOption {
  value: string;
  label: string;
  description?: string;
}

export interface PickerListProps<Option extends PickerOption> {
  /** The sheet searches an array itself. A query is searched by its owner, via onSearchChange. */
  options: readonly Option[] | PagedQuery<Option>;
  onSearchChange?: (searchText: string) => void;
  searchPlaceholder?: string;
  /** For options that have no text to search by, such as dates. */
  isSearchHidden?: boolean;
  hasAvatars?: boolean;
  empty?: ReactNode;
  /** A button below the list, such as "New farmer". It closes the sheet first. */
  action?: Action;
}

interface PickerSheetProps<Option extends PickerOption>
  extends SheetProps, PickerListProps<Option> {
  selectedValue?: string | null;
  onSelect: (option: Option) => unknown;
}

function matchesSearch({ label, description = '' }: PickerOption, searchText: string): boolean {
  return `${label} ${description}`.toLowerCase().includes(searchText.trim().toLowerCase());
}

function PickerList<Option extends PickerOption>({
  options,
  onSearchChange,
  searchPlaceholder,
  isSearchHidden = false,
  hasAvatars,
  empty,
  action,
  selectedValue,
  onSelect,
  onClose,
}: PickerSheetProps<Option>): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const reportSearch = useEffectEvent((text: string) => onSearchChange?.(text));
  useEffect(() => reportSearch(searchText), [searchText]);

  const query =
    'length' in options
      ? { data: options.filter((option) => matchesSearch(option, searchText)) }
      : options;

  return (
    <>
      {!isSearchHidden && (
        <View className="px-gutter pb-1">
          <SearchField
            placeholder={searchPlaceholder ?? t('common.search')}
            value={searchText}
            onChange={setSearchText}
          />
        </View>
      )}
      <View className="flex-1">
        <PagedList
          query={query}
          searchText={searchText}
          empty={
            empty ?? <EmptyState isCompact illustration="search" title={t('common.noOptions')} />
          }
          getKey={(option) => option.value}
          renderItem={(option) => (
            <ListRow
              title={option.label}
              subtitle={option.description}
              leading={hasAvatars && <Avatar name={option.label} />}
              trailing={option.value === selectedValue && <Icon name="check" color="primary" />}
              onPress={() => {
                onClose();
                return onSelect(option);
              }}
            />
          )}
        />
      </View>
      {action && (
        <Button
          {...action}
          variant="outlined"
          className="mx-gutter my-3"
          onPress={() => {
            onClose();
            return action.onPress();
          }}
        />
      )}
    </>
  );
}

/** A searchable list that closes itself, then reports the pressed option. */
export function PickerSheet<Option extends PickerOption>(
  props: PickerSheetProps<Option>,
): ReactElement | null {
  if (!props.isOpen) return null;
  return (
    <Overlay onDismiss={props.onClose}>
      <SheetPanel
        isFullHeight
        title={props.title}
        subtitle={props.subtitle}
        onDismiss={props.onClose}
      >
        <PickerList {...props} />
      </SheetPanel>
    </Overlay>
  );
}
