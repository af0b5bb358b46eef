import { CommonActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, Tag, Text } from '@/components';
import type { Payment } from '@/domain/records';
import { useFormat } from '@/hooks/useFormat';
import { useMemberContext } from '@/session/hooks';
import { useLocalQuery } from '@/store/useLocalQuery';
import { retryItem } from '@/sync/queueActions';
import type { QueueItem } from '@/sync/queueItems';

import { formatSyncError } from '../versions/formatSyncError';
import type { FormatContext } from '../versions/valueFormatters';
import { formatGroupTitle } from './describeGroup';
import { getEditRoute } from './editRoutes';
import { getPaymentConflict, type QueueGroup } from './queries';

/** Names the payment that reduced the balance, since the two are often the same money. */
function PaymentConflictReason({ payment }: { payment: Payment }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { data: conflict } = useLocalQuery(getPaymentConflict, { billId: payment.billId });
  return (
    <Text variant="secondary">
      {conflict
        ? t('sync.paymentConflict', {
            name: conflict.memberName,
            amount: format.formatMoney(conflict.amount),
            balance: format.formatMoney(conflict.balance),
          })
        : t('errors.codes.payment_exceeds_balance')}
    </Text>
  );
}

function Reason({
  item,
  context,
}: {
  item: QueueItem;
  context: FormatContext;
}): ReactElement | null {
  if (item.lastError === null) return null;
  const record = item.type === 'record' ? item : null;
  if (record?.entity === 'payment' && item.lastError.code === 'payment_exceeds_balance') {
    return <PaymentConflictReason payment={record.record} />;
  }
  return (
    <Text variant="secondary">
      {formatSyncError(item.lastError, record?.entity ?? null, context)}
    </Text>
  );
}

interface ProblemCardProps {
  group: QueueGroup;
  context: FormatContext;
  onView: () => void;
  onDiscard: () => Promise<void>;
}

/** A rejected, failed or lost item with its reason and the ways to resolve it. */
export function ProblemCard({ group, context, onView, onDiscard }: ProblemCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const memberContext = useMemberContext();
  const { item } = group;
  const isLost = item.state === 'awaitingResend';
  const isRecord = item.type === 'record';
  const editRoute = getEditRoute(item);

  const retryAction = {
    label: t(isLost ? 'sync.resend' : 'common.retry'),
    async onPress() {
      for (const groupItem of group.items) await retryItem(memberContext, groupItem);
    },
  };
  const editAction = editRoute && {
    label: t(isRecord && item.entity === 'payment' ? 'sync.editPayment' : 'common.edit'),
    onPress: () => navigation.dispatch(CommonActions.navigate(editRoute.name, editRoute.params)),
  };

  return (
    <Card variant={isLost ? 'outlined' : 'danger'} className="mb-2.5 gap-1">
      <View className="flex-row items-start gap-2">
        <Text variant="strong" className="flex-1">
          {formatGroupTitle(group, context)}
        </Text>
        {!isLost && <Tag label={t('common.syncFailed')} tone="danger" />}
      </View>
      <Reason item={item} context={context} />
      <View className="flex-row gap-2.5 pt-1.5">
        <Button
          variant="outlined"
          size="medium"
          className="flex-1"
          {...(editAction ?? retryAction)}
        />
        {item.canDiscard && (
          <Button
            variant="muted"
            size="medium"
            className="flex-1"
            label={t('common.discard')}
            onPress={onDiscard}
          />
        )}
      </View>
      {isRecord && (
        <View className="-mb-3 flex-row gap-2.5">
          <Button
            variant="link"
            className="flex-1"
            label={t('sync.viewDetails')}
            onPress={onView}
          />
          {editAction && <Button variant="link" className="flex-1" {...retryAction} />}
        </View>
      )}
    </Card>
  );
}
