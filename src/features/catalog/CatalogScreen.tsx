import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  EmptyState,
  FloatingButton,
  MenuButton,
  PagedList,
  SearchField,
  Skeleton,
  StackScreen,
} from '@/components';
import { SyncBanner } from '@/features/sync/SyncBanner';
import { useIsFirstSyncRunning } from '@/hooks/useIsFirstSyncRunning';
import type { RootScreenProps } from '@/navigation/routes';
import { useIsAdmin, useSyncEngine } from '@/session/hooks';
import { useLocalQuery } from '@/store/useLocalQuery';

import { CatalogTreeRow } from './CatalogTreeRow';
import { CatalogItemSheet } from './forms/CatalogItemSheet';
import { ItemMenu } from './ItemMenu';
import { getItemReference } from './levels';
import { listProductTypes } from './queries';
import type { CatalogRow } from './treeQueries';
import { useCatalogTree } from './useCatalogTree';

export function CatalogScreen({ navigation, route }: RootScreenProps<'Catalog'>): ReactElement {
  const { t } = useTranslation();
  const isAdmin = useIsAdmin();
  const engine = useSyncEngine();
  const isFirstSync = useIsFirstSyncRunning();
  const { rows, searchText, setSearchText, setExpanded } = useCatalogTree();
  const { data: types = [] } = useLocalQuery(listProductTypes);
  const [menuRow, setMenuRow] = useState<CatalogRow | null>(null);
  const hasItems = types.length > 0;
  const { params = {} } = route;
  const hasSheet = params.editedItem !== undefined || params.newItem !== undefined;
  const [closesWithSheet] = useState(hasSheet);

  function closeSheet(): void {
    if (closesWithSheet) navigation.goBack();
    else navigation.replaceParams({});
  }

  // A new product or type may not match the search, so adding one ends the search.
  function addProduct(typeName?: string): void {
    setSearchText('');
    navigation.navigate('ProductForm', { typeName });
  }

  function addType(): void {
    setSearchText('');
    navigation.replaceParams({ newItem: { parent: null } });
  }

  function addChild(parent: CatalogRow): void {
    if (parent.level === 'productType') return addProduct(parent.record.name);
    setExpanded(parent.record.id, true);
    navigation.replaceParams({ newItem: { parent: getItemReference(parent) } });
  }

  const addProductAction = {
    label: t('catalog.add.product'),
    icon: 'plus',
    onPress: () => addProduct(),
  } as const;
  const importAction = {
    label: t('catalog.import'),
    onPress: () => navigation.navigate('Import', { kind: 'catalog' }),
  };
  const emptyState = (
    <EmptyState
      illustration="catalog"
      title={t(isAdmin ? 'catalog.empty.adminTitle' : 'catalog.empty.title')}
      message={t(isAdmin ? 'catalog.empty.adminMessage' : 'catalog.empty.message')}
      action={
        isAdmin
          ? addProductAction
          : { label: t('catalog.refresh'), icon: 'refresh', onPress: engine.syncNow }
      }
      secondaryAction={isAdmin ? importAction : undefined}
    />
  );

  return (
    <StackScreen
      title={t('catalog.title')}
      headerRight={
        isAdmin && (
          <MenuButton
            title={t('catalog.title')}
            actions={[
              { label: t('catalog.add.productType'), icon: 'shape-plus-outline', onPress: addType },
              { ...importAction, icon: 'tray-arrow-down' },
            ]}
          />
        )
      }
    >
      {hasItems && (
        <View className="px-gutter pb-1.5">
          <SearchField
            placeholder={t('catalog.search')}
            value={searchText}
            onChange={setSearchText}
          />
        </View>
      )}
      <PagedList
        query={rows}
        searchText={hasItems ? searchText : ''}
        header={<SyncBanner />}
        getKey={(row) => row.record.id}
        getItemType={(row) => row.level}
        renderItem={(row) => (
          <CatalogTreeRow
            row={row}
            onToggle={() => setExpanded(row.record.id, !row.isExpanded)}
            onOpenMenu={isAdmin ? () => setMenuRow(row) : undefined}
          />
        )}
        empty={isFirstSync ? <Skeleton shape="rows" /> : emptyState}
        onRefresh={engine.syncNow}
        hasFloatingButton={isAdmin}
      />
      {isAdmin && hasItems && <FloatingButton {...addProductAction} />}
      {menuRow && (
        <ItemMenu
          row={menuRow}
          onEdit={() => navigation.replaceParams({ editedItem: getItemReference(menuRow) })}
          onAddChild={() => addChild(menuRow)}
          onClose={() => setMenuRow(null)}
        />
      )}
      {isAdmin && hasSheet && (
        <CatalogItemSheet key={JSON.stringify(params)} params={params} onClose={closeSheet} />
      )}
    </StackScreen>
  );
}
