import type { Product, ProductType, SubProduct, Variant } from '@/domain/records';

import { buildProduct, buildProductType, buildSubProduct, buildVariant } from './builders';

export interface TestCatalog {
  productType: [ProductType];
  product: [Product, Product];
  subProduct: [SubProduct, SubProduct];
  variant: [Variant, Variant];
}

/** Fungicide > Mancozeb > Mancozeb 75 WP > Leafguard, and Fungicide > Sulphur > Sulphur 80 WG > Sunshield. */
export function buildCatalog(): TestCatalog {
  const fungicide = buildProductType();
  const mancozeb = buildProduct({ typeId: fungicide.id });
  const sulphur = buildProduct({ typeId: fungicide.id, name: 'Sulphur' });
  const powder = buildSubProduct({ productId: mancozeb.id });
  const granules = buildSubProduct({ productId: sulphur.id, name: 'Sulphur 80 WG' });
  return {
    productType: [fungicide],
    product: [mancozeb, sulphur],
    subProduct: [powder, granules],
    variant: [
      buildVariant({ subProductId: powder.id, price: 350_00 }),
      buildVariant({ subProductId: granules.id, label: 'Sunshield', packSize: '1 kg' }),
    ],
  };
}
