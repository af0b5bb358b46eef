import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, Tag, Text, Touchable } from '@/components';
import { countDaysBetween, getLocalDate } from '@/domain/dates';
import { getFarmerDisplayName } from '@/domain/farmers';
import { joinParts } from '@/domain/text';
import { AmountRow } from '@/features/bills/AmountRow';
import { OverdueTag } from '@/features/bills/BillTags';
import { useSendReminder } from '@/features/bills/useSharing';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';

import type { FarmerDue } from './dueQueries';

interface DueCardProps {
  due: FarmerDue;
  canRemind: boolean;
}

export function DueCard({ due, canRemind }: DueCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const today = useToday();
  const sendReminder = useSendReminder();
  const { id: farmerId, village, phone, lastRemindedAt } = due.farmer;
  const name = getFarmerDisplayName(due.farmer);
  const amount = format.formatMoney(due.overdueBalance);
  const overdueDayCount = countDaysBetween(due.earliestDueDate, today);
  const remindedOn = lastRemindedAt && getLocalDate(lastRemindedAt);
  const remindedText = remindedOn
    ? t('collections.dues.lastReminded', { when: format.formatRelativeDays(remindedOn, today) })
    : t('collections.dues.neverReminded');

  return (
    <Card className="gap-3 pt-3">
      <Touchable
        accessibilityLabel={[
          name,
          amount,
          t('bills.overdueDays', { count: overdueDayCount }),
          remindedText,
        ].join(', ')}
        onPress={() => navigation.navigate('FarmerDetail', { farmerId })}
        className="gap-1"
      >
        <AmountRow
          title={name}
          amount={amount}
          detail={joinParts([village, phone === '' && t('collections.dues.noPhone')])}
          note={t('collections.billCount', { count: due.overdueCount })}
        />
        <View className="flex-row flex-wrap gap-1">
          <OverdueTag dayCount={overdueDayCount} />
          <Tag
            label={remindedText}
            tone={remindedOn === today ? 'primary' : 'neutral'}
            icon={remindedOn ? 'bell-check-outline' : 'bell-outline'}
          />
        </View>
        {due.balance > due.overdueBalance && (
          <Text variant="secondary">
            {t('collections.dues.withLaterBills', { amount: format.formatMoney(due.balance) })}
          </Text>
        )}
        {due.otherPlotsBalance > 0 && (
          <Text variant="secondary">
            {t('collections.dues.withOtherPlots', {
              amount: format.formatMoney(due.otherPlotsBalance),
            })}
          </Text>
        )}
      </Touchable>
      {/* The key gives a recycled row its own buttons, which hold the state of a press. */}
      <View key={farmerId} className="flex-row gap-2.5">
        <Button
          variant="outlined"
          size="medium"
          className="flex-1"
          icon="cash"
          label={t('collections.dues.receive')}
          accessibilityLabel={t('collections.dues.receiveFrom', { name })}
          onPress={() => navigation.navigate('ReceivePayment', { farmerId })}
        />
        <Button
          variant="outlined"
          size="medium"
          className="flex-1"
          icon={phone === '' ? 'share-variant-outline' : 'whatsapp'}
          label={t('collections.dues.remind')}
          accessibilityLabel={t('collections.dues.remindFarmer', { name })}
          isDisabled={!canRemind}
          onPress={() => sendReminder({ farmerId })}
        />
      </View>
    </Card>
  );
}
