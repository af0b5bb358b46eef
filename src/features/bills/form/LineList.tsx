import { useState, type ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, SectionHeader, Text } from '@/components';
import { MAX_LINE_COUNT } from '@/domain/limits';
import type { MinorUnits } from '@/domain/records';
import { useServices } from '@/services/context';

import { CatalogSheet } from './CatalogSheet';
import { createLineValues } from './formValues';
import { LineCard } from './LineCard';
import type { BillFormState } from './types';

export function LineList({ form }: { form: BillFormState }): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { fields, append, update, remove } = useFieldArray({
    control: form.control,
    name: 'lines',
  });
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const [isCatalogOpen, setIsCatalogOpen] = useState(false);

  /** Reuses the last line when nothing has been entered in it. */
  function addLine(description = '', rate: MinorUnits | null = null): void {
    const line = createLineValues(services.createId(), description, rate);
    const lastIndex = fields.length - 1;
    const lastLine = form.getValues(`lines.${lastIndex}`);
    if (lastLine.description === '' && lastLine.rate === '') {
      update(lastIndex, { ...line, qty: lastLine.qty });
      form.clearErrors(`lines.${lastIndex}`);
      setSelectedIndex(lastIndex);
    } else {
      append(line, { shouldFocus: description === '' });
      setSelectedIndex(lastIndex + 1);
    }
  }

  function removeLine(index: number): void {
    remove(index);
    setSelectedIndex(null);
  }

  return (
    <View className="gap-2">
      <SectionHeader title={t('bills.form.lines')} count={fields.length} />
      {fields.map((field, index) => (
        <LineCard
          key={field.id}
          form={form}
          index={index}
          isSelected={index === selectedIndex}
          onSelect={() => setSelectedIndex(index)}
          onDeselect={() => setSelectedIndex(null)}
          onRemove={fields.length > 1 ? () => removeLine(index) : undefined}
        />
      ))}
      {fields.length < MAX_LINE_COUNT ? (
        <View className="flex-row flex-wrap gap-x-2">
          <Chip icon="plus" label={t('bills.form.addLine')} onPress={() => addLine()} />
          <Chip
            icon="bottle-tonic-outline"
            label={t('bills.form.fromCatalog')}
            onPress={() => setIsCatalogOpen(true)}
          />
        </View>
      ) : (
        <Text variant="secondary">{t('bills.form.lineLimit', { max: MAX_LINE_COUNT })}</Text>
      )}
      {isCatalogOpen && <CatalogSheet onClose={() => setIsCatalogOpen(false)} onSelect={addLine} />}
    </View>
  );
}
