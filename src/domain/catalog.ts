import type { Product, ProductType, SubProduct, Variant } from './records';
import { joinParts } from './text';

/** A variant with the catalog items above it. */
export interface VariantPath {
  productType: ProductType;
  product: Product;
  subProduct: SubProduct;
  variant: Variant;
}

export interface VariantNames {
  product: Pick<Product, 'name'>;
  subProduct: Pick<SubProduct, 'name'>;
  variant: Pick<Variant, 'label' | 'packSize'>;
}

export function containsWords(text: string, words: string): boolean {
  return ` ${text.toLowerCase()} `.includes(` ${words.toLowerCase()} `);
}

function mergeNames(outerName: string, innerName: string, separator: string): string {
  if (innerName === '' || containsWords(outerName, innerName)) return outerName;
  return containsWords(innerName, outerName) ? innerName : outerName + separator + innerName;
}

/** "Spinetoram 11.7 SC · Delegate". A level that repeats another level or the pack is omitted. */
export function getVariantName({ product, subProduct, variant }: VariantNames): string {
  const label = containsWords(variant.packSize, variant.label) ? '' : variant.label;
  return mergeNames(mergeNames(product.name, subProduct.name, ' '), label, ' · ');
}

/** "Spinetoram 11.7 SC · Delegate · 100 ml" */
export function getVariantNameWithPack(names: VariantNames): string {
  const name = getVariantName(names);
  const { packSize } = names.variant;
  return containsWords(name, packSize) ? name : joinParts([name, packSize]);
}

/** New lines may use a variant only when it and every item above it are active. */
export function isVariantAvailable(path: Record<keyof VariantPath, { active: boolean }>): boolean {
  return (
    path.productType.active && path.product.active && path.subProduct.active && path.variant.active
  );
}
