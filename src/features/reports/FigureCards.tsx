import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Icon, Text, Touchable } from '@/components';
import { useFormat } from '@/hooks/useFormat';

import type { Figure, ReportFilter } from './conditions';
import type { Report } from './queries';

interface FigureLinkProps {
  figure: Figure;
  filter: ReportFilter;
  valueText: string;
  className: string;
  children: ReactNode;
}

/** Opens the records behind a figure. */
function FigureLink({ figure, filter, valueText, ...props }: FigureLinkProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable
      accessibilityLabel={`${t(`reports.figures.${figure}`)}, ${valueText}`}
      onPress={() => navigation.navigate('ReportRecords', { figure, filter })}
      {...props}
    />
  );
}

export function AmountsCard({ filter, figures }: Report): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const getLinkProps = (figure: Figure) => ({
    figure,
    filter,
    valueText: format.formatMoney(figures[figure]),
  });

  return (
    <Card variant="gradient" className="pb-1">
      <FigureLink {...getLinkProps('collected')} className="border-b border-inverse-track pb-1.5">
        <View className="flex-row items-center justify-between">
          <Text variant="label" color="inverse" className="shrink">
            {t('reports.figures.collected')}
          </Text>
          <Icon name="chevron-right" color="inverse" />
        </View>
        <Text variant="title" color="inverse" numberOfLines={1} adjustsFontSizeToFit>
          {format.formatMoney(figures.collected)}
        </Text>
      </FigureLink>
      <View className="flex-row flex-wrap gap-x-4 border-b border-inverse-track">
        {(['billed', 'outstanding'] as const).map((figure) => (
          <FigureLink key={figure} {...getLinkProps(figure)} className="min-w-[45%] grow py-2">
            <Text variant="secondary" color="inverse">
              {t(`reports.figures.${figure}`)}
            </Text>
            <Text variant="section" color="inverse">
              {format.formatMoney(figures[figure])}
            </Text>
          </FigureLink>
        ))}
      </View>
      <FigureLink
        {...getLinkProps('allTimeOutstanding')}
        className="min-h-touch flex-row items-center gap-2"
      >
        <Text variant="secondary" color="inverse" className="flex-1">
          {t('reports.figures.allTimeOutstanding')}
        </Text>
        <Text variant="label" color="inverse">
          {format.formatMoney(figures.allTimeOutstanding)}
        </Text>
      </FigureLink>
    </Card>
  );
}

export function CountCards({ filter, figures }: Report): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <View className="flex-row flex-wrap gap-2.5">
      {(['visits', 'calls', 'consultancies', 'overdue'] as const).map((figure) => {
        const valueText = format.formatNumber(figures[figure]);
        const isAlert = figure === 'overdue' && figures.overdue > 0;
        return (
          <FigureLink
            key={figure}
            figure={figure}
            filter={filter}
            valueText={valueText}
            className="grow basis-[40%] justify-between rounded-card border border-outline bg-surface px-4 py-2"
          >
            <Text variant="secondary">{t(`reports.figures.${figure}`)}</Text>
            <Text variant="section" color={isAlert ? 'danger' : 'foreground'}>
              {valueText}
            </Text>
          </FigureLink>
        );
      })}
    </View>
  );
}
