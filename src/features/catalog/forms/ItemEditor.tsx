import type { ReactElement } from 'react';

import { saveProduct, saveProductType, saveSubProduct, saveVariant } from '../commands';
import { productSchema, productTypeSchema, subProductSchema, variantSchema } from '../schemas';
import type { EditedItem } from './editedItem';
import { PackFields, TypeNameField } from './fields';
import { IntervalFields } from './IntervalFields';
import { ItemSheet } from './ItemSheet';

interface ItemEditorProps {
  item: EditedItem;
  onClose: () => void;
}

/** Opens the sheet that has the schema, the command and the fields of the item's level. */
export function ItemEditor({ item, onClose }: ItemEditorProps): ReactElement {
  const sheetProps = { item, onClose };
  switch (item.level) {
    case 'productType':
      return <ItemSheet {...sheetProps} schema={productTypeSchema} save={saveProductType} />;
    case 'product':
      return (
        <ItemSheet {...sheetProps} schema={productSchema} save={saveProduct}>
          <TypeNameField />
        </ItemSheet>
      );
    case 'subProduct':
      return (
        <ItemSheet {...sheetProps} schema={subProductSchema} save={saveSubProduct}>
          <IntervalFields />
        </ItemSheet>
      );
    case 'variant':
      return (
        <ItemSheet {...sheetProps} schema={variantSchema} save={saveVariant}>
          <PackFields />
        </ItemSheet>
      );
  }
}
