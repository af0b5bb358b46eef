import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceChips, FieldFrame } from '@/components';
import type { PrescriptionLine } from '@/domain/records';

import { useScheduleText } from '../useScheduleText';
import { useVariantPaths } from '../useVariantPaths';
import type { LineForm } from './lineSchema';
import type { listJoinableTanks } from './scheduleEdits';

interface MixFieldProps extends Pick<LineForm, 'control'> {
  tanks: ReturnType<typeof listJoinableTanks>;
}

export function MixField({ control, tanks }: MixFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatNameAndPack } = useScheduleText();
  const { field } = useController({ control, name: 'mixWithLineId' });
  const paths = useVariantPaths(tanks.flat());
  const formatLine = (line: PrescriptionLine): string =>
    formatNameAndPack(paths.data?.[line.variantId]).name;
  const tankOptions = tanks.map((lines) => ({
    value: lines[0].id,
    label: t('schedules.line.mixWith', { names: lines.map(formatLine).join(' + ') }),
  }));
  // A new date or method can remove the chosen tank. saveLine then keeps the line separate.
  const isTankAvailable = tankOptions.some((option) => option.value === field.value);
  return (
    <FieldFrame label={t('schedules.line.mixing')}>
      <ChoiceChips<string | null>
        accessibilityLabel={t('schedules.line.mixing')}
        options={[{ value: null, label: t('schedules.line.separately') }, ...tankOptions]}
        value={isTankAvailable ? field.value : null}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
}
