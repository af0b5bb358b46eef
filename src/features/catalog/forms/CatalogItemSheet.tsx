import { useState, type ReactElement } from 'react';

import { findRecord } from '@/database/rows';
import type { MemberContext } from '@/database/types';
import { useOrphanedDraftCleanup } from '@/forms/FormLoader';
import { useServices } from '@/services/context';
import { useLocalQuery } from '@/store/useLocalQuery';

import type { CatalogItem, ItemReference } from '../levels';
import { listProductTypes } from '../queries';
import {
  createNewChild,
  createNewType,
  createStoredItem,
  type EditedItem,
  type ItemSheetParams,
} from './editedItem';
import { ItemEditor } from './ItemEditor';

async function findItem(
  { database }: MemberContext,
  { level, id }: ItemReference,
): Promise<CatalogItem | null> {
  const record = await findRecord(database, level, id);
  return record && ({ level, record } as CatalogItem);
}

async function getEditedItem(
  context: MemberContext,
  { editedItem, newItem, newId }: ItemSheetParams & { newId: string },
): Promise<EditedItem | null> {
  if (editedItem) {
    const item = await findItem(context, editedItem);
    return item && createStoredItem(item, await listProductTypes(context));
  }
  if (!newItem?.parent) return createNewType(newId);
  const parent = await findItem(context, newItem.parent);
  return parent && createNewChild(parent, newId);
}

interface CatalogItemSheetProps {
  params: ItemSheetParams;
  onClose: () => void;
}

/** Opens the sheet that `params` name. Renders nothing when the item or its parent is gone. */
export function CatalogItemSheet({ params, onClose }: CatalogItemSheetProps): ReactElement | null {
  const { createId } = useServices();
  const [newId] = useState(createId);
  const { data: item } = useLocalQuery(getEditedItem, { ...params, newId });
  useOrphanedDraftCleanup(item === null);
  return item ? <ItemEditor item={item} onClose={onClose} /> : null;
}
