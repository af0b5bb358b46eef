import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PickerField } from '@/components';
import type { Visit } from '@/domain/records';
import { useMemberContext } from '@/session/hooks';
import { useLocalQuery } from '@/store/useLocalQuery';

import { listAssignees } from '../assigneeQueries';
import { isNewAssignment } from '../commands';
import type { VisitControl } from './types';

interface AssigneeFieldProps {
  control: VisitControl;
  editedVisit: Visit | null;
}

/** Shown for a planned visit, and for any visit that a colleague holds. */
export function AssigneeField({ control, editedVisit }: AssigneeFieldProps): ReactElement | null {
  const { t } = useTranslation();
  const context = useMemberContext();
  const [farmerId, memberId, status] = useWatch({
    control,
    name: ['farmerId', 'memberId', 'status'],
  });
  const { data: assignees = [] } = useLocalQuery(
    listAssignees,
    { farmerId: farmerId ?? '', assigneeId: memberId },
    { keepsPreviousData: true },
  );
  const isVisible = status === 'planned' || memberId !== context.memberId;
  if (!isVisible || farmerId === null || assignees.length < 2) return null;

  const assignee = assignees.find(({ id }) => id === memberId);
  const queuesShare =
    assignee?.needsShare && isNewAssignment(context, { farmerId, memberId, status }, editedVisit);
  return (
    <PickerField
      control={control}
      name="memberId"
      icon="account-tie-outline"
      label={t('visits.form.assignee')}
      hint={queuesShare ? t('visits.form.assigneeGetsShare', { name: assignee.name }) : undefined}
      options={assignees.map(({ id, name }) => ({
        value: id,
        label: id === context.memberId ? t('visits.form.assigneeSelf', { name }) : name,
      }))}
    />
  );
}
