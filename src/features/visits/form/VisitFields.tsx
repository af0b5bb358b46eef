import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChoiceField, DateTimeField } from '@/components';
import { getLocalDate } from '@/domain/dates';
import { VISIT_STATUSES, VISIT_TYPES, type Instant, type Visit } from '@/domain/records';
import { ConsultancyPickerField } from '@/features/consultancies/ConsultancyPickerField';
import { getDefaultConsultancyId } from '@/features/consultancies/queries';
import { FarmerPickerField } from '@/features/farmers/FarmerPickerField';
import { useToday } from '@/hooks/useToday';
import { useMemberContext } from '@/session/hooks';

import { EMPTY_PURCHASE } from '../visitSchema';
import { AllowanceNotice } from './AllowanceNotice';
import { AssigneeField } from './AssigneeField';
import type { VisitForm } from './types';

const AS_EDIT = { shouldDirty: true, shouldValidate: true };

interface VisitFieldsProps {
  form: VisitForm;
  editedVisit: Visit | null;
}

/** The farmer, the consultancy, the time, the type, the status and the assignee. */
export function VisitFields({ form, editedVisit }: VisitFieldsProps): ReactElement {
  const { t } = useTranslation();
  const context = useMemberContext();
  const today = useToday();
  const { control } = form;
  const farmerId = useWatch({ control, name: 'farmerId' });
  const statuses = VISIT_STATUSES.filter(
    (status) => status !== 'cancelled' || editedVisit?.status === 'cancelled',
  );

  async function resetFarmerValues(newFarmerId: string): Promise<void> {
    form.setValue('consultancyId', null, AS_EDIT);
    form.setValue('purchase', EMPTY_PURCHASE, AS_EDIT);
    if (form.getValues('status') === 'planned') {
      form.setValue('memberId', context.memberId, AS_EDIT);
    }
    const consultancyId = await getDefaultConsultancyId(context, { farmerId: newFarmerId });
    if (form.getValues('farmerId') === newFarmerId) {
      form.setValue('consultancyId', consultancyId, AS_EDIT);
    }
  }

  function planFutureVisit(scheduledAt: Instant): void {
    if (getLocalDate(scheduledAt) > today) form.setValue('status', 'planned', AS_EDIT);
  }

  return (
    <View className="gap-2.5">
      <FarmerPickerField
        isLabelHidden
        control={control}
        name="farmerId"
        onChange={resetFarmerValues}
      />
      <ConsultancyPickerField
        isLabelHidden
        control={control}
        name="consultancyId"
        farmerId={farmerId}
      />
      <DateTimeField
        isLabelHidden
        control={control}
        name="scheduledAt"
        label={t('visits.form.dateAndTime')}
        onChange={planFutureVisit}
      />
      <View className="flex-row flex-wrap gap-2.5">
        <ChoiceField
          isLabelHidden
          control={control}
          name="visitType"
          variant="segmented"
          className="max-w-full grow"
          label={t('visits.form.type')}
          options={VISIT_TYPES.map((value) => ({ value, label: t(`common.visitType.${value}`) }))}
        />
        <ChoiceField
          isLabelHidden
          control={control}
          name="status"
          variant="segmented"
          className="max-w-full grow"
          label={t('common.status')}
          options={statuses.map((value) => ({ value, label: t(`common.visitStatus.${value}`) }))}
        />
      </View>
      <AllowanceNotice control={control} />
      <AssigneeField control={control} editedVisit={editedVisit} />
    </View>
  );
}
