import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text, Touchable } from '@/components';
import { isOtherCrop } from '@/domain/crops';
import type { Dosage, PrescriptionLine } from '@/domain/records';
import { joinParts } from '@/domain/text';
import { useFormat } from '@/hooks/useFormat';
import { useLocalQuery } from '@/store/useLocalQuery';

import { getLastPrescription } from '../historyQueries';
import type { LineForm } from './lineSchema';

const DOSAGE_FIELDS = ['dose', 'unit', 'doseBasis', 'method'] as const;

interface DoseOfferProps {
  form: LineForm;
  /** The schedule's lines. One of the same variant is more recent than any stored visit. */
  lines: PrescriptionLine[];
  visitId: string | null;
  /** Empty when it is unknown. */
  crop: string;
}

/** Shows the variant's last dose and its source. Only a press puts it into the form. */
export function DoseOffer({ form, lines, visitId, crop }: DoseOfferProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const values = useWatch({ control: form.control });
  const variantId = useWatch({ control: form.control, name: 'variantId' });
  const { data: last } = useLocalQuery(getLastPrescription, {
    variantId,
    excludedVisitId: visitId,
  });
  const ownLine = lines
    .filter((line) => line.variantId === variantId && line.id !== values.id)
    .at(-1);
  const offer: Dosage | undefined = ownLine ?? last?.line;
  if (!offer) return null;

  const isApplied = DOSAGE_FIELDS.every((field) => values[field] === offer[field]);
  const doseText = joinParts([format.formatDose(offer), format.formatMethod(offer.method)]);
  const sourceText =
    ownLine || !last
      ? t('schedules.offer.inSchedule')
      : joinParts([format.formatDate(last.visitDate), last.farmerName, last.crop]);
  const isForOtherCrop = !ownLine && last && isOtherCrop(last.crop, crop);
  const warning = isForOtherCrop ? t('schedules.offer.otherCrop') : null;

  function applyOffer(dosage: Dosage): void {
    for (const field of DOSAGE_FIELDS) {
      form.setValue(field, dosage[field], { shouldDirty: true });
    }
    form.clearErrors([...DOSAGE_FIELDS]);
  }

  return (
    <Touchable
      accessibilityLabel={[t('schedules.offer.accessibilityLabel'), doseText, sourceText, warning]
        .filter(Boolean)
        .join(', ')}
      onPress={() => applyOffer(offer)}
      className="flex-row items-center gap-3 rounded-card bg-primary-tint px-4 py-2.5"
    >
      <View className="flex-1">
        <Text variant="caption" color="primary">
          {t('schedules.offer.title')}
        </Text>
        <Text variant="strong">{doseText}</Text>
        <Text variant="secondary">{sourceText}</Text>
        {warning ? (
          <Text variant="label" color="danger">
            {warning}
          </Text>
        ) : null}
      </View>
      <View className="min-h-10 flex-row items-center gap-1 rounded-full border border-primary bg-surface px-3.5">
        {isApplied && <Icon name="check" size={18} color="primary" />}
        <Text variant="label" color="primary">
          {t(isApplied ? 'schedules.offer.applied' : 'schedules.offer.apply')}
        </Text>
      </View>
    </Touchable>
  );
}
