import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, useConfirm, useToast } from '@/components';
import { joinParts } from '@/domain/text';
import { useMemberContext } from '@/session/hooks';

import { setItemActive } from './commands';
import { getDistinctPackSize, getItemName, getItemReference, LEVELS } from './levels';
import { countAvailableVariants } from './queries';
import type { CatalogRow } from './treeQueries';

interface ItemMenuProps {
  row: CatalogRow;
  onEdit: () => void;
  onAddChild: () => void;
  onClose: () => void;
}

export function ItemMenu({ row, onEdit, onAddChild, onClose }: ItemMenuProps): ReactElement {
  const { t } = useTranslation();
  const context = useMemberContext();
  const confirm = useConfirm();
  const showToast = useToast();
  const { level, record, inactiveAncestorName } = row;
  const { childLevel } = LEVELS[level];
  const name = getItemName(row);
  const reference = getItemReference(row);

  function describeHiddenVariants(count: number): string {
    if (count === 0) return t('catalog.deactivate.hidesNothing');
    if (level === 'variant') return t('catalog.deactivate.hidesItself');
    return t('catalog.deactivate.hidesVariants', { count });
  }

  async function deactivateItem(): Promise<void> {
    const hiddenVariants = describeHiddenVariants(await countAvailableVariants(context, reference));
    const isConfirmed = await confirm({
      title: t('catalog.deactivate.title', { name }),
      message: `${hiddenVariants} ${t('catalog.deactivate.keepsHistory')}`,
      confirmLabel: t('catalog.deactivate.action'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await setItemActive(context, { ...reference, active: false });
    showToast(t('catalog.deactivate.done', { name }));
  }

  async function reactivateItem(): Promise<void> {
    await setItemActive(context, { ...reference, active: true });
    if (inactiveAncestorName === null) showToast(t('catalog.reactivate.done', { name }));
    else showToast(t('catalog.hiddenBy', { name: inactiveAncestorName }), 'info');
  }

  return (
    <ActionSheet
      isOpen
      onClose={onClose}
      title={name}
      subtitle={joinParts([
        t(`catalog.level.${level}`),
        getDistinctPackSize(row),
        inactiveAncestorName !== null && t('catalog.hiddenBy', { name: inactiveAncestorName }),
      ])}
      actions={[
        {
          label: t('common.edit'),
          description: t(`catalog.editHint.${level}`),
          icon: 'pencil-outline',
          onPress: onEdit,
        },
        childLevel !== null &&
          record.active && {
            label: t(`catalog.add.${childLevel}`),
            icon: 'plus',
            onPress: onAddChild,
          },
        record.active
          ? {
              label: t('catalog.deactivate.action'),
              icon: 'eye-off-outline',
              isDestructive: true,
              onPress: deactivateItem,
            }
          : { label: t('catalog.reactivate.action'), icon: 'eye-outline', onPress: reactivateItem },
      ]}
    />
  );
}
