import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, IconButton, SyncTag, Tag, Text, Touchable } from '@/components';
import { joinParts } from '@/domain/text';
import { useFormat } from '@/hooks/useFormat';

import { getDistinctPackSize, getItemName } from './levels';
import type { CatalogRow } from './treeQueries';

const LEVEL_STYLES = {
  productType: { className: 'rounded-card bg-primary-tint pl-2', textVariant: 'section' },
  product: { className: 'pl-2', textVariant: 'strong' },
  subProduct: { className: 'ml-[18px] border-l-2 border-primary-soft pl-2', textVariant: 'strong' },
  variant: { className: 'ml-[18px] border-l-2 border-primary-soft pl-9', textVariant: 'body' },
} as const;

function useRowDetail(row: CatalogRow): string {
  const { t } = useTranslation();
  const format = useFormat();
  if (row.level === 'variant') {
    const { price } = row.record;
    return joinParts([getDistinctPackSize(row), price !== null && format.formatShortMoney(price)]);
  }
  const childCountText = t(`catalog.childCount.${row.level}`, { count: row.childCount });
  if (row.level !== 'subProduct') return childCountText;

  const intervals = row.record.preHarvestIntervals
    .map(({ crop, days }) => t('catalog.intervals.item', { crop, count: days }))
    .join(', ');
  return joinParts([
    !row.isExpanded && childCountText,
    intervals ? t('catalog.intervals.summary', { intervals }) : t('catalog.intervals.none'),
  ]);
}

function useStatusLabel({ record, inactiveAncestorName }: CatalogRow): string | null {
  const { t } = useTranslation();
  if (!record.active) return t('catalog.inactive');
  return inactiveAncestorName === null ? null : t('catalog.hidden');
}

function RowIcon({ level, isExpanded, childCount }: CatalogRow): ReactElement {
  if (level === 'variant') return <Icon name="package-variant-closed" color="primary-light" />;
  const name = isExpanded ? 'chevron-down' : 'chevron-right';
  return <Icon name={childCount === 0 ? 'circle-small' : name} color="secondary" />;
}

const CONTENT_CLASSES = 'min-h-touch flex-1 flex-row items-center gap-1.5 py-2 pr-2';

interface CatalogTreeRowProps {
  row: CatalogRow;
  onToggle: () => void;
  /** Absent for a member who may not edit the catalog. */
  onOpenMenu?: () => void;
}

export function CatalogTreeRow({ row, onToggle, onOpenMenu }: CatalogTreeRowProps): ReactElement {
  const { t } = useTranslation();
  const name = getItemName(row);
  const detail = useRowDetail(row);
  const statusLabel = useStatusLabel(row);
  const { level, record } = row;
  const { className, textVariant } = LEVEL_STYLES[level];
  const nameColor = level === 'productType' ? 'primary' : 'foreground';
  const menuName = joinParts([name, getDistinctPackSize(row)]);

  const content = (
    <>
      <RowIcon {...row} />
      <View className="flex-1">
        <Text variant={textVariant} color={statusLabel === null ? nameColor : 'secondary'}>
          {name}
        </Text>
        {detail ? <Text variant="secondary">{detail}</Text> : null}
        {(statusLabel !== null || record.syncStatus !== 'synced') && (
          <View className="flex-row flex-wrap gap-1.5 pt-0.5">
            {statusLabel !== null && (
              <Tag label={statusLabel} tone={record.active ? 'neutral' : 'warning'} />
            )}
            <SyncTag status={record.syncStatus} />
          </View>
        )}
      </View>
    </>
  );

  return (
    <View className={level === 'productType' ? 'pb-1 pt-2.5' : ''}>
      <View className={`flex-row items-center ${className}`}>
        {row.childCount > 0 ? (
          <Touchable
            accessibilityLabel={[name, detail, statusLabel].filter(Boolean).join(', ')}
            aria-expanded={row.isExpanded}
            onPress={onToggle}
            className={CONTENT_CLASSES}
          >
            {content}
          </Touchable>
        ) : (
          <View accessible className={CONTENT_CLASSES}>
            {content}
          </View>
        )}
        {onOpenMenu && (
          <IconButton
            variant="plain"
            icon="dots-vertical"
            color="secondary"
            accessibilityLabel={t(`catalog.menu.${level}`, { name: menuName })}
            onPress={onOpenMenu}
          />
        )}
      </View>
    </View>
  );
}
