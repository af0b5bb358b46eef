import type { ReactElement } from 'react';

import { findRecord } from '@/database/rows';
import type { MemberContext } from '@/database/types';
import { useLocalQuery } from '@/store/useLocalQuery';

import type { CatalogItem, ItemReference } from '../levels';
import { listProductTypes } from '../queries';
import { createStoredItem, type EditedItem } from './editedItem';
import { ItemEditor } from './ItemEditor';

async function getEditedItem(
  context: MemberContext,
  { level, id }: ItemReference,
): Promise<EditedItem | null> {
  const record = await findRecord(context.database, level, id);
  if (record === null) return null;
  return createStoredItem({ level, record } as CatalogItem, await listProductTypes(context));
}

interface StoredItemEditorProps {
  reference: ItemReference;
  onClose: () => void;
}

/** Opens the sheet of a stored item. Renders nothing when the item is gone. */
export function StoredItemEditor({
  reference,
  onClose,
}: StoredItemEditorProps): ReactElement | null {
  const { data: item } = useLocalQuery(getEditedItem, reference);
  return item ? <ItemEditor item={item} onClose={onClose} /> : null;
}
