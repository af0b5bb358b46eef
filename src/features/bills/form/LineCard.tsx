import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, Icon, IconButton, Text, TextField } from '@/components';
import { calculateLineAmount } from '@/domain/bills';
import { useFormat } from '@/hooks/useFormat';

import { BillLineRow } from '../BillLineRow';
import { lineSchema } from '../billSchema';
import type { BillFormState } from './types';

interface LineCardProps {
  form: BillFormState;
  index: number;
  isSelected: boolean;
  onSelect: () => void;
  onDeselect: () => void;
  /** Omitted for a bill's only line. */
  onRemove?: () => void;
}

/** Collapses to one row when it is valid and not selected, so that no error is hidden. */
export function LineCard(props: LineCardProps): ReactElement {
  const { form, index, isSelected, onSelect, onRemove } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const name = `lines.${index}` as const;
  const line = lineSchema.safeParse(useWatch({ control: form.control, name })).data;
  const amount = line && format.formatMoney(calculateLineAmount(line));

  if (line && !isSelected) {
    return (
      <Card
        className="flex-row items-center gap-2 py-2"
        accessibilityLabel={t('bills.form.editLine', { summary: `${line.description}, ${amount}` })}
        onPress={onSelect}
      >
        <View className="flex-1">
          <BillLineRow line={line} />
        </View>
        <Icon name="chevron-down" color="secondary" />
      </Card>
    );
  }

  async function collapseIfValid(): Promise<void> {
    if (await form.trigger(name)) props.onDeselect();
  }

  const fieldProps = { control: form.control, onChange: onSelect };
  return (
    <Card variant="highlighted" className="gap-2.5 py-2">
      <View className="min-h-9 flex-row items-center justify-between">
        <Text variant="strong" color="primary">
          {t('bills.form.line', { number: index + 1 })}
        </Text>
        {onRemove && (
          <View className="-my-1.5 -mr-3">
            <IconButton
              variant="plain"
              color="danger"
              icon="trash-can-outline"
              accessibilityLabel={t('bills.form.removeLine', { number: index + 1 })}
              onPress={onRemove}
            />
          </View>
        )}
      </View>
      <TextField
        {...fieldProps}
        name={`${name}.description`}
        label={t('bills.form.description')}
        placeholder={t('bills.form.descriptionExample')}
      />
      <View className="flex-row gap-2.5">
        <TextField
          {...fieldProps}
          name={`${name}.qty`}
          kind="decimal"
          className="flex-[2]"
          label={t('bills.form.quantity')}
        />
        <TextField
          {...fieldProps}
          name={`${name}.rate`}
          kind="decimal"
          className="flex-[3]"
          label={t('bills.form.rate')}
          prefix={format.currencySymbol}
        />
      </View>
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="strong" className="shrink px-1">
          {amount}
        </Text>
        <Button variant="link" label={t('common.done')} onPress={collapseIfValid} />
      </View>
    </Card>
  );
}
