/** The prices and pre-harvest intervals here are samples. They are not agronomic advice. */
import { randomUUID } from 'node:crypto';

import { formatAmount, type Dataset } from './datasets';
import { createOp, mapValues, type SampleOp } from './ops';

type Pack = [packSize: string, container: string, rupees: number | null];

interface CatalogRow {
  type: string;
  product: string;
  name: string;
  /** Visits prescribe the first pack. */
  packs: [Pack, ...Pack[]];
  preHarvestDays?: number;
  isInactive?: boolean;
}

// prettier-ignore
const CATALOG_ROWS = {
  spinetoram: { type: 'Insecticide', product: 'Spinetoram', name: 'Spinetoram 11.7 SC', packs: [['100 ml', 'pack', 1150], ['250 ml', 'pack', 2750]], preHarvestDays: 30 },
  imidacloprid: { type: 'Insecticide', product: 'Imidacloprid', name: 'Imidacloprid 17.8 SL', packs: [['250 ml', 'pack', 420]], preHarvestDays: 60 },
  imidaclopridGranules: { type: 'Insecticide', product: 'Imidacloprid', name: 'Imidacloprid 70 WG', packs: [['75 g', 'pouch', 380]], isInactive: true },
  copper: { type: 'Fungicide', product: 'Copper oxychloride', name: 'Copper oxychloride 50 WP', packs: [['500 g', 'pouch', 390], ['1 kg', 'pouch', 740]], preHarvestDays: 40 },
  mancozeb: { type: 'Fungicide', product: 'Mancozeb', name: 'Mancozeb 75 WP', packs: [['1 kg', 'pouch', 480]], preHarvestDays: 60 },
  sulphur: { type: 'Fungicide', product: 'Sulphur', name: 'Sulphur 80 WDG', packs: [['1 kg', 'pouch', 210]], preHarvestDays: 15 },
  calciumNitrate: { type: 'Fertiliser', product: 'Calcium nitrate', name: 'Calcium nitrate', packs: [['25 kg', 'bag', 1650], ['1 kg', 'pouch', 120]] },
  npkBalanced: { type: 'Fertiliser', product: 'NPK', name: 'NPK 19:19:19', packs: [['25 kg', 'bag', 2900]] },
  npkPotash: { type: 'Fertiliser', product: 'NPK', name: 'NPK 0:0:50', packs: [['25 kg', 'bag', 3200]] },
  boron: { type: 'Fertiliser', product: 'Boron', name: 'Boron 20%', packs: [['500 g', 'pouch', 260]] },
  neemCake: { type: 'Fertiliser', product: 'Neem cake', name: 'Neem cake', packs: [['40 kg', 'bag', null]] },
  neemOil: { type: 'Biological', product: 'Neem oil', name: 'Neem oil 1%', packs: [['1 L', 'pack', 850], ['5 L', 'can', 3900]], preHarvestDays: 3 },
  trichoderma: { type: 'Biological', product: 'Trichoderma', name: 'Trichoderma viride 1.5 WP', packs: [['1 kg', 'pouch', 240]] },
  stickyTrap: { type: 'Biological', product: 'Sticky trap', name: 'Blue sticky trap', packs: [['25 sheets', 'box', 300]] },
  gibberellin: { type: 'Growth regulator', product: 'Gibberellic acid', name: 'Gibberellic acid 40 WSG', packs: [['2.5 g', 'sachet', 190]], preHarvestDays: 7 },
} satisfies Record<string, CatalogRow>;

export type ProductKey = keyof typeof CATALOG_ROWS;

export interface SampleProduct {
  typeName: string;
  productName: string;
  /** The sub-product's name. */
  name: string;
  variantId: string;
  variantLabel: string;
}

export interface SampleCatalog {
  products: Record<ProductKey, SampleProduct>;
  ops: SampleOp[];
}

export function buildCatalog(dataset: Dataset): SampleCatalog {
  const ops: SampleOp[] = [];
  const parentIds = new Map<string, string>();

  function addParentOnce(entity: 'productType' | 'product', name: string, typeId?: string): string {
    const payload = { name, typeId };
    const id = parentIds.get(name) ?? randomUUID();
    if (!parentIds.has(name)) ops.push(createOp('admin', entity, id, payload));
    parentIds.set(name, id);
    return id;
  }

  const products = mapValues(CATALOG_ROWS, (row: CatalogRow) => {
    const productId = addParentOnce('product', row.product, addParentOnce('productType', row.type));
    const subProductId = randomUUID();
    const name = dataset.hasLongNames ? `${row.name} (export-grade formulation)` : row.name;
    const days = row.preHarvestDays;
    ops.push(
      createOp('admin', 'subProduct', subProductId, {
        productId,
        name,
        active: !row.isInactive,
        preHarvestIntervals: days ? ['Pomegranate', 'Grape'].map((crop) => ({ crop, days })) : [],
      }),
    );

    const variantId = randomUUID();
    row.packs.forEach((pack, index) => {
      const [packSize, , rupees] = pack;
      ops.push(
        createOp('admin', 'variant', index === 0 ? variantId : randomUUID(), {
          subProductId,
          label: formatPackLabel(pack),
          packSize,
          price: rupees === null ? null : formatAmount(dataset, rupees),
          active: true,
        }),
      );
    });

    const variantLabel = formatPackLabel(row.packs[0]);
    return { typeName: row.type, productName: row.product, name, variantId, variantLabel };
  });

  return { products, ops };
}

function formatPackLabel([packSize, container]: Pack): string {
  return `${packSize} ${container}`;
}
