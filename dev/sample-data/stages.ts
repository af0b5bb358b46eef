/** The doses here are samples. They are not agronomic advice. */
import { randomUUID } from 'node:crypto';

import type { ApplicationMethod, DoseBasis, DoseUnit, ProductLine } from '@/domain/records';

import type { ProductKey, SampleCatalog } from './catalog';
import type { ImageName } from './client';

export interface StageLine {
  /** Days after the visit. */
  dayOffset: number;
  product: ProductKey;
  dosage: [dose: string, unit: DoseUnit, doseBasis: DoseBasis | null, method: ApplicationMethod];
  mixGroup?: number;
  note?: string;
}

/** What a consultant finds and prescribes from firstDayNumber until the next stage. */
export interface Stage {
  firstDayNumber: number;
  observations: { en: string; mr: string };
  lines: StageLine[];
  instruction?: { en: string; mr: string };
  photos: ImageName[];
}

// prettier-ignore
export const DEFOLIATION_STAGES: [Stage, ...Stage[]] = [
  {
    firstDayNumber: 0,
    observations: { en: 'Leaf fall is complete. Buds are swelling evenly.', mr: 'पानगळ पूर्ण झाली आहे. डोळे एकसारखे फुगत आहेत.' },
    lines: [
      { dayOffset: 0, product: 'copper', dosage: ['2.5', 'g', '1L', 'spray'] },
      { dayOffset: 2, product: 'neemCake', dosage: ['1', 'kg', 'tree', 'soil'] },
      { dayOffset: 9, product: 'trichoderma', dosage: ['1', 'kg', 'acre', 'drench'] },
    ],
    instruction: { en: 'Clear fallen leaves from the basins.', mr: 'आळ्यातील गळलेली पाने काढून टाका.' },
    photos: ['rows.jpg'],
  },
  {
    firstDayNumber: 12,
    observations: { en: 'New flush is healthy. A few aphids near the bund.', mr: 'नवीन पालवी निरोगी आहे. बांधाजवळ थोडा मावा दिसतो.' },
    lines: [
      { dayOffset: 0, product: 'imidacloprid', dosage: ['5', 'ml', '15L', 'spray'] },
      { dayOffset: 1, product: 'stickyTrap', dosage: ['25', 'per acre', null, 'other'] },
      { dayOffset: 8, product: 'npkBalanced', dosage: ['3', 'kg', 'acre', 'drip'] },
    ],
    photos: ['rows.jpg', 'leaf.jpg'],
  },
  {
    firstDayNumber: 28,
    observations: { en: 'Thrips on new flush in the east rows. Flowering is even.', mr: 'पूर्वेकडील ओळींत नवीन पालवीवर फुलकिडे. फुलधारणा एकसारखी आहे.' },
    lines: [
      { dayOffset: 0, product: 'spinetoram', dosage: ['1', 'ml', '1L', 'spray'], mixGroup: 1 },
      { dayOffset: 0, product: 'neemOil', dosage: ['3', 'ml', '1L', 'spray'], mixGroup: 1, note: 'Spray in the evening' },
      { dayOffset: 5, product: 'calciumNitrate', dosage: ['5', 'kg', 'acre', 'drench'] },
      { dayOffset: 10, product: 'boron', dosage: ['200', 'g', '200L', 'spray'] },
    ],
    instruction: { en: 'Keep irrigation light until the fruit sets.', mr: 'फळधारणा होईपर्यंत हलके पाणी द्या.' },
    photos: ['leaf.jpg', 'fruit.jpg', 'rows.jpg'],
  },
  {
    firstDayNumber: 45,
    observations: { en: 'Good fruit set. Leaf spots on a few trees near the well.', mr: 'फळधारणा चांगली आहे. विहिरीजवळील काही झाडांच्या पानांवर ठिपके.' },
    lines: [
      { dayOffset: 0, product: 'copper', dosage: ['2.5', 'g', '1L', 'spray'] },
      { dayOffset: 4, product: 'calciumNitrate', dosage: ['5', 'kg', 'acre', 'drip'] },
      { dayOffset: 10, product: 'neemOil', dosage: ['3', 'ml', '1L', 'spray'] },
    ],
    photos: ['leaf.jpg', 'fruit.jpg'],
  },
  {
    firstDayNumber: 100,
    observations: { en: 'Fruit is sizing well and colour has started.', mr: 'फळांची फुगवण चांगली असून रंग येऊ लागला आहे.' },
    lines: [
      { dayOffset: 0, product: 'npkPotash', dosage: ['4', 'kg', 'acre', 'drip'] },
      { dayOffset: 10, product: 'calciumNitrate', dosage: ['3', 'kg', 'acre', 'drip'] },
    ],
    instruction: { en: 'Cover the fruit on the west side.', mr: 'पश्चिमेकडील फळे झाकून घ्या.' },
    photos: ['fruit.jpg'],
  },
];

// prettier-ignore
export const PRUNING_STAGES: [Stage, ...Stage[]] = [
  {
    firstDayNumber: 0,
    observations: { en: 'Sprouting is uniform. No downy mildew so far.', mr: 'फूट एकसारखी आहे. अद्याप केवडा दिसत नाही.' },
    lines: [
      { dayOffset: 0, product: 'mancozeb', dosage: ['200', 'g', '100L', 'spray'] },
      { dayOffset: 7, product: 'npkBalanced', dosage: ['2.5', 'kg', 'acre', 'drip'] },
    ],
    instruction: { en: 'Remove the weak shoots.', mr: 'कमकुवत फुटी काढून टाका.' },
    photos: ['leaf.jpg'],
  },
  {
    firstDayNumber: 40,
    observations: { en: 'Berries are at pea size. Some powdery mildew in the dense canopy.', mr: 'मणी वाटाण्याएवढे झाले आहेत. दाट कॅनॉपीत थोडी भुरी आहे.' },
    lines: [
      { dayOffset: 0, product: 'gibberellin', dosage: ['30', 'ppm', null, 'spray'] },
      { dayOffset: 3, product: 'sulphur', dosage: ['2', 'g', '1L', 'spray'] },
      { dayOffset: 8, product: 'calciumNitrate', dosage: ['4', 'kg', 'acre', 'drip'] },
    ],
    photos: ['grapes.jpg', 'leaf.jpg'],
  },
  {
    firstDayNumber: 85,
    observations: { en: 'Softening has begun. Bunches are clean.', mr: 'मण्यांत पाणी उतरू लागले आहे. घड स्वच्छ आहेत.' },
    lines: [
      { dayOffset: 0, product: 'npkPotash', dosage: ['4', 'kg', 'acre', 'drip'] },
      { dayOffset: 6, product: 'neemOil', dosage: ['0.5', 'L', '200L', 'spray'] },
    ],
    photos: ['grapes.jpg'],
  },
];

export function buildProductLine(line: StageLine, catalog: SampleCatalog): ProductLine {
  const [dose, unit, doseBasis, method] = line.dosage;
  return {
    id: randomUUID(),
    variantId: catalog.products[line.product].variantId,
    dose,
    unit,
    doseBasis,
    method,
    note: line.note ?? '',
    mixGroup: line.mixGroup ?? null,
  };
}
