import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Text } from '@/components';
import { useFormat } from '@/hooks/useFormat';

import { BarRow } from './BarRow';
import type { TopProduct } from './queries';

export function TopProductsCard({ products }: { products: TopProduct[] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const maxLineCount = products[0]?.lineCount ?? 0;

  return (
    <Card className="gap-2">
      <Text role="heading" variant="strong">
        {t('reports.topProducts')}
      </Text>
      {products.length === 0 && <Text variant="secondary">{t('reports.noProducts')}</Text>}
      {products.map(({ id, name, lineCount }) => (
        <BarRow
          key={id}
          label={name}
          valueText={format.formatNumber(lineCount)}
          value={lineCount}
          max={maxLineCount}
        />
      ))}
    </Card>
  );
}
