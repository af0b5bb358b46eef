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
import { BottomSheet, type SheetProps } from './BottomSheet';
import { Overlay } from './Overlay';
import { SheetPanel } from './SheetPanel';

/** An array of up to this many options needs no search. */
const MAX_SHORT_LIST_LENGTH = 7;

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

function NoOptionsState(): ReactElement {
  const { t } = useTranslation();
  return <EmptyState isCompact illustration="search" title={t('common.noOptions')} />;
}

function OptionRow<Option extends PickerOption>({
  option,
  hasDivider,
  hasAvatars,
  selectedValue,
  onSelect,
  onClose,
}: PickerSheetProps<Option> & { option: Option; hasDivider?: boolean }): ReactElement {
  return (
    <ListRow
      title={option.label}
      subtitle={option.description}
      leading={hasAvatars && <Avatar name={option.label} />}
      trailing={option.value === selectedValue && <Icon name="check" color="primary" />}
      hasDivider={hasDivider}
      onPress={() => {
        onClose();
        return onSelect(option);
      }}
    />
  );
}

function ActionButton({ action, onClose }: { action: Action; onClose: () => void }): ReactElement {
  return (
    <Button
      {...action}
      variant="outlined"
      className="flex-1"
      onPress={() => {
        onClose();
        return action.onPress();
      }}
    />
  );
}

function PagedOptions<Option extends PickerOption>(props: PickerSheetProps<Option>): ReactElement {
  const { options, onSearchChange, searchPlaceholder, isSearchHidden, empty, action } = props;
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
          empty={empty ?? <NoOptionsState />}
          getKey={(option) => option.value}
          renderItem={(option) => <OptionRow {...props} option={option} />}
        />
      </View>
      {action && (
        <View className="flex-row border-t border-outline px-gutter py-3">
          <ActionButton action={action} onClose={props.onClose} />
        </View>
      )}
    </>
  );
}

function ContentHeightPicker<Option extends PickerOption>(
  props: PickerSheetProps<Option> & { options: readonly Option[] },
): ReactElement {
  const { title, subtitle, options, empty, action, onClose } = props;
  return (
    <BottomSheet
      isOpen
      title={title}
      subtitle={subtitle}
      footer={action && <ActionButton action={action} onClose={onClose} />}
      onClose={onClose}
    >
      <View>
        {options.length === 0 && (empty ?? <NoOptionsState />)}
        {options.map((option, index) => (
          <OptionRow
            key={option.value}
            {...props}
            option={option}
            hasDivider={index < options.length - 1}
          />
        ))}
      </View>
    </BottomSheet>
  );
}

/**
 * A list that closes itself, then reports the pressed option. An array without a search field takes
 * the height of its rows. Any other list takes the full height, so that typing does not resize it.
 */
export function PickerSheet<Option extends PickerOption>(
  props: PickerSheetProps<Option>,
): ReactElement | null {
  const { isOpen, options, isSearchHidden, title, subtitle, onClose } = props;
  if (!isOpen) return null;
  if ('length' in options && (isSearchHidden || options.length <= MAX_SHORT_LIST_LENGTH)) {
    return <ContentHeightPicker {...props} options={options} />;
  }
  return (
    <Overlay onDismiss={onClose}>
      <SheetPanel isFullHeight title={title} subtitle={subtitle} onDismiss={onClose}>
        <PagedOptions {...props} />
      </SheetPanel>
    </Overlay>
  );
}
