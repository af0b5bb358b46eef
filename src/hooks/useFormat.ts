import { useMemo } from 'react';

import { createFormatter, type Formatter } from '@/i18n/formatter';
import { useLanguage } from '@/i18n/language';
import { useCurrency } from '@/session/hooks';

/** Returns the formatter for the app's language and the clinic's currency. */
export function useFormat(): Formatter {
  const language = useLanguage();
  const currency = useCurrency();
  return useMemo(() => createFormatter({ language, currency }), [language, currency]);
}
