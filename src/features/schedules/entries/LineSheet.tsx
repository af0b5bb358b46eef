import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner, SelectBox, Text, TextField } from '@/components';
import { isVariantAvailable } from '@/domain/catalog';
import { checkPreHarvestInterval } from '@/domain/preHarvest';
import type { PrescriptionLine } from '@/domain/records';
import { joinParts } from '@/domain/text';
import { useSheetForm } from '@/forms/formSheets';
import { useFormat } from '@/hooks/useFormat';

import { createDaySchema, type Timeline } from '../timeline';
import { useScheduleText } from '../useScheduleText';
import { useVariantPaths } from '../useVariantPaths';
import { DayField } from './DayField';
import { DosageFields } from './DosageFields';
import { DoseOffer } from './DoseOffer';
import { EntrySheet } from './EntrySheet';
import { createLineSchema, type LineValues } from './lineSchema';
import { MixField } from './MixField';
import { listJoinableTanks, type LineInput } from './scheduleEdits';
import { VariantPickerSheet } from './VariantPickerSheet';

const PRE_HARVEST_TONES = { inside: 'danger', clear: 'primary', notChecked: 'info' } as const;

interface LineSheetProps {
  defaultValues: LineValues;
  lines: PrescriptionLine[];
  timeline: Timeline;
  visitId: string | null;
  crop: string;
  onSave: (line: LineInput) => void;
  /** Absent for a new line. */
  onRemove?: () => void;
  onClose: () => void;
}

export function LineSheet(props: LineSheetProps): ReactElement {
  const { defaultValues, lines, timeline, visitId, crop, onSave, onRemove, onClose } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const { formatDay, formatNameAndPack, formatPreHarvestCheck } = useScheduleText();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const schema = createLineSchema(timeline);
  const form = useSheetForm({ schema, defaultValues });
  const { control } = form;
  const values = { ...defaultValues, ...useWatch({ control }) };
  const { id, variantId, method } = values;
  const path = useVariantPaths([{ variantId }]).data?.[variantId];
  const { name, pack } = formatNameAndPack(path);

  const validLine = schema.safeParse(values).data;
  const scheduledDate = createDaySchema(timeline).safeParse(values.day).data;
  const tanks =
    scheduledDate && method ? listJoinableTanks(lines, { id, scheduledDate, method }) : [];
  const check =
    timeline.kind === 'dates' && scheduledDate && path
      ? checkPreHarvestInterval(scheduledDate, path.subProduct.preHarvestIntervals, timeline.cycle)
      : null;
  const preHarvestBanner = check && (
    <Banner tone={PRE_HARVEST_TONES[check.status]} message={formatPreHarvestCheck(check)} />
  );
  const isNewVariant = !onRemove || variantId !== defaultValues.variantId;

  function changeVariant(nextVariantId: string): void {
    if (nextVariantId === variantId) return;
    form.setValue('dose', '', { shouldDirty: true });
    form.setValue('unit', null, { shouldDirty: true });
    form.setValue('doseBasis', null, { shouldDirty: true });
    form.setValue('variantId', nextVariantId, { shouldDirty: true });
  }

  return (
    <>
      <EntrySheet
        title={t(onRemove ? 'schedules.line.editTitle' : 'schedules.line.add')}
        entryName={name}
        isDirty={form.formState.isDirty}
        summary={
          validLine && (
            <Text variant="strong" color="primary" className="text-center">
              {joinParts([
                format.formatDose(validLine),
                format.formatMethod(validLine.method),
                formatDay(timeline, validLine.scheduledDate).title,
              ])}
            </Text>
          )
        }
        onSubmit={form.handleSubmit(onSave)}
        onRemove={onRemove}
        onClose={onClose}
      >
        <SelectBox
          accessibilityLabel={t('schedules.line.product')}
          icon="bottle-tonic-outline"
          text={name}
          description={joinParts([
            path?.productType.name,
            pack,
            path && !isVariantAvailable(path) && t('schedules.line.inactive'),
          ])}
          onPress={() => setIsPickerOpen(true)}
        />
        {isNewVariant && <DoseOffer form={form} lines={lines} visitId={visitId} crop={crop} />}
        <DayField control={control} name="day" timeline={timeline} />
        {check?.status === 'inside' && preHarvestBanner}
        <DosageFields control={control} />
        {tanks.length > 0 && <MixField control={control} tanks={tanks} />}
        <TextField
          control={control}
          name="note"
          label={t('schedules.line.note')}
          placeholder={t('common.optional')}
        />
        {check?.status !== 'inside' && preHarvestBanner}
      </EntrySheet>
      {isPickerOpen && (
        <VariantPickerSheet
          selectedVariantId={variantId}
          onSelect={changeVariant}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
