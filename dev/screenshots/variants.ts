import type { Language } from '@/domain/records';

import { LONG_NAMES_DATASET, TYPICAL_DATASET, type Dataset } from '../sample-data/datasets';
import type { MemberKey } from '../sample-data/ops';

export interface Variant {
  language: Language;
  viewport: { width: number; height: number };
  dataset: Dataset;
  memberNames: Record<MemberKey, string>;
}

export const VARIANTS: Variant[] = [
  {
    language: 'en',
    viewport: { width: 390, height: 844 },
    dataset: TYPICAL_DATASET,
    memberNames: { admin: 'Sneha Joshi', consultant: 'Vikram Pawar', colleague: 'Imran Shaikh' },
  },
  {
    language: 'mr',
    viewport: { width: 360, height: 640 },
    dataset: LONG_NAMES_DATASET,
    memberNames: {
      admin: 'स्नेहलता चंद्रकांत जोशी-कुलकर्णी',
      consultant: 'विक्रमादित्य प्रतापराव पवार-निंबाळकर',
      colleague: 'Mohammad Imran Abdulkadir Shaikh',
    },
  },
];
