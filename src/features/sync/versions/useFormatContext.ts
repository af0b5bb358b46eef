import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/useFormat';

import type { References } from './references';
import type { FormatContext } from './valueFormatters';

const NO_REFERENCES: References = { names: {}, periods: {} };

export function useFormatContext(references = NO_REFERENCES): FormatContext {
  const { t } = useTranslation();
  return { t, format: useFormat(), references };
}
