import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, ProgressBar, Text } from '@/components';
import { joinParts } from '@/domain/text';
import type { OutstandingSummary } from '@/features/bills/queries';
import type { ConsultancySummary } from '@/features/consultancies/queries';
import { useConsultancyText } from '@/features/consultancies/useConsultancyText';
import { useFormat } from '@/hooks/useFormat';

interface FigureCardProps {
  label: string;
  value: string;
  note?: string;
  noteColor?: 'secondary' | 'primary' | 'danger';
  onPress?: () => void;
  children?: ReactNode;
}

function FigureCard({
  label,
  value,
  note,
  noteColor,
  onPress,
  children,
}: FigureCardProps): ReactElement {
  const pressProps = onPress
    ? { onPress, accessibilityLabel: joinParts([label, value, note]) }
    : { onPress };
  return (
    <Card className="flex-1" {...pressProps}>
      <Text variant="secondary">{label}</Text>
      <Text variant="section" numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      {note ? (
        <Text variant="secondary" color={noteColor}>
          {note}
        </Text>
      ) : null}
      {children}
    </Card>
  );
}

interface ConsultancyFigureProps {
  farmerId: string;
  isArchived: boolean;
  summary: ConsultancySummary | null;
}

export function ConsultancyFigure({
  farmerId,
  isArchived,
  summary,
}: ConsultancyFigureProps): ReactElement {
  const { t } = useTranslation();
  const { formatAllowance } = useConsultancyText();
  const navigation = useNavigation();
  const label = t('consultancies.title');
  if (summary === null) {
    const value = t('farmers.detail.noConsultancy');
    if (isArchived) return <FigureCard label={label} value={value} />;
    return (
      <FigureCard
        label={label}
        value={value}
        note={t('consultancies.add')}
        noteColor="primary"
        onPress={() => navigation.navigate('ConsultancyForm', { farmerId })}
      />
    );
  }

  const { usedCount, includedCount, isReached } = summary.allowance;
  const consultancyId = summary.consultancy.id;
  return (
    <FigureCard
      label={label}
      value={formatAllowance(summary.allowance)}
      note={includedCount === null ? t('consultancies.noLimit') : undefined}
      onPress={() => navigation.navigate('ConsultancyDetail', { consultancyId })}
    >
      {includedCount !== null && (
        <View className="mt-1.5">
          <ProgressBar
            value={usedCount}
            max={includedCount}
            color={isReached ? 'warning' : undefined}
            accessibilityLabel={t('consultancies.detail.visitsUsed')}
          />
        </View>
      )}
    </FigureCard>
  );
}

interface OutstandingFigureProps {
  summary: OutstandingSummary | undefined;
  onPress: () => void;
}

export function OutstandingFigure({ summary, onPress }: OutstandingFigureProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();

  function getNote(): string | undefined {
    if (!summary) return undefined;
    if (summary.overdueCount > 0)
      return t('farmers.detail.overdue', { count: summary.overdueCount });
    return t(summary.balance > 0 ? 'farmers.detail.notOverdue' : 'farmers.detail.nothingDue');
  }

  return (
    <FigureCard
      label={t('farmers.detail.outstanding')}
      value={summary ? format.formatMoney(summary.balance) : '–'}
      note={getNote()}
      noteColor={summary?.overdueCount ? 'danger' : 'secondary'}
      onPress={onPress}
    />
  );
}
